import { z } from 'zod';

import { PRODUCT_IDS, type ProductId } from './catalog';

const productSettingSchema = z.object({
  enabled: z.boolean().catch(true),
  /** The product is pinned when this is not null. */
  pinnedAt: z.iso.datetime().nullable().catch(null),
});

export type ProductSetting = z.infer<typeof productSettingSchema>;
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

export function getEnabledProductIds(settings: ProductSettings): ProductId[] {
  return PRODUCT_IDS.filter((productId) => settings[productId].enabled);
}
