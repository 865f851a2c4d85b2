import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { isProductId, PRODUCT_IDS, type ProductId } from './catalog';
import { conditionsSchema, type ConditionKey, type Conditions } from './conditions';
import { parseJson } from './json';
import { computeMix, mixSchema, type MixItem } from './mix';
import { PARAMETER_KEYS } from './parameters';
import type { PresetDraft } from './preset';
import { normalizePresetName, truncatePresetName } from './presetName';

export const MAX_TPP_BYTES = 64 * 1024;
const TPP_VERSION = 1;

type TppFailureReason = 'newerVersion' | 'tooLarge' | 'notPreset' | 'damaged';

export interface TppFile {
  /** Empty when the file's name is blank. */
  name: string;
  conditions: Conditions;
  mix: MixItem[];
  /** Null when the file's date is unreadable. */
  createdAt: string | null;
}

/** What the parser changed and the user must be told. */
export interface TppAdjustments {
  clampedKeys: ConditionKey[];
  isNameShortened: boolean;
  isMixRecomputed: boolean;
  unknownProductIds: string[];
}

export type TppParseResult =
  | { ok: true; file: TppFile; adjustments: TppAdjustments }
  | { ok: false; reason: TppFailureReason };

const tokenSchema = z.string().trim().toLowerCase();
const headerSchema = z.looseObject({ format: tokenSchema.pipe(z.literal('tpp')) });

const bodySchema = z.object({
  version: z.literal(TPP_VERSION),
  name: z.string().overwrite(normalizePresetName),
  conditions: z.record(z.string(), tokenSchema.or(z.unknown())),
  mix: z.array(z.object({ productId: tokenSchema, percent: z.number() })),
  // `toJSON` gives null for an invalid date.
  createdAt: z
    .string()
    .transform((text) => parseISO(text.trim()).toJSON())
    .pipe(z.iso.datetime())
    .nullable()
    .catch(null),
});

/** Parses the text of a .tpp file. An unusable mix is recomputed from `enabledProductIds`. */
export function parseTppFile(
  text: string,
  enabledProductIds: readonly ProductId[] = PRODUCT_IDS,
): TppParseResult {
  if (text.length > MAX_TPP_BYTES) return { ok: false, reason: 'tooLarge' };
  // `trim` also removes a byte order mark.
  const json = parseJson(text.trim());
  const { data: header } = headerSchema.safeParse(json);
  if (!header) {
    const isBrokenPreset = json === undefined && /"format"\s*:\s*"tpp"/i.test(text);
    return { ok: false, reason: isBrokenPreset ? 'damaged' : 'notPreset' };
  }
  if (typeof header.version === 'number' && header.version > TPP_VERSION) {
    return { ok: false, reason: 'newerVersion' };
  }
  const { data: body } = bodySchema.safeParse(json);
  const { data: conditions } = conditionsSchema.safeParse(body?.conditions);
  if (!body || !conditions) return { ok: false, reason: 'damaged' };

  const name = truncatePresetName(body.name);
  const fileItems = body.mix.filter((item) => item.percent !== 0);
  const { data: validItems } = mixSchema.shape.items.safeParse(fileItems);
  const productIds = new Set(fileItems.map((item) => item.productId));
  return {
    ok: true,
    file: {
      name,
      conditions,
      mix: validItems ?? computeMix(conditions, enabledProductIds).items,
      createdAt: body.createdAt,
    },
    adjustments: {
      clampedKeys: PARAMETER_KEYS.filter((key) => conditions[key] !== body.conditions[key]),
      isNameShortened: name !== body.name,
      isMixRecomputed: !validItems,
      unknownProductIds: [...productIds].filter((productId) => !isProductId(productId)),
    },
  };
}

export function serializeTppFile({ name, conditions, mix, createdAt }: PresetDraft): string {
  const file = { format: 'tpp', version: TPP_VERSION, name, conditions, mix: mix.items, createdAt };
  return `${JSON.stringify(file, null, 2)}\n`;
}

/** Returns a file name for `presetName` that is valid on every file system and in a file URI. */
export function getTppFileName(presetName: string): string {
  const stem = presetName
    .replace(/[\\/:*?"<>|[\]{}^`\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu, '-')
    .replace(/^[.\s]+|[.\s]+$/g, '');
  return `${stem || 'preset'}.tpp`;
}
