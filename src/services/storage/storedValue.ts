import type { z } from 'zod';

import type { KeyValueStorage } from './keyValueStorage';
import { parseJson } from '../../domain/json';

export interface StoredValue<Value> {
  initialValue: Value;
  /** Writes `value` unless it is already stored. Never rejects. */
  write: (value: Value) => Promise<void>;
}

/** `schema` must accept any input, undefined included, by falling back to defaults. */
export type StoredValueLoader = <Value>(
  key: string,
  schema: z.ZodType<Value>,
) => Promise<StoredValue<Value>>;

/** `onWriteError` is called on the first failure of a key, and again only after a success. */
export function createStoredValueLoader(
  storage: KeyValueStorage,
  onWriteError: () => void,
): StoredValueLoader {
  return async (key, schema) => {
    const [read] = await Promise.allSettled([storage.getItem(key)]);
    const isReadable = read.status === 'fulfilled';
    const initialValue = schema.parse(
      isReadable && read.value !== null ? parseJson(read.value) : undefined,
    );
    let lastText: string | null = JSON.stringify(initialValue);
    let isFailing = false;

    async function write(value: unknown): Promise<void> {
      const text = JSON.stringify(value);
      if (text === lastText) return;
      lastText = text;
      try {
        // After a failed read the key may hold a good value that this launch has not seen.
        if (!isReadable) throw new Error(`Key ${key} is write-protected after a failed read.`);
        await storage.setItem(key, text);
        isFailing = false;
      } catch {
        lastText = null;
        if (!isFailing) onWriteError();
        isFailing = true;
      }
    }

    return { initialValue, write };
  };
}
