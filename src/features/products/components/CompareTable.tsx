import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProductTile } from '../../../components/shared/ProductTile';
import { AppText } from '../../../components/ui/AppText';
import { Divider } from '../../../components/ui/Divider';
import { Touchable } from '../../../components/ui/Touchable';
import { PRODUCTS, RATING_KEYS, type Product, type ProductId } from '../../../domain/catalog';
import { useTranslation } from '../../../i18n/useTranslation';
import { CARD_GAP, RADIUS } from '../../../theme/metrics';
import { formatPackSize } from '../formatPackSize';
import { PinButton } from './PinButton';
import { RatingFigure, RatingPips } from './RatingPips';

interface CompareRowProps {
  title: string;
  products: Product[];
  /** The cell's text for a screen reader, which reads it after the product's name. */
  describeCell: (product: Product) => string;
  renderCell: (product: Product) => ReactNode;
}

function CompareRow({ title, products, describeCell, renderCell }: CompareRowProps): ReactElement {
  return (
    <View style={styles.section}>
      <Divider />
      <AppText
        accessibilityRole="header"
        variant="label"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.columns}>
        {products.map((product) => (
          <View
            key={product.id}
            accessible
            aria-label={`${product.name}, ${describeCell(product)}`}
            style={styles.cell}
          >
            {renderCell(product)}
          </View>
        ))}
      </View>
    </View>
  );
}

interface CompareTableProps {
  productIds: ProductId[];
  onUnpin: (productId: ProductId) => void;
}

export function CompareTable({ productIds, onUnpin }: CompareTableProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const products = productIds.map((productId) => PRODUCTS[productId]);
  const getBestFor = ({ id }: Product): string => t(`products.catalog.${id}.bestFor`);
  const getKind = ({ kind }: Product): string => t(`common.kind.${kind}`);
  const isNarrow = products.length > 2;

  return (
    <View style={styles.table}>
      <View style={styles.columns}>
        {products.map(({ id, name }) => (
          <View key={id} testID="compare-column" style={styles.cell}>
            <Touchable
              aria-label={name}
              onPress={() => navigation.navigate('ProductDetail', { productId: id })}
              style={styles.product}
            >
              <ProductTile
                productId={id}
                topInset={isNarrow ? 26 : 8}
                style={[styles.tile, isNarrow && styles.narrowTile]}
              />
              <AppText variant={isNarrow ? 'captionStrong' : 'bodyStrong'}>{name}</AppText>
            </Touchable>
            <PinButton productId={id} isPinned onToggle={onUnpin} style={styles.pin} />
          </View>
        ))}
      </View>
      {RATING_KEYS.map((key) => {
        const label = t(`products.ratings.names.${key}`);
        return (
          <CompareRow
            key={key}
            title={label}
            products={products}
            describeCell={({ ratings }) =>
              t('products.ratings.score', { label, score: ratings[key] })
            }
            renderCell={({ id, ratings }) => (
              <>
                <RatingFigure score={ratings[key]} />
                <View style={styles.pips}>
                  <RatingPips productId={id} score={ratings[key]} />
                </View>
              </>
            )}
          />
        );
      })}
      <CompareRow
        title={t('products.compare.typeAndSize')}
        products={products}
        describeCell={(product) => `${getKind(product)}, ${formatPackSize(product, t)}`}
        renderCell={(product) => (
          <View>
            <AppText variant="captionStrong">{getKind(product)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {formatPackSize(product, t)}
            </AppText>
          </View>
        )}
      />
      <CompareRow
        title={t('products.compare.bestFor')}
        products={products}
        describeCell={getBestFor}
        renderCell={(product) => <AppText variant="caption">{getBestFor(product)}</AppText>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, gap: 13 },
  section: { gap: 6 },
  title: { paddingTop: 5 },
  columns: { flexDirection: 'row', gap: CARD_GAP },
  cell: { flex: 1, gap: 4 },
  product: { gap: 8 },
  tile: { height: 140, borderRadius: RADIUS.control },
  narrowTile: { height: 118 },
  pips: { maxWidth: 110, paddingRight: 8 },
  pin: { position: 'absolute', top: -6, right: -6 },
});
