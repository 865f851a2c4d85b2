import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { usePalette } from '../../../theme/usePalette';
import { drawArc } from '../polar';
import { getBezelMidRadius, type WheelGeometry } from './wheelGeometry';

const WINDOW_HALF_DEGREES = 9.6;

/** The parts of the wheel that do not turn: the bezel with its window, the face and the hub. */
export function WheelBody({ geometry }: { geometry: WheelGeometry }): ReactElement {
  const palette = usePalette();
  const { width, height, centerX, outerRadius, valueRadius, hubRadius } = geometry;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id="bezel-sheen" x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0.12" stopColor={palette.highlight} stopOpacity={0} />
            <Stop offset="0.42" stopColor={palette.highlight} stopOpacity={0.08} />
            <Stop offset="0.85" stopColor={palette.highlight} stopOpacity={0} />
          </LinearGradient>
          <RadialGradient id="face-recess">
            <Stop offset="0.94" stopColor={palette.shadow} stopOpacity={0} />
            <Stop offset="1" stopColor={palette.shadow} stopOpacity={0.14} />
          </RadialGradient>
        </Defs>
        <G transform={`translate(${centerX} ${outerRadius})`}>
          <Circle r={outerRadius} fill={palette.dialBezel} />
          <Circle r={outerRadius} fill="url(#bezel-sheen)" />
          <Path
            d={drawArc(getBezelMidRadius(geometry), -WINDOW_HALF_DEGREES, WINDOW_HALF_DEGREES)}
            fill="none"
            stroke={palette.accent}
            strokeWidth={(outerRadius - valueRadius) * 0.62}
            strokeLinecap="round"
          />
          <Circle r={valueRadius} fill={palette.surface} />
          <Circle r={valueRadius} fill="url(#face-recess)" />
          <Circle r={hubRadius} fill={palette.background} stroke={palette.hairline} />
          <Circle r={hubRadius - 4} fill="none" stroke={palette.hairline} strokeOpacity={0.5} />
        </G>
      </Svg>
    </View>
  );
}
