import type { KeyValueStorage } from './keyValueStorage';
import { parseJson } from '../../domain/json';
import { presetSchema, type Preset } from '../../domain/preset';

const KEY_PREFIX = 'preset.v1.';
const READ_BATCH_SIZE = 100;

type Entry = readonly [key: string, text: string | null];

async function readEntries(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<readonly Entry[]> {
  try {
    return await storage.multiGet(keys);
  } catch {
    // One bad row fails the whole call, so each key gets a read of its own.
    return Promise.all(
      keys.map(async (key) => [key, await storage.getItem(key).catch(() => null)] as const),
    );
  }
}

function parseEntry([key, text]: Entry): Preset[] {
  const { data: preset } = presetSchema.safeParse(parseJson(text ?? ''));
  return preset && key === KEY_PREFIX + preset.id ? [preset] : [];
}

/** Reads every preset. An unreadable one is counted and left in storage as it is. */
export async function readPresets(
  storage: KeyValueStorage,
): Promise<{ presets: Preset[]; unreadableCount: number }> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const presets: Preset[] = [];
  for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
    // Yields between batches, so that a long list does not block a frame.
    await new Promise((resolve) => setTimeout(resolve));
    const entries = await readEntries(storage, keys.slice(start, start + READ_BATCH_SIZE));
    presets.push(...entries.flatMap(parseEntry));
  }
  return { presets, unreadableCount: keys.length - presets.length };
}

export function writePreset(storage: KeyValueStorage, preset: Preset): Promise<void> {
  return storage.setItem(KEY_PREFIX + preset.id, JSON.stringify(preset));
}

export function erasePreset(storage: KeyValueStorage, presetId: string): Promise<void> {
  return storage.removeItem(KEY_PREFIX + presetId);
}
