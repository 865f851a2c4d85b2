import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EnableSwitch } from './EnableSwitch';
import { PinButton } from './PinButton';
import { ProductTile } from '../../../components/shared/ProductTile';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Touchable } from '../../../components/ui/Touchable';
import { PRODUCTS, type ProductId } from '../../../domain/catalog';
import { useTranslation } from '../../../i18n/useTranslation';
import { useProductsStore } from '../../../store/composition/storeHooks';

const PADDING = 12;

interface ProductCardProps {
  productId: ProductId;
  width: number;
  isPinned: boolean;
  onTogglePin: (productId: ProductId) => void;
}

export function ProductCard({
  productId,
  width,
  isPinned,
  onTogglePin,
}: ProductCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEnabled = useProductsStore((state) => state.settings[productId].enabled);
  const { name, kind } = PRODUCTS[productId];
  const kindText = t(`common.kind.${kind}`);
  return (
    <Card style={{ width }}>
      <Touchable
        aria-label={`${name}, ${kindText}`}
        onPress={() => navigation.navigate('ProductDetail', { productId })}
      >
        <ProductTile productId={productId} isDimmed={!isEnabled} style={styles.tile} />
        <View style={styles.caption}>
          <AppText variant="label" color="textSecondary">
            {kindText}
          </AppText>
          <AppText variant="bodyStrong" style={styles.name}>
            {name}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.footer}>
        <EnableSwitch productId={productId} isCompact />
      </View>
      <PinButton
        productId={productId}
        isPinned={isPinned}
        onToggle={onTogglePin}
        style={styles.pin}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { height: 148 },
  caption: { paddingHorizontal: PADDING, paddingTop: 10 },
  name: { fontSize: 16 },
  footer: { paddingHorizontal: PADDING, marginTop: -4 },
  pin: { position: 'absolute', top: 0, right: 0 },
});
