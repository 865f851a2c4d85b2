import { PRODUCTS, type ProductId } from './catalog';
import type { MixItem } from './mix';
import { apportionTotal, clampToRange, roundToTenth, type Range } from './numbers';

export const BATCH_RANGE: Range = { min: 10, max: 1000 };
export const DEFAULT_BATCH_GRAMS = 80;
const BATCH_STEP_GRAMS = 10;

export interface PowderPortion {
  productId: ProductId;
  grams: number;
  /** What the scale reads once this powder and those before it are in the bag. */
  cumulativeGrams: number;
}

export interface Batch {
  powders: PowderPortion[];
  liquidProductIds: ProductId[];
}

/** Shares `batchGrams` among the powders of a mix, to 0.1 g. Liquids get no weight. */
export function computeBatch(items: readonly MixItem[], batchGrams: number): Batch {
  const weightedPowders = items
    .filter(({ productId }) => PRODUCTS[productId].form === 'powder')
    .map(({ productId, percent }) => ({ productId, weight: percent }));
  let cumulativeDecigrams = 0;
  const powders = apportionTotal(Math.round(batchGrams * 10), weightedPowders).map(
    ({ productId, share }) => {
      cumulativeDecigrams += share;
      return { productId, grams: share / 10, cumulativeGrams: cumulativeDecigrams / 10 };
    },
  );
  const liquidProductIds = items
    .map((item) => item.productId)
    .filter((productId) => PRODUCTS[productId].form === 'liquid');
  return { powders, liquidProductIds };
}

/** Returns the next multiple of 10 g above (`direction` 1) or below (−1) `batchGrams`. */
export function stepBatchGrams(batchGrams: number, direction: 1 | -1): number {
  const round = direction === 1 ? Math.floor : Math.ceil;
  const stepIndex = round(batchGrams / BATCH_STEP_GRAMS) + direction;
  return clampToRange(stepIndex * BATCH_STEP_GRAMS, BATCH_RANGE);
}

export type BatchInputError = 'empty' | 'notANumber' | 'outOfRange';
type BatchInputResult = { ok: true; grams: number } | { ok: false; error: BatchInputError };

/** Parses a typed weight. "12,5" is 12.5, "1,000" is 1000, and full-width digits are accepted. */
export function parseBatchGrams(text: string): BatchInputResult {
  const normalized = text.normalize('NFKC').trim().replace(/\s*g$/i, '');
  if (normalized === '') return { ok: false, error: 'empty' };
  const decimal = normalized.replace(/^(\d),(\d{3})$/, '$1$2').replace(/[,、。]/, '.');
  if (!/^-?(\d+\.?\d*|\.\d+)$/.test(decimal)) return { ok: false, error: 'notANumber' };
  const grams = Number(decimal);
  if (grams !== clampToRange(grams, BATCH_RANGE)) return { ok: false, error: 'outOfRange' };
  return { ok: true, grams: roundToTenth(grams) };
}
