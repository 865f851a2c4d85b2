import { z } from 'zod';

import { isBaseProduct, PRODUCT_IDS, type ProductId } from './catalog';
import type { Conditions } from './conditions';
import { ADDITIVE_CAP, getActiveRules, getBaseWeights, sumRuleWeights } from './mixRules';
import { apportionTotal, sumValues } from './numbers';

export const NO_BASE_WARNING = 'No base chalk enabled';
export const NO_PRODUCT_WARNING = 'Enable at least one product';

const mixItemSchema = z.object({
  productId: z.enum(PRODUCT_IDS),
  percent: z.int().min(1).max(100),
});

/** A mix that can be stored: each product at most once, summing to 100. */
export const mixSchema = z.object({
  items: z
    .array(mixItemSchema)
    .refine((items) => sumValues(items.map((item) => item.percent)) === 100)
    .refine((items) => new Set(items.map((item) => item.productId)).size === items.length),
  warnings: z.array(z.enum([NO_BASE_WARNING, NO_PRODUCT_WARNING])),
});

export type MixItem = z.infer<typeof mixItemSchema>;
export type Mix = z.infer<typeof mixSchema>;

interface WeightedProduct {
  productId: ProductId;
  weight: number;
}

function sumWeights(products: readonly WeightedProduct[]): number {
  return sumValues(products.map((product) => product.weight));
}

function getRawWeights(conditions: Conditions): WeightedProduct[] {
  const baseWeights = getBaseWeights(conditions);
  const rules = getActiveRules(conditions);
  return PRODUCT_IDS.map((productId) => ({
    productId,
    weight: (baseWeights[productId] ?? 0) + sumRuleWeights(rules, productId),
  }));
}

function applyAdditiveCap(products: WeightedProduct[]): WeightedProduct[] {
  const additiveSum = sumWeights(products.filter(({ productId }) => !isBaseProduct(productId)));
  if (additiveSum <= ADDITIVE_CAP) return products;
  // Same proportions as scaling the additives by ADDITIVE_CAP / additiveSum, without a division.
  return products.map(({ productId, weight }) => ({
    productId,
    weight: weight * (isBaseProduct(productId) ? additiveSum : ADDITIVE_CAP),
  }));
}

function removeDisabledProducts(
  products: WeightedProduct[],
  enabledProductIds: readonly ProductId[],
): WeightedProduct[] {
  const disabledBaseWeight = sumWeights(
    products.filter(
      ({ productId }) => isBaseProduct(productId) && !enabledProductIds.includes(productId),
    ),
  );
  return products
    .filter(({ productId }) => enabledProductIds.includes(productId))
    .map(({ productId, weight }) => ({
      productId,
      weight: isBaseProduct(productId) ? weight + disabledBaseWeight : weight,
    }));
}

/** Returns the blend for `conditions`, with its items in catalog order. */
export function computeMix(conditions: Conditions, enabledProductIds: readonly ProductId[]): Mix {
  const capped = applyAdditiveCap(getRawWeights(conditions));
  const enabled = removeDisabledProducts(capped, enabledProductIds);
  if (enabled.length === 0) return { items: [], warnings: [NO_PRODUCT_WARNING] };

  const weighted =
    sumWeights(enabled) > 0 ? enabled : enabled.map(({ productId }) => ({ productId, weight: 1 }));
  const items = apportionTotal(100, weighted)
    .map(({ productId, share }) => ({ productId, percent: share }))
    .filter((item) => item.percent > 0);
  return { items, warnings: enabledProductIds.some(isBaseProduct) ? [] : [NO_BASE_WARNING] };
}

export function getProductPercent(mix: Mix, productId: ProductId): number {
  return mix.items.find((item) => item.productId === productId)?.percent ?? 0;
}
