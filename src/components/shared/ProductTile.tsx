import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PRODUCT_PHOTOS } from './productPhotos';
import type { ProductId } from '../../domain/catalog';
import { DISABLED_OPACITY } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';

interface ProductTileProps {
  productId: ProductId;
  isDimmed?: boolean;
  /** The space above the photo. */
  topInset?: number;
  /** Must give the tile its size. */
  style: StyleProp<ViewStyle>;
}

/** A product's front photo on its tinted ground. */
export function ProductTile({
  productId,
  isDimmed = false,
  topInset = 6,
  style,
}: ProductTileProps): ReactElement {
  const backgroundColor = usePalette().productTint[productId];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }, style]}>
      <Image
        source={PRODUCT_PHOTOS[productId].front}
        contentFit="contain"
        style={[styles.photo, { top: topInset }, isDimmed && styles.dimmed]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
  photo: { position: 'absolute', bottom: 2, left: 0, right: 0 },
  dimmed: { opacity: DISABLED_OPACITY },
});
