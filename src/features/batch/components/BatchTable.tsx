import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProductDot } from '../../../components/shared/ProductDot';
import { AppText } from '../../../components/ui/AppText';
import { Divider } from '../../../components/ui/Divider';
import type { PowderPortion } from '../../../domain/batch';
import { PRODUCTS, type ProductId } from '../../../domain/catalog';
import { useTranslation } from '../../../i18n/useTranslation';
import { CHROME_MAX_FONT_SCALE, MIN_TARGET_SIZE } from '../../../theme/metrics';

interface BatchRowProps {
  productId: ProductId;
  label: string;
  children: ReactNode;
}

function BatchRow({ productId, label, children }: BatchRowProps): ReactElement {
  return (
    <>
      <Divider />
      <View accessible aria-label={label} style={styles.row}>
        <View style={styles.product}>
          <ProductDot productId={productId} />
          <AppText variant="bodyStrong">{PRODUCTS[productId].name}</AppText>
        </View>
        {children}
      </View>
    </>
  );
}

function ColumnLabel({ text, isLast = false }: { text: string; isLast?: boolean }): ReactElement {
  return (
    <AppText
      variant="label"
      color="textSecondary"
      maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
      style={isLast && styles.totalColumn}
    >
      {text}
    </AppText>
  );
}

export function PowderTable({ portions }: { portions: PowderPortion[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.header}>
        <View style={styles.product}>
          <ColumnLabel text={t('batch.inTheBag')} />
        </View>
        <ColumnLabel text={t('batch.add')} />
        <ColumnLabel text={t('batch.scaleReads')} isLast />
      </View>
      {portions.map((portion) => {
        const { name } = PRODUCTS[portion.productId];
        const grams = portion.grams.toFixed(1);
        const total = portion.cumulativeGrams.toFixed(1);
        return (
          <BatchRow
            key={name}
            productId={portion.productId}
            label={t('batch.portion', { name, grams, total })}
          >
            <AppText
              variant="figure"
              maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            >{`${grams} g`}</AppText>
            <AppText
              variant="figureBody"
              color="textSecondary"
              maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
              style={styles.totalColumn}
            >{`${total} g`}</AppText>
          </BatchRow>
        );
      })}
    </View>
  );
}

export function LiquidTable({ productIds }: { productIds: ProductId[] }): ReactElement {
  const { t } = useTranslation();
  const instruction = t('batch.keepOut');
  return (
    <View>
      <View style={styles.header}>
        <View style={styles.product}>
          <ColumnLabel text={t('batch.onHands')} />
        </View>
      </View>
      {productIds.map((productId) => (
        <BatchRow
          key={productId}
          productId={productId}
          label={`${PRODUCTS[productId].name}: ${instruction}`}
        >
          <AppText variant="caption" color="textSecondary">
            {instruction}
          </AppText>
        </BatchRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', paddingBottom: 8 },
  row: {
    minHeight: MIN_TARGET_SIZE + 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
  },
  product: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  totalColumn: { minWidth: 104, paddingLeft: 10, textAlign: 'right' },
});
