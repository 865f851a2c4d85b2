import { z } from 'zod';

import { conditionsSchema } from './conditions';
import { mixSchema } from './mix';

export const MAX_PRESET_COUNT = 2000;

export const presetSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  conditions: conditionsSchema,
  mix: mixSchema,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  source: z.enum(['local', 'imported']),
});

export type Preset = z.infer<typeof presetSchema>;

/** A preset before it is saved. Its name may still be a duplicate. */
export type PresetDraft = Omit<Preset, 'id' | 'updatedAt'>;

export function compareNewestFirst(a: Preset, b: Preset): number {
  if (a.createdAt === b.createdAt) return 0;
  return a.createdAt > b.createdAt ? -1 : 1;
}
