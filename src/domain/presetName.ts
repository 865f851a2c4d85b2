const MAX_NAME_LENGTH = 40;

export type PresetNameError = 'blank' | 'tooLong';

/** Returns `name` in NFC and trimmed, with a space for line breaks and other control characters. */
export function normalizePresetName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/\p{Cc}+/gu, ' ')
    .trim();
}

/** Shortens a normalized name to `maxLength` code points. */
export function truncatePresetName(name: string, maxLength = MAX_NAME_LENGTH): string {
  return Array.from(name).slice(0, maxLength).join('').trimEnd();
}

export function getPresetNameError(name: string): PresetNameError | null {
  const { length } = Array.from(normalizePresetName(name));
  if (length === 0) return 'blank';
  return length > MAX_NAME_LENGTH ? 'tooLong' : null;
}

/** Two names are duplicates when their keys are equal. */
export function getPresetNameKey(name: string): string {
  return name.normalize('NFKC').trim().toLowerCase();
}

/** Returns `name`, or else `name` with the first suffix " (2)", " (3)", … whose key is free. */
export function findFreePresetName(name: string, isKeyTaken: (key: string) => boolean): string {
  const stem = truncatePresetName(normalizePresetName(name));
  let candidate = stem;
  for (let copyNumber = 2; isKeyTaken(getPresetNameKey(candidate)); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    candidate = truncatePresetName(stem, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}

export function getUniquePresetName(name: string, existingNames: readonly string[]): string {
  const takenKeys = new Set(existingNames.map(getPresetNameKey));
  return findFreePresetName(name, (key) => takenKeys.has(key));
}
