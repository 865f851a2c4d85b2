import type { ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';

import { useTranslation } from '../../../i18n/useTranslation';
import { FONT_FAMILIES, MONO_FAMILIES } from '../../../theme/typography';
import { usePalette } from '../../../theme/usePalette';
import { drawRadialLine } from '../polar';
import { ArcLabel } from './RotatingRing';
import type { WheelGeometry } from './wheelGeometry';
import { buildTickPaths } from '../stepping/scaleTicks';
import type { ValueScale } from '../stepping/useValueScale';

const TICK_INSET = 6;
const DOT_INTERVAL_DEGREES = 3.3;

/** Returns the dots that continue the graduation around the part of the ring without values. */
function drawIdleDots(
  { steps, isMeasurement }: ValueScale,
  stepDegrees: number,
  radius: number,
): string {
  const marginDegrees = isMeasurement ? DOT_INTERVAL_DEGREES : stepDegrees / 2;
  const startDegrees = (steps.length - 1) * stepDegrees + marginDegrees;
  const spanDegrees = 360 - marginDegrees - startDegrees;
  const intervalCount = Math.round(spanDegrees / DOT_INTERVAL_DEGREES);
  return Array.from({ length: intervalCount + 1 }, (_, index) =>
    drawRadialLine(radius - 1, radius, startDegrees + (index * spanDegrees) / intervalCount),
  ).join('');
}

interface ValueRingFaceProps {
  geometry: WheelGeometry;
  scale: ValueScale;
  stepDegrees: number;
}

export function ValueRingFace({ geometry, scale, stepDegrees }: ValueRingFaceProps): ReactElement {
  const palette = usePalette();
  const { language } = useTranslation();
  const tickRadius = geometry.valueRadius - TICK_INSET;
  const baselineRadius = geometry.hubRadius + (geometry.valueRadius - geometry.hubRadius - 34) / 2;
  const tickPaths = buildTickPaths(scale, palette, (position, length) =>
    drawRadialLine(tickRadius - length, tickRadius, position * stepDegrees),
  );

  return (
    <>
      <Path
        d={drawIdleDots(scale, stepDegrees, tickRadius)}
        stroke={palette.dialTick}
        strokeOpacity={0.75}
        strokeWidth={1.3}
        strokeLinecap="round"
      />
      {tickPaths.map((path, index) => (
        <Path key={index} {...path} strokeLinecap="round" />
      ))}
      {scale.steps.map(({ label }, index) => {
        if (label === null) return null;
        return scale.isMeasurement ? (
          <Text
            key={index}
            y={-baselineRadius}
            transform={`rotate(${index * stepDegrees})`}
            textAnchor="middle"
            fill={palette.textSecondary}
            fontFamily={MONO_FAMILIES.medium}
            fontSize={13}
          >
            {label}
          </Text>
        ) : (
          <ArcLabel
            key={index}
            id={`${scale.key}-${index}`}
            text={label}
            baselineRadius={baselineRadius}
            degrees={index * stepDegrees}
            color={palette.textSecondary}
            fontFamily={FONT_FAMILIES[language].medium}
            fontSize={14}
          />
        );
      })}
    </>
  );
}
