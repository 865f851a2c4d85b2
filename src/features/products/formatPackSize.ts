import type { Product } from '../../domain/catalog';
import type { Translate } from '../../i18n/translate';

export function formatPackSize({ packGrams }: Product, t: Translate): string {
  return packGrams === null ? t('products.bottle') : `${packGrams} g`;
}
