import type { Translate } from './translate';
import { PRODUCTS, type ProductId } from '../domain/catalog';

export function formatProductNames(productIds: readonly ProductId[], t: Translate): string {
  return productIds.map((productId) => PRODUCTS[productId].name).join(t('common.listSeparator'));
}
