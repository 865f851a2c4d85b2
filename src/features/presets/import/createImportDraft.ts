import { PRODUCT_IDS } from '../../../domain/catalog';
import type { PresetDraft } from '../../../domain/preset';
import type { TppFile } from '../../../domain/tppFile';
import type { Translate } from '../../../i18n/translate';
import { getDefaultPresetName } from '../presetText';

/** Fills in the name and date that `file` lacks, and puts its mix in catalog order. */
export function createImportDraft(file: TppFile, now: Date, t: Translate): PresetDraft {
  const items = PRODUCT_IDS.flatMap((id) => file.mix.filter((item) => item.productId === id));
  return {
    name: file.name || getDefaultPresetName(file.conditions, now, t),
    conditions: file.conditions,
    mix: { items, warnings: [] },
    createdAt: file.createdAt ?? now.toISOString(),
    source: 'imported',
  };
}
