import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import { PRODUCTS, type ProductId } from '../../../domain/catalog';
import { useTranslation } from '../../../i18n/useTranslation';
import { CHROME_MAX_FONT_SCALE, MIN_TARGET_SIZE } from '../../../theme/metrics';
import { SETTLE_DURATION_MS, useTransformTransition } from '../../../theme/motion';
import { usePalette } from '../../../theme/usePalette';
import { getPolarPoint } from '../polar';

export const LABEL_WIDTH = 104;
/** How far the centre of a label lies beyond the rim. */
export const LABEL_OFFSET = { x: 46, y: 16 };

const INLINE_LABEL_WIDTH = 160;
const BAR_WIDTH = 6;
const TIP_SIZE = 12;

interface SpokeProps {
  productId: ProductId;
  percent: number;
  length: number;
  degrees: number;
  radius: number;
  centerX: number;
  centerY: number;
}

export function Spoke({
  productId,
  percent,
  length,
  degrees,
  radius,
  centerX,
  centerY,
}: SpokeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backgroundColor = usePalette().product[productId];
  const transition = useTransformTransition(SETTLE_DURATION_MS);
  const { name } = PRODUCTS[productId];
  const direction = getPolarPoint(1, degrees);
  const isVertical = Math.abs(direction.x) < 0.1;
  const labelWidth = isVertical ? INLINE_LABEL_WIDTH : LABEL_WIDTH;
  const openDetail = (): void => navigation.navigate('ProductDetail', { productId });

  return (
    <>
      <View
        style={[
          styles.axis,
          {
            left: centerX - MIN_TARGET_SIZE / 2,
            top: centerY - radius,
            height: 2 * radius,
            transform: [{ rotate: `${degrees}deg` }],
          },
        ]}
      >
        {/* The label below is the accessible control for the same action. */}
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPress={openDetail}
          style={{ height: radius - TIP_SIZE }}
        />
        <View style={[styles.clip, { height: radius + TIP_SIZE }]}>
          <Animated.View
            testID={`spoke-${productId}`}
            style={[styles.slider, transition, { transform: [{ translateY: radius - length }] }]}
          >
            <View style={[styles.bar, { height: radius, backgroundColor }]} />
            {percent > 0 && <View style={[styles.tip, { backgroundColor }]} />}
          </Animated.View>
        </View>
      </View>
      <Touchable
        testID="spoke-label"
        aria-label={t('mixer.productShare', { name, percent })}
        onPress={openDetail}
        style={[
          styles.label,
          isVertical && styles.inlineLabel,
          {
            left: centerX + direction.x * (radius + LABEL_OFFSET.x) - labelWidth / 2,
            width: labelWidth,
            top: centerY + direction.y * (radius + LABEL_OFFSET.y) - MIN_TARGET_SIZE / 2,
          },
        ]}
      >
        <AppText
          variant="captionStrong"
          color={percent > 0 ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        >
          {name}
        </AppText>
        <AppText
          variant="figureSmall"
          color="textSecondary"
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        >{`${percent}%`}</AppText>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  axis: { position: 'absolute', width: MIN_TARGET_SIZE, pointerEvents: 'box-none' },
  // Ends at the diagram's centre and hides the part of the bar that has slid past it.
  clip: {
    position: 'absolute',
    top: -TIP_SIZE,
    width: '100%',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  slider: { alignItems: 'center', paddingTop: TIP_SIZE },
  bar: { width: BAR_WIDTH },
  tip: {
    position: 'absolute',
    top: TIP_SIZE / 2,
    width: TIP_SIZE,
    height: TIP_SIZE,
    borderRadius: TIP_SIZE / 2,
  },
  label: {
    position: 'absolute',
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inlineLabel: { flexDirection: 'row', gap: 5 },
});
