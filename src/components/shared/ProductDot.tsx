import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ProductId } from '../../domain/catalog';
import { usePalette } from '../../theme/usePalette';

export function ProductDot({ productId }: { productId: ProductId }): ReactElement {
  const backgroundColor = usePalette().product[productId];
  return <View style={{ width: 9, height: 9, borderRadius: 4.5, backgroundColor }} />;
}
