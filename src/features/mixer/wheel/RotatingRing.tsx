import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Defs, G, Path, Text, TextPath } from 'react-native-svg';

import { drawArc } from '../polar';
import type { WheelGeometry } from './wheelGeometry';

const LABEL_ARC_DEGREES = 30;

interface RotatingRingProps {
  geometry: WheelGeometry;
  radius: number;
  position: SharedValue<number>;
  stepDegrees: number;
  /** SVG content about the origin, with step 0 straight up. */
  children: ReactNode;
}

/** Rotates a view around a static SVG, so that turning it redraws nothing. */
export function RotatingRing({
  geometry,
  radius,
  position,
  stepDegrees,
  children,
}: RotatingRingProps): ReactElement {
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-position.get() * stepDegrees}deg` }],
  }));
  const diameter = 2 * radius;
  const frame = {
    position: 'absolute',
    left: geometry.centerX - radius,
    top: geometry.outerRadius - radius,
    width: diameter,
    height: diameter,
  } as const;
  return (
    <Animated.View style={[frame, rotation]}>
      <Svg width={diameter} height={diameter}>
        <G transform={`translate(${radius} ${radius})`}>{children}</G>
      </Svg>
    </Animated.View>
  );
}

interface ArcLabelProps {
  /** Unique among the labels on screen. */
  id: string;
  text: string;
  baselineRadius: number;
  degrees: number;
  color: string;
  fontFamily: string;
  fontSize: number;
}

export function ArcLabel({
  id,
  text,
  baselineRadius,
  degrees,
  color,
  fontFamily,
  fontSize,
}: ArcLabelProps): ReactElement {
  return (
    <>
      <Defs>
        <Path
          id={id}
          d={drawArc(baselineRadius, degrees - LABEL_ARC_DEGREES, degrees + LABEL_ARC_DEGREES)}
        />
      </Defs>
      <Text fill={color} fontFamily={fontFamily} fontSize={fontSize} textAnchor="middle">
        <TextPath href={`#${id}`} startOffset="50%">
          {text}
        </TextPath>
      </Text>
    </>
  );
}
