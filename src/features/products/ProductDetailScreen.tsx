import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EnableSwitch } from './components/EnableSwitch';
import { PinButton } from './components/PinButton';
import { ProductHero } from './components/ProductHero';
import { RatingCard } from './components/RatingCard';
import { RatingsLegendSheet } from './components/RatingsLegendSheet';
import { ReplacePinSheet } from './components/ReplacePinSheet';
import { formatPackSize } from './formatPackSize';
import { usePins } from './usePins';
import { ProductDot } from '../../components/shared/ProductDot';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Divider } from '../../components/ui/Divider';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { PRODUCTS, RATING_KEYS, type ProductId } from '../../domain/catalog';
import { useTranslation } from '../../i18n/useTranslation';
import { CHROME_MAX_FONT_SCALE, GUTTER } from '../../theme/metrics';

export function ProductDetailScreen({
  route,
}: StaticScreenProps<{ productId: ProductId }>): ReactElement {
  const { productId } = route.params;
  const product = PRODUCTS[productId];
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pinnedProductIds, togglePin, replacement } = usePins();
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const isPinned = pinnedProductIds.includes(productId);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <PinButton productId={productId} isPinned={isPinned} onToggle={togglePin} />
      ),
    });
  }, [navigation, productId, isPinned, togglePin]);

  return (
    <>
      <ScrollScreen gap={8} hero={<ProductHero productId={productId} />}>
        <View style={[styles.splitRow, styles.titleRow]}>
          <AppText
            accessibilityRole="header"
            variant="title"
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          >
            {product.name}
          </AppText>
          <View style={styles.row}>
            <Badge text={t(`common.kind.${product.kind}`)} />
            <Badge
              text={formatPackSize(product, t)}
              variant={product.packGrams === null ? 'label' : 'figureSmall'}
            />
          </View>
        </View>
        <AppText color="textSecondary">{t(`products.catalog.${productId}.description`)}</AppText>
        <EnableSwitch productId={productId} />
        <Divider />
        <View style={styles.splitRow}>
          <AppText accessibilityRole="header" variant="label" color="textSecondary">
            {t('products.ratings.title')}
          </AppText>
          <Button
            variant="text"
            label={t('products.ratings.legendLink')}
            onPress={() => setIsLegendOpen(true)}
          />
        </View>
        {RATING_KEYS.map((ratingKey) => (
          <RatingCard key={ratingKey} productId={productId} ratingKey={ratingKey} />
        ))}
        <AppText
          accessibilityRole="header"
          variant="label"
          color="textSecondary"
          style={styles.scenariosTitle}
        >
          {t('products.useCases')}
        </AppText>
        {t(`products.catalog.${productId}.useCases`)
          .split('\n')
          .map((scenario) => (
            <View key={scenario} style={styles.row}>
              <ProductDot productId={productId} />
              <AppText style={styles.scenario}>{scenario}</AppText>
            </View>
          ))}
      </ScrollScreen>
      {isLegendOpen && <RatingsLegendSheet onClosed={() => setIsLegendOpen(false)} />}
      {replacement && <ReplacePinSheet {...replacement} />}
    </>
  );
}

const styles = StyleSheet.create({
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  titleRow: { paddingTop: 8, rowGap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  scenariosTitle: { paddingTop: GUTTER },
  scenario: { flex: 1 },
});
