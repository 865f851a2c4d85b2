import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path, Text } from 'react-native-svg';

import { useTranslation } from '../../../i18n/useTranslation';
import { SETTLE_DURATION_MS } from '../../../theme/motion';
import { FONT_FAMILIES, MONO_FAMILIES } from '../../../theme/typography';
import { defineStyles, usePalette } from '../../../theme/usePalette';
import { RULER_HEIGHT } from '../mixerLayout';
import { AdjustableValue } from '../stepping/AdjustableRegion';
import { buildTickPaths } from '../stepping/scaleTicks';
import { useValueControl } from '../stepping/stepControls';
import { useStepGesture } from '../stepping/useStepGesture';
import { useStepMotion } from '../stepping/useStepMotion';
import { snapToLabel, useValueScale, type ValueScale } from '../stepping/useValueScale';

const MEASUREMENT_STEP_WIDTH = 9;
const CHOICE_STEP_WIDTH = 72;
const END_PADDING = 45;
const MAX_OVERSHOOT_WIDTH = 36;
const LABEL_HALF_WIDTH = 20;
const TICK_TOP = 11;
const MARKER_WIDTH = 4;

interface RulerFaceProps {
  scale: ValueScale;
  stepWidth: number;
  markerX: number;
  position: SharedValue<number>;
}

function RulerFace({ scale, stepWidth, markerX, position }: RulerFaceProps): ReactElement {
  const palette = usePalette();
  const { language } = useTranslation();
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: markerX - END_PADDING - position.get() * stepWidth }],
  }));
  const width = (scale.steps.length - 1) * stepWidth + 2 * END_PADDING;
  const tickPaths = buildTickPaths(
    scale,
    palette,
    (tickPosition, length) => `M${END_PADDING + tickPosition * stepWidth} ${TICK_TOP}v${length}`,
  );

  return (
    <Animated.View style={[{ width }, translation]}>
      <Svg width={width} height={RULER_HEIGHT}>
        {tickPaths.map((path, index) => (
          <Path key={index} {...path} strokeLinecap="round" />
        ))}
        {scale.steps.map(
          ({ label }, index) =>
            label !== null && (
              <Text
                key={index}
                x={END_PADDING + index * stepWidth}
                y={RULER_HEIGHT - 8}
                textAnchor="middle"
                fill={palette.textSecondary}
                fontFamily={
                  scale.isMeasurement ? MONO_FAMILIES.medium : FONT_FAMILIES[language].medium
                }
                fontSize={13}
              >
                {label}
              </Text>
            ),
        )}
      </Svg>
    </Animated.View>
  );
}

/** The inner ring of the wheel, unrolled. */
export function Ruler({ width }: { width: number }): ReactElement {
  const styles = useStyles();
  const scale = useValueScale();
  const markerX = width / 2;
  const stepWidth = scale.isMeasurement ? MEASUREMENT_STEP_WIDTH : CHOICE_STEP_WIDTH;
  const motion = useStepMotion(useValueControl(), MAX_OVERSHOOT_WIDTH / stepWidth);
  const gesture = useStepGesture(
    [
      {
        motion,
        containsPoint: (x) => {
          'worklet';
          return x >= 0 && x <= width;
        },
        getStepOffset: (x) => {
          'worklet';
          return (x - markerX) / stepWidth;
        },
        getTapTarget: (position) => snapToLabel(scale, position, LABEL_HALF_WIDTH / stepWidth),
      },
    ],
    'ruler',
  );

  return (
    <GestureDetector gesture={gesture}>
      <View testID="ruler" collapsable={false} style={styles.ruler}>
        <Animated.View key={scale.key} aria-hidden entering={FadeIn.duration(SETTLE_DURATION_MS)}>
          <RulerFace
            scale={scale}
            stepWidth={stepWidth}
            markerX={markerX}
            position={motion.position}
          />
        </Animated.View>
        <View style={[styles.marker, { left: markerX - MARKER_WIDTH / 2 }]} />
        <AdjustableValue style={StyleSheet.absoluteFill} />
      </View>
    </GestureDetector>
  );
}

const useStyles = defineStyles((palette) => ({
  ruler: { height: RULER_HEIGHT, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    top: TICK_TOP - 5,
    width: MARKER_WIDTH,
    height: 27,
    borderRadius: MARKER_WIDTH / 2,
    backgroundColor: palette.accentText,
  },
}));
