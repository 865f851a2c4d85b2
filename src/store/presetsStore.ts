import { createStore, type StoreApi } from 'zustand';

import {
  compareNewestFirst,
  MAX_PRESET_COUNT,
  type Preset,
  type PresetDraft,
} from '../domain/preset';
import { findFreePresetName, getPresetNameKey } from '../domain/presetName';
import type { Services } from '../services/services';
import { erasePreset, readPresets, writePreset } from '../services/storage/presetStorage';

export type PresetWriteError = 'storageFailed' | 'limitReached';
export type PresetWriteResult =
  { ok: true; preset: Preset } | { ok: false; error: PresetWriteError };

const STORAGE_FAILED: PresetWriteResult = { ok: false, error: 'storageFailed' };

/** No action rejects, and each changes `presets` only after its write has succeeded. */
export interface PresetsState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first. */
  presets: Preset[];
  unreadableCount: number;
  /** A typed name that was not saved, kept in case its sheet was closed by accident. */
  unsavedName: string | null;
  setUnsavedName: (name: string | null) => void;
  loadPresets: () => Promise<void>;
  savePreset: (draft: PresetDraft) => Promise<PresetWriteResult>;
  renamePreset: (presetId: string, name: string) => Promise<PresetWriteResult>;
  deletePreset: (presetId: string) => Promise<PresetWriteResult>;
}

export function createPresetsStore({ storage, clock, createId }: Services): StoreApi<PresetsState> {
  return createStore((set, get) => {
    // An index of the names in use, so that a save does not normalize every name.
    let nameKeys = new Set<string>();
    let queueTail: Promise<unknown> = Promise.resolve();

    /** Runs operations one at a time, so that each sees the result of the one before. */
    function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
      const result = queueTail.then(operation);
      queueTail = result;
      return result;
    }

    async function readFromStorage(): Promise<void> {
      try {
        const { presets, unreadableCount } = await readPresets(storage);
        nameKeys = new Set(presets.map((preset) => getPresetNameKey(preset.name)));
        set({ status: 'ready', presets: presets.sort(compareNewestFirst), unreadableCount });
      } catch {
        set({ status: 'failed' });
      }
    }

    function enqueueWrite(write: () => Promise<PresetWriteResult>): Promise<PresetWriteResult> {
      return enqueueOperation(async () => {
        if (get().status !== 'ready') await readFromStorage();
        return get().status === 'ready' ? write().catch(() => STORAGE_FAILED) : STORAGE_FAILED;
      });
    }

    function getPreset(presetId: string): Preset {
      const preset = get().presets.find(({ id }) => id === presetId);
      if (!preset) throw new Error(`No preset has the id ${presetId}.`);
      return preset;
    }

    return {
      status: 'loading',
      presets: [],
      unreadableCount: 0,
      unsavedName: null,
      setUnsavedName: (unsavedName) => set({ unsavedName }),
      loadPresets: () => enqueueOperation(readFromStorage),

      savePreset: (draft) =>
        enqueueWrite(async () => {
          if (get().presets.length >= MAX_PRESET_COUNT) return { ok: false, error: 'limitReached' };
          const name = findFreePresetName(draft.name, (key) => nameKeys.has(key));
          const preset = { id: createId(), ...draft, name, updatedAt: clock.now().toISOString() };
          await writePreset(storage, preset);
          nameKeys.add(getPresetNameKey(name));
          set({ presets: [preset, ...get().presets].sort(compareNewestFirst) });
          return { ok: true, preset };
        }),

      renamePreset: (presetId, requestedName) =>
        enqueueWrite(async () => {
          const previous = getPreset(presetId);
          const ownKey = getPresetNameKey(previous.name);
          const name = findFreePresetName(
            requestedName,
            (key) => key !== ownKey && nameKeys.has(key),
          );
          const preset = { ...previous, name, updatedAt: clock.now().toISOString() };
          await writePreset(storage, preset);
          nameKeys.delete(ownKey);
          nameKeys.add(getPresetNameKey(name));
          set({ presets: get().presets.map((other) => (other === previous ? preset : other)) });
          return { ok: true, preset };
        }),

      deletePreset: (presetId) =>
        enqueueWrite(async () => {
          const preset = getPreset(presetId);
          await erasePreset(storage, presetId);
          nameKeys.delete(getPresetNameKey(preset.name));
          set({ presets: get().presets.filter((other) => other !== preset) });
          return { ok: true, preset };
        }),
    };
  });
}
