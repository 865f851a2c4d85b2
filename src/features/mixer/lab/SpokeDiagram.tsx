import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { PRODUCT_IDS } from '../../../domain/catalog';
import { getProductPercent, type Mix } from '../../../domain/mix';
import { useProductsStore } from '../../../store/composition/storeHooks';
import { MONO_FAMILIES } from '../../../theme/typography';
import { usePalette } from '../../../theme/usePalette';
import { drawRadialLine, formatPolarPoint, getPolarPoint } from '../polar';
import { LABEL_OFFSET, LABEL_WIDTH, Spoke } from './Spoke';
import { useSpokeScale } from './useSpokeScale';

const RING_FRACTIONS = [0.25, 0.5, 0.75, 1];
const MIN_RADIUS_FOR_TWO_LABELS = 90;
const HUB_SIZE = 8;

function getSpokeAngles(spokeCount: number): number[] {
  return Array.from({ length: spokeCount }, (_, index) => (index * 360) / spokeCount);
}

/** Returns the largest radius at which every label stays inside the diagram. */
function getRadius(width: number, height: number, spokeCount: number): number {
  const maxSine = Math.max(
    0.8,
    ...getSpokeAngles(spokeCount).map((degrees) => getPolarPoint(1, degrees).x),
  );
  const widthLimit = (width / 2 + 12 - LABEL_WIDTH / 2) / maxSine - LABEL_OFFSET.x;
  return Math.floor(Math.min(widthLimit, height / 2 - 2 * LABEL_OFFSET.y + 4));
}

interface SpokeGridProps {
  radius: number;
  spokeCount: number;
  scalePercent: number;
}

function SpokeGrid({ radius, spokeCount, scalePercent }: SpokeGridProps): ReactElement {
  const palette = usePalette();
  // Midway between two spokes, on the right.
  const labelDegrees = ((Math.floor(spokeCount / 4) + 0.5) * 360) / spokeCount;
  const labelledFractions = radius >= MIN_RADIUS_FOR_TWO_LABELS ? [0.5, 1] : [1];
  const guides = getSpokeAngles(spokeCount).map((degrees) => drawRadialLine(0, radius, degrees));
  return (
    <>
      {RING_FRACTIONS.map((fraction) => (
        <Circle
          key={fraction}
          r={radius * fraction}
          fill="none"
          stroke={palette.dialTick}
          strokeOpacity={0.4}
        />
      ))}
      <Path d={guides.join('')} stroke={palette.dialTick} strokeOpacity={0.4} />
      {labelledFractions.map((fraction) => {
        const { x, y } = getPolarPoint(radius * fraction - 12, labelDegrees);
        return (
          <Text
            key={fraction}
            x={x}
            y={y + 3.5}
            textAnchor="middle"
            fill={palette.textSecondary}
            fontFamily={MONO_FAMILIES.regular}
            fontSize={10}
          >
            {`${scalePercent * fraction}%`}
          </Text>
        );
      })}
    </>
  );
}

interface SpokeDiagramProps {
  mix: Mix;
  width: number;
  height: number;
}

export function SpokeDiagram({ mix, width, height }: SpokeDiagramProps): ReactElement {
  const palette = usePalette();
  const enabledProductIds = useProductsStore((state) => state.enabledProductIds);
  const scalePercent = useSpokeScale(mix);
  // A loaded preset can hold a disabled product, which keeps its spoke.
  const productIds = PRODUCT_IDS.filter(
    (id) => enabledProductIds.includes(id) || getProductPercent(mix, id) > 0,
  );
  const spokeCount = productIds.length;
  const radius = getRadius(width, height, spokeCount);
  const spokes = productIds.map((productId, index) => {
    const percent = getProductPercent(mix, productId);
    return {
      productId,
      percent,
      length: (radius * percent) / scalePercent,
      degrees: (index * 360) / spokeCount,
    };
  });
  const outline = spokes.map(({ length, degrees }) => formatPolarPoint(length, degrees)).join('L');
  const centerX = width / 2;
  const centerY = height / 2;

  return (
    <View style={{ width, height }}>
      <View aria-hidden>
        <Svg width={width} height={height}>
          <G transform={`translate(${centerX} ${centerY})`}>
            <Path d={`M${outline}Z`} fill={palette.accentText} fillOpacity={0.14} />
            <SpokeGrid radius={radius} spokeCount={spokeCount} scalePercent={scalePercent} />
          </G>
        </Svg>
      </View>
      {spokes.map((spoke) => (
        <Spoke
          key={spoke.productId}
          {...spoke}
          radius={radius}
          centerX={centerX}
          centerY={centerY}
        />
      ))}
      <View
        style={{
          position: 'absolute',
          left: centerX - HUB_SIZE / 2,
          top: centerY - HUB_SIZE / 2,
          width: HUB_SIZE,
          height: HUB_SIZE,
          borderRadius: HUB_SIZE / 2,
          borderWidth: 2,
          borderColor: palette.text,
          backgroundColor: palette.background,
        }}
      />
    </View>
  );
}
