export interface Range {
  min: number;
  max: number;
}

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Formats `value` with at most one decimal, none when whole, and never as "-0". */
export function formatNumber(value: number): string {
  return String(roundToTenth(value));
}

/**
 * Splits the integer `total` in proportion to the integer weights by largest remainder.
 * Equal remainders go to the lower index. The weights must have a positive sum.
 */
export function apportionTotal<Entry extends { weight: number }>(
  total: number,
  entries: readonly Entry[],
): (Entry & { share: number })[] {
  const weightSum = sumValues(entries.map((entry) => entry.weight));
  const quotas = entries.map((entry, index) => ({
    entry,
    index,
    floor: Math.floor((entry.weight * total) / weightSum),
    remainder: (entry.weight * total) % weightSum,
  }));
  const unassignedCount = total - sumValues(quotas.map((quota) => quota.floor));
  const roundedUp = [...quotas]
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
    .slice(0, unassignedCount);
  return quotas.map((quota) => ({
    ...quota.entry,
    share: quota.floor + (roundedUp.includes(quota) ? 1 : 0),
  }));
}
