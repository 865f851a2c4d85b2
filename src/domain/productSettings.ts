import { z } from 'zod';

import { PRODUCT_IDS, type ProductId } from './catalog';

export const MIN_COMPARE_COUNT = 2;
export const MAX_PIN_COUNT = 4;

const productSettingSchema = z.object({
  enabled: z.boolean().catch(true),
  /** The product is pinned when this is not null. */
  pinnedAt: z.iso.datetime().nullable().catch(null),
});

type ProductSetting = z.infer<typeof productSettingSchema>;
export type ProductSettings = Record<ProductId, ProductSetting>;

const recordSchema = z.record(
  z.enum(PRODUCT_IDS),
  productSettingSchema.catch({ enabled: true, pinnedAt: null }),
);

/** Replaces each missing or invalid field with its default and keeps the rest. */
export const productSettingsSchema: z.ZodType<ProductSettings> = z
  .record(z.string(), z.unknown())
  .catch({})
  .transform((stored) =>
    recordSchema.parse(Object.fromEntries(PRODUCT_IDS.map((id) => [id, stored[id]]))),
  );

export function updateProductSetting(
  settings: ProductSettings,
  productId: ProductId,
  changes: Partial<ProductSetting>,
): ProductSettings {
  return { ...settings, [productId]: { ...settings[productId], ...changes } };
}

function getPinTime({ pinnedAt }: ProductSetting): number {
  return pinnedAt === null ? 0 : Date.parse(pinnedAt);
}

export function getEnabledProductIds(settings: ProductSettings): ProductId[] {
  return PRODUCT_IDS.filter((productId) => settings[productId].enabled);
}

/** Returns the pinned products, oldest pin first. */
export function getPinnedProductIds(settings: ProductSettings): ProductId[] {
  return PRODUCT_IDS.filter((productId) => settings[productId].pinnedAt !== null)
    .sort((a, b) => getPinTime(settings[a]) - getPinTime(settings[b]))
    .slice(-MAX_PIN_COUNT);
}

/** Pins `productId` as the newest pin, and unpins the oldest if that exceeds the limit. */
export function addPin(
  settings: ProductSettings,
  productId: ProductId,
  now: Date,
): ProductSettings {
  // The newest pin stays the newest even after the device's clock was set back.
  const latestPinTime = Math.max(...Object.values(settings).map(getPinTime));
  const pinnedAt = new Date(Math.max(now.getTime(), latestPinTime + 1)).toISOString();
  const pinned = updateProductSetting(settings, productId, { pinnedAt });
  const pinnedProductIds = getPinnedProductIds(pinned);
  return PRODUCT_IDS.filter((id) => !pinnedProductIds.includes(id)).reduce(removePin, pinned);
}

export function removePin(settings: ProductSettings, productId: ProductId): ProductSettings {
  return updateProductSetting(settings, productId, { pinnedAt: null });
}
