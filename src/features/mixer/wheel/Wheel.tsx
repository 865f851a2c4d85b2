import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ParameterRingFace } from './ParameterRingFace';
import { RotatingRing } from './RotatingRing';
import { ValueRingFace } from './ValueRingFace';
import { WheelBody } from './WheelBody';
import {
  getTouchAngle,
  getTouchRadius,
  getValueStepDegrees,
  getWheelGeometry,
  PARAMETER_STEP_DEGREES,
} from './wheelGeometry';
import { WheelReadout } from './WheelReadout';
import { SETTLE_DURATION_MS } from '../../../theme/motion';
import { defineStyles } from '../../../theme/usePalette';
import { AdjustableParameter, AdjustableValue } from '../stepping/AdjustableRegion';
import { useParameterControl, useValueControl } from '../stepping/stepControls';
import { useStepGesture } from '../stepping/useStepGesture';
import { useStepMotion } from '../stepping/useStepMotion';
import { snapToLabel, useValueScale } from '../stepping/useValueScale';

const MAX_OVERSHOOT_DEGREES = 12;
const LABEL_HALF_DEGREES = 7;
const MARKER_WIDTH = 4;

/** The outer ring selects a parameter and the inner ring sets its value. */
export function Wheel({ width, height }: { width: number; height: number }): ReactElement {
  const styles = useStyles();
  const geometry = getWheelGeometry(width, height);
  const { centerX, outerRadius, valueRadius, hubRadius } = geometry;
  const scale = useValueScale();
  const valueStepDegrees = getValueStepDegrees(scale.steps.length, scale.isMeasurement);
  const parameterMotion = useStepMotion(
    useParameterControl(),
    MAX_OVERSHOOT_DEGREES / PARAMETER_STEP_DEGREES,
  );
  const valueMotion = useStepMotion(useValueControl(), MAX_OVERSHOOT_DEGREES / valueStepDegrees);

  const gesture = useStepGesture(
    [
      {
        motion: valueMotion,
        containsPoint: (x, y) => {
          'worklet';
          return getTouchRadius(geometry, x, y) <= valueRadius;
        },
        getStepOffset: (x, y) => {
          'worklet';
          return getTouchAngle(geometry, x, y) / valueStepDegrees;
        },
        getTapTarget: (position, x, y) =>
          getTouchRadius(geometry, x, y) < hubRadius
            ? null
            : snapToLabel(scale, position, LABEL_HALF_DEGREES / valueStepDegrees),
      },
      {
        motion: parameterMotion,
        containsPoint: (x, y) => {
          'worklet';
          return getTouchRadius(geometry, x, y) <= outerRadius;
        },
        getStepOffset: (x, y) => {
          'worklet';
          return getTouchAngle(geometry, x, y) / PARAMETER_STEP_DEGREES;
        },
        getTapTarget: (position) => position,
      },
    ],
    'wheel',
  );

  const bezelWidth = outerRadius - valueRadius;
  return (
    <GestureDetector gesture={gesture}>
      <View testID="wheel" collapsable={false} style={[styles.dome, { width, height }]}>
        <View aria-hidden style={styles.artwork}>
          <WheelBody geometry={geometry} />
          <RotatingRing
            geometry={geometry}
            radius={outerRadius}
            position={parameterMotion.position}
            stepDegrees={PARAMETER_STEP_DEGREES}
          >
            <ParameterRingFace geometry={geometry} />
          </RotatingRing>
          <Animated.View
            key={scale.key}
            entering={FadeIn.duration(SETTLE_DURATION_MS)}
            style={StyleSheet.absoluteFill}
          >
            <RotatingRing
              geometry={geometry}
              radius={valueRadius}
              position={valueMotion.position}
              stepDegrees={valueStepDegrees}
            >
              <ValueRingFace geometry={geometry} scale={scale} stepDegrees={valueStepDegrees} />
            </RotatingRing>
          </Animated.View>
          <View style={[styles.marker, { top: bezelWidth, left: centerX - MARKER_WIDTH / 2 }]} />
        </View>
        <AdjustableParameter style={{ height: bezelWidth }} />
        <AdjustableValue style={{ height: valueRadius - hubRadius }} />
        <WheelReadout geometry={geometry} scale={scale} />
      </View>
    </GestureDetector>
  );
}

const useStyles = defineStyles((palette) => ({
  dome: { overflow: 'hidden' },
  artwork: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  marker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: 27,
    borderBottomLeftRadius: MARKER_WIDTH / 2,
    borderBottomRightRadius: MARKER_WIDTH / 2,
    backgroundColor: palette.accentText,
  },
}));
