import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConditionGrid, ConditionText } from '../../../components/shared/ConditionText';
import { MixBar } from '../../../components/shared/MixBar';
import { ProductDot } from '../../../components/shared/ProductDot';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Divider } from '../../../components/ui/Divider';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { PRODUCTS } from '../../../domain/catalog';
import type { PresetDraft } from '../../../domain/preset';
import type { TppAdjustments } from '../../../domain/tppFile';
import { formatCondition } from '../../../i18n/formatCondition';
import { useTranslation } from '../../../i18n/useTranslation';
import { useUnits } from '../../../store/composition/derivedHooks';
import { useProductsStore } from '../../../store/composition/storeHooks';

// A file can name any number of products; the notice covers those that are not listed.
const MAX_UNKNOWN_PRODUCT_ROWS = 6;

interface ImportPreviewProps {
  draft: PresetDraft;
  adjustments: TppAdjustments;
}

function AdjustmentNotices({ draft, adjustments }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const texts = adjustments.clampedKeys.map((key) =>
    t('presets.import.clamped', {
      name: t(`conditions.names.${key}`),
      value: formatCondition(key, draft.conditions[key], units, t),
    }),
  );
  if (adjustments.isNameShortened) texts.push(t('presets.import.nameShortened'));
  if (adjustments.isMixRecomputed) {
    const hasUnknownProduct = adjustments.unknownProductIds.length > 0;
    texts.push(
      t(
        hasUnknownProduct
          ? 'presets.import.recomputedForUnknown'
          : 'presets.import.recomputedForSum',
      ),
    );
  }
  if (draft.mix.items.length === 0) texts.push(t('mixer.noProduct'));
  return texts.map((text) => <Notice key={text} text={text} />);
}

interface ProductRowProps {
  mark: ReactNode;
  name: string;
  flag: string | null;
  percent?: number;
}

function ProductRow({ mark, name, flag, percent }: ProductRowProps): ReactElement {
  return (
    <View accessible testID="import-row">
      <View style={styles.row}>
        <View style={styles.mark}>{mark}</View>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        {flag !== null && <Badge text={flag} />}
        {percent !== undefined && <AppText variant="figureBody">{`${percent}%`}</AppText>}
      </View>
      <Divider />
    </View>
  );
}

export function ImportPreview({ draft, adjustments }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const enabledProductIds = useProductsStore((state) => state.enabledProductIds);
  return (
    <>
      <AppText variant="heading" style={styles.title}>
        {draft.name}
      </AppText>
      <AdjustmentNotices draft={draft} adjustments={adjustments} />
      <ConditionGrid
        renderCell={(key) => (
          <View accessible style={styles.cell}>
            <ConditionText conditionKey={key} value={draft.conditions[key]} />
          </View>
        )}
      />
      <View style={styles.mix}>
        <MixBar items={draft.mix.items} />
        <View>
          {draft.mix.items.map(({ productId, percent }) => (
            <ProductRow
              key={productId}
              mark={<ProductDot productId={productId} />}
              name={PRODUCTS[productId].name}
              flag={enabledProductIds.includes(productId) ? null : t('common.productDisabled')}
              percent={percent}
            />
          ))}
          {adjustments.unknownProductIds.slice(0, MAX_UNKNOWN_PRODUCT_ROWS).map((productId) => (
            <ProductRow
              key={productId}
              mark={<Icon name="help-circle-outline" size={16} color="textSecondary" />}
              name={productId}
              flag={t('presets.import.unknownProduct')}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 24, lineHeight: 31 },
  cell: { alignItems: 'center', paddingVertical: 4 },
  mix: { gap: 6 },
  row: {
    minHeight: 40,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: 8,
  },
  mark: { width: 16, alignItems: 'center' },
  name: { flexGrow: 1, flexShrink: 1 },
});
