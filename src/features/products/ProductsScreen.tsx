import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProductCard } from './components/ProductCard';
import { ReplacePinSheet } from './components/ReplacePinSheet';
import { usePins } from './usePins';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { LargeTitle } from '../../components/ui/LargeTitle';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { Segments } from '../../components/ui/Segments';
import { PRODUCT_IDS, PRODUCTS } from '../../domain/catalog';
import { MIN_COMPARE_COUNT } from '../../domain/productSettings';
import { useTranslation } from '../../i18n/useTranslation';
import {
  BUTTON_HEIGHT,
  CARD_GAP,
  CHROME_MAX_FONT_SCALE,
  FLOATING_SHADOW,
  GUTTER,
} from '../../theme/metrics';

const FILTERS = ['all', 'base', 'additive'] as const;

export function ProductsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const { pinnedProductIds, togglePin, replacement } = usePins();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const productIds = PRODUCT_IDS.filter((id) => filter === 'all' || PRODUCTS[id].kind === filter);
  const gridWidth = width - 2 * GUTTER;
  const cardWidth =
    fontScale > CHROME_MAX_FONT_SCALE ? gridWidth : Math.floor((gridWidth - CARD_GAP) / 2);
  const canCompare = pinnedProductIds.length >= MIN_COMPARE_COUNT;

  return (
    <>
      <ScrollScreen gap={12} bottomClearance={canCompare ? BUTTON_HEIGHT + 8 : 0}>
        <LargeTitle title={t('products.title')} />
        <Segments
          options={FILTERS}
          selected={filter}
          getLabel={(option) => t(option === 'all' ? 'products.all' : `common.kind.${option}`)}
          onSelect={setFilter}
        />
        <View style={styles.grid}>
          {productIds.map((productId) => (
            <ProductCard
              key={productId}
              productId={productId}
              width={cardWidth}
              isPinned={pinnedProductIds.includes(productId)}
              onTogglePin={togglePin}
            />
          ))}
        </View>
        {!canCompare && (
          <AppText variant="footnote" color="textSecondary" style={styles.hint}>
            {t('products.pinHint')}
          </AppText>
        )}
      </ScrollScreen>
      {canCompare && (
        <Button
          label={t('products.compare.button', { count: pinnedProductIds.length })}
          onPress={() => navigation.navigate('Compare')}
          style={[styles.compareButton, { bottom: insets.bottom + 12 }]}
        />
      )}
      {replacement && <ReplacePinSheet {...replacement} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: CARD_GAP,
  },
  hint: { textAlign: 'center' },
  compareButton: {
    position: 'absolute',
    alignSelf: 'center',
    minWidth: 200,
    boxShadow: FLOATING_SHADOW,
  },
});
