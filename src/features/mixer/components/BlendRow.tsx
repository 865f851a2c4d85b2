import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { ProductTile } from '../../../components/shared/ProductTile';
import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import { PRODUCTS, type ProductId } from '../../../domain/catalog';
import { getMixReasons } from '../../../domain/mixExplanation';
import { useTranslation } from '../../../i18n/useTranslation';
import { useMixerStore, useProductsStore } from '../../../store/composition/storeHooks';
import { MIN_TARGET_SIZE, RADIUS } from '../../../theme/metrics';
import { SETTLE_DURATION_MS, useTransformTransition } from '../../../theme/motion';
import { defineStyles, usePalette } from '../../../theme/usePalette';
import type { BlendDensity } from '../mixerLayout';

const VARIANTS = {
  spacious: { name: 'heading', figure: 'figureDisplay', reason: 'caption' },
  regular: { name: 'bodyStrong', figure: 'figure', reason: 'caption' },
  twoColumn: { name: 'captionStrong', figure: 'figureBody', reason: 'footnote' },
} as const;

interface ShareProps {
  productId: ProductId;
  percent: number;
}

function ShareBar({ productId, percent }: ShareProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = usePalette().product[productId];
  const transition = useTransformTransition(SETTLE_DURATION_MS);
  return (
    <View style={styles.track}>
      <Animated.View
        testID="share-bar"
        style={[
          styles.fill,
          transition,
          { backgroundColor, transform: [{ translateX: `${percent - 100}%` }] },
        ]}
      />
    </View>
  );
}

function useReasonText(productId: ProductId): string {
  const { t } = useTranslation();
  const isEnabled = useProductsStore((state) => state.settings[productId].enabled);
  const reasons = useMixerStore(useShallow((state) => getMixReasons(productId, state.conditions)));
  if (!isEnabled) return t('common.productDisabled');
  if (reasons.length === 0) return t(`common.kind.${PRODUCTS[productId].kind}`);
  return reasons.map((reason) => t(`mixer.reasons.${reason}`)).join(' · ');
}

export function BlendRow({
  productId,
  percent,
  density,
}: ShareProps & { density: BlendDensity }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reasonText = useReasonText(productId);
  const { name } = PRODUCTS[productId];
  const variants = VARIANTS[density];
  const isTwoColumn = density === 'twoColumn';
  const reason = (
    <AppText
      variant={variants.reason}
      color="textSecondary"
      numberOfLines={isTwoColumn ? 1 : undefined}
    >
      {reasonText}
    </AppText>
  );

  return (
    <Touchable
      testID="blend-row"
      aria-label={t('mixer.productShare', { name, percent })}
      accessibilityHint={reasonText}
      onPress={() => navigation.navigate('ProductDetail', { productId })}
      style={[styles.row, styles[density]]}
    >
      {density === 'spacious' && <ProductTile productId={productId} style={styles.tile} />}
      <View style={[styles.share, isTwoColumn && styles.tightShare]}>
        <View style={[styles.line, isTwoColumn && styles.tightLine]}>
          <View style={density === 'regular' ? styles.inlineText : styles.stackedText}>
            <AppText variant={variants.name}>{name}</AppText>
            {!isTwoColumn && reason}
          </View>
          <AppText variant={variants.figure}>
            {percent}
            <AppText variant="figureSmall" color="textSecondary">
              {' %'}
            </AppText>
          </AppText>
        </View>
        {isTwoColumn && reason}
        <ShareBar productId={productId} percent={percent} />
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  spacious: { flexGrow: 1, gap: 14, paddingBottom: 10 },
  regular: { flexGrow: 1, paddingBottom: 4 },
  twoColumn: { width: '47%' },
  tile: { width: '29%', alignSelf: 'stretch', borderRadius: RADIUS.control },
  share: { flex: 1, gap: 6 },
  tightShare: { gap: 2, paddingBottom: 5 },
  tightLine: { marginBottom: -5 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  inlineText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  stackedText: { flex: 1 },
  track: { height: 6, borderRadius: 3, backgroundColor: palette.track, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: 3 },
}));
