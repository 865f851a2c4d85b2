import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';

import { PRODUCT_IDS, type ProductId } from '../../../domain/catalog';
import { getProductPercent, type Mix } from '../../../domain/mix';
import { sumValues } from '../../../domain/numbers';
import { SETTLE_DURATION_MS, useTransformTransition } from '../../../theme/motion';
import { usePalette } from '../../../theme/usePalette';

// The drawing's units. The chalk fills the straight part of the body, below the shoulder.
const WIDTH = 104;
const HEIGHT = 190;
const VIEW_BOX = `0 0 ${WIDTH} ${HEIGHT}`;
const WALL = 5;
const FILL = { top: 56, width: WIDTH - 2 * WALL, height: HEIGHT - WALL - 56, cornerRadius: 11 };
const OUTLINE =
  'M30 18V27C30 40 1 38 1 62V174Q1 189 16 189H88Q103 189 103 174V62C103 38 74 40 74 27V18Z';
const CAP_RIBS = 'M33 5V15M40.6 5V15M48.2 5V15M55.8 5V15M63.4 5V15M71 5V15';
const LAYER = `M0 1.5C25 -1.5 55 5 ${FILL.width} 1V${FILL.height}H0Z`;

interface BottleLayerProps {
  productId: ProductId;
  /** The share of this product and of all that lie beneath it. */
  levelPercent: number;
  scale: number;
}

/** A full-height layer that slides down until its surface is at `levelPercent`. */
function BottleLayer({ productId, levelPercent, scale }: BottleLayerProps): ReactElement {
  const fill = usePalette().product[productId];
  const transition = useTransformTransition(SETTLE_DURATION_MS);
  const translateY = (1 - levelPercent / 100) * FILL.height * scale;
  return (
    <Animated.View
      testID={`bottle-layer-${productId}`}
      style={[StyleSheet.absoluteFill, transition, { transform: [{ translateY }] }]}
    >
      <Svg
        width={FILL.width * scale}
        height={FILL.height * scale}
        viewBox={`0 0 ${FILL.width} ${FILL.height}`}
      >
        <Path d={LAYER} fill={fill} />
      </Svg>
    </Animated.View>
  );
}

export function Bottle({ mix, height }: { mix: Mix; height: number }): ReactElement {
  const palette = usePalette();
  const scale = height / HEIGHT;
  const width = WIDTH * scale;
  const percents = PRODUCT_IDS.map((productId) => getProductPercent(mix, productId));
  // The top layer is drawn first, and each lower one covers it. An absent product is fully covered.
  const layers = PRODUCT_IDS.map((productId, index) => ({
    productId,
    levelPercent: sumValues(percents.slice(0, index + 1)),
  })).reverse();

  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height} viewBox={VIEW_BOX}>
        <Path d={OUTLINE} fill={palette.surface} stroke={palette.dialTick} strokeWidth={1.5} />
        <Rect x={25} y={0} width={54} height={20} rx={5} fill={palette.neutral} />
        <Path
          d={CAP_RIBS}
          stroke={palette.shadow}
          strokeOpacity={0.25}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
      <View
        style={{
          position: 'absolute',
          overflow: 'hidden',
          left: WALL * scale,
          top: FILL.top * scale,
          width: FILL.width * scale,
          height: FILL.height * scale,
          borderBottomLeftRadius: FILL.cornerRadius * scale,
          borderBottomRightRadius: FILL.cornerRadius * scale,
        }}
      >
        {layers.map(({ productId, levelPercent }) => (
          <BottleLayer
            key={productId}
            productId={productId}
            levelPercent={levelPercent}
            scale={scale}
          />
        ))}
        <View style={[styles.glint, { backgroundColor: palette.highlight }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  glint: {
    position: 'absolute',
    left: '8%',
    top: '7%',
    width: '7%',
    height: '84%',
    borderRadius: 4,
    opacity: 0.22,
  },
});
