import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { conditionsSchema, type ConditionKey, type Conditions } from '../domain/conditions';
import { mixSchema } from '../domain/mix';
import type { ConditionValue } from '../domain/parameters';
import type { WeatherConditions } from '../domain/weather';
import type { StoredValueLoader } from '../services/storage/storedValue';

const loadedPresetSchema = z.object({
  /** Null for a file that was loaded without saving. */
  id: z.string().nullable(),
  name: z.string(),
  mix: mixSchema,
});

type LoadedPreset = z.infer<typeof loadedPresetSchema>;

interface MixerSnapshot {
  conditions: Conditions;
  /** While set, its stored mix is shown in place of the computed one. */
  loadedPreset: LoadedPreset | null;
}

export interface MixerState extends MixerSnapshot {
  selectedKey: ConditionKey;
  /** The state before the last weather lookup, until `expiresAt` (epoch ms) or the next edit. */
  undo: { snapshot: MixerSnapshot; expiresAt: number } | null;
  selectParameter: (key: ConditionKey) => void;
  /** Changes one input in memory only. Call `saveMixer` when the gesture ends. */
  setCondition: (key: ConditionKey, value: ConditionValue) => void;
  saveMixer: () => void;
  loadPreset: (conditions: Conditions, preset: LoadedPreset | null) => void;
  unloadPreset: () => void;
  applyWeather: (weather: WeatherConditions, undoExpiresAt: number) => void;
  undoWeather: () => void;
  discardUndo: () => void;
}

function createSnapshotSchema(defaults: Conditions): z.ZodType<MixerSnapshot> {
  const { shape } = conditionsSchema;
  const conditions = z.object({
    style: shape.style.catch(defaults.style),
    skinType: shape.skinType.catch(defaults.skinType),
    thickness: shape.thickness.catch(defaults.thickness),
    season: shape.season.catch(defaults.season),
    humidityPct: shape.humidityPct.catch(defaults.humidityPct),
    temperatureC: shape.temperatureC.catch(defaults.temperatureC),
    windKmh: shape.windKmh.catch(defaults.windKmh),
    dampRock: shape.dampRock.catch(defaults.dampRock),
  });
  return z
    .object({
      conditions: conditions.catch(defaults),
      loadedPreset: loadedPresetSchema.nullable().catch(null),
    })
    .catch({ conditions: defaults, loadedPreset: null });
}

export async function loadMixerStore(
  loadValue: StoredValueLoader,
  defaultConditions: Conditions,
): Promise<StoreApi<MixerState>> {
  const stored = await loadValue('mixer.v1', createSnapshotSchema(defaultConditions));

  return createStore((set, get) => {
    function getSnapshot(): MixerSnapshot {
      const { conditions, loadedPreset } = get();
      return { conditions, loadedPreset };
    }

    function saveMixer(): void {
      void stored.write(getSnapshot());
    }

    function replaceSnapshot(snapshot: MixerSnapshot, undo: MixerState['undo'] = null): void {
      set({ ...snapshot, undo });
      saveMixer();
    }

    return {
      ...stored.initialValue,
      selectedKey: 'thickness',
      undo: null,
      selectParameter: (selectedKey) => set({ selectedKey }),
      setCondition(key, value) {
        const { conditions } = get();
        if (conditions[key] === value) return;
        set({ conditions: { ...conditions, [key]: value }, loadedPreset: null, undo: null });
      },
      saveMixer,
      loadPreset: (conditions, loadedPreset) => replaceSnapshot({ conditions, loadedPreset }),
      unloadPreset: () => replaceSnapshot({ conditions: get().conditions, loadedPreset: null }),
      applyWeather(weather, expiresAt) {
        const snapshot = getSnapshot();
        const conditions = { ...snapshot.conditions, ...weather };
        replaceSnapshot({ conditions, loadedPreset: null }, { snapshot, expiresAt });
      },
      undoWeather() {
        const { undo } = get();
        if (undo) replaceSnapshot(undo.snapshot);
      },
      discardUndo: () => set({ undo: null }),
    };
  });
}
