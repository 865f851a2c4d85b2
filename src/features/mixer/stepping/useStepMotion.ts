import { useLayoutEffect, useRef } from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { selectStep, type StepControl } from './stepControls';
import { applyEndResistance, getNearestIndex, planCoast } from './stepPhysics';
import { playStepHaptic } from '../../../services/haptics';
import { SETTLE_DURATION_MS } from '../../../theme/motion';

const EASE_OUT = Easing.out(Easing.cubic);

/** The position of a ring or ruler, in steps. Every function but `turnTo` is a worklet. */
export interface StepMotion {
  position: SharedValue<number>;
  /** Stops a coast and returns whether there was one. */
  catchCoast: () => boolean;
  dragTo: (position: number) => void;
  release: (velocity: number) => void;
  turnTo: (position: number) => void;
}

/** Moves a position on the UI thread and calls `control` only when the nearest step changes. */
export function useStepMotion(control: StepControl, maxOvershoot: number): StepMotion {
  const { scaleId, stepCount, storedPosition, setStep, finishEdit } = control;
  const position = useSharedValue(storedPosition);
  const isUserDriven = useSharedValue(false);
  const shown = useRef({ scaleId, position: storedPosition });

  function reportStep(index: number): void {
    shown.current = { scaleId, position: index };
    setStep(index);
  }

  function reportCrossedStep(index: number): void {
    playStepHaptic();
    reportStep(index);
  }

  function reportFinalStep(index: number): void {
    reportStep(index);
    finishEdit();
  }

  useAnimatedReaction(
    () => getNearestIndex(position.get(), stepCount),
    (index, previousIndex) => {
      if (isUserDriven.get() && index !== previousIndex) scheduleOnRN(reportCrossedStep, index);
    },
  );

  // Follows a stored position that this hook did not report, without reporting it back.
  useLayoutEffect(() => {
    const isSameScale = shown.current.scaleId === scaleId;
    if (isSameScale && shown.current.position === storedPosition) return;
    shown.current = { scaleId, position: storedPosition };
    isUserDriven.set(false);
    position.set(
      isSameScale
        ? withTiming(storedPosition, { duration: SETTLE_DURATION_MS, easing: EASE_OUT })
        : storedPosition,
    );
  }, [scaleId, storedPosition, position, isUserDriven]);

  const catchCoast = (): boolean => {
    'worklet';
    if (isUserDriven.get()) cancelAnimation(position);
    return isUserDriven.get();
  };

  const dragTo = (target: number): void => {
    'worklet';
    isUserDriven.set(true);
    position.set(applyEndResistance(target, stepCount, maxOvershoot));
  };

  const release = (velocity: number): void => {
    'worklet';
    if (!isUserDriven.get()) return;
    const { index, durationMs } = planCoast(position.get(), velocity, stepCount);
    position.set(
      withTiming(index, { duration: durationMs, easing: EASE_OUT }, (isFinished) => {
        'worklet';
        if (!isFinished) return;
        isUserDriven.set(false);
        scheduleOnRN(reportFinalStep, index);
      }),
    );
  };

  const turnTo = (target: number): void => selectStep({ stepCount, setStep, finishEdit }, target);

  return { position, catchCoast, dragTo, release, turnTo };
}
