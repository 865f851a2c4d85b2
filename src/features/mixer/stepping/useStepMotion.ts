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
import { useStores } from '../../../store/composition/storeHooks';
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
  const { stepCount, getPosition, setStep, finishEdit } = control;
  const { mixer } = useStores();
  const position = useSharedValue(getPosition(mixer.getState()));
  const isUserDriven = useSharedValue(false);
  const isReporting = useRef(false);

  function reportStep(index: number): void {
    isReporting.current = true;
    setStep(index);
    isReporting.current = false;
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

  // Jumps to a new scale, then follows each change that this hook did not report itself.
  useLayoutEffect(() => {
    isUserDriven.set(false);
    position.set(getPosition(mixer.getState()));
    const unsubscribe = mixer.subscribe((state, previousState) => {
      if (isReporting.current || getPosition(state) === getPosition(previousState)) return;
      isUserDriven.set(false);
      position.set(
        withTiming(getPosition(state), { duration: SETTLE_DURATION_MS, easing: EASE_OUT }),
      );
    });
    return () => {
      unsubscribe();
      // A change of parameter or view cuts a coast short, which ends its edit.
      if (isUserDriven.get()) finishEdit();
    };
  }, [mixer, getPosition, finishEdit, position, isUserDriven]);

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

  const turnTo = (target: number): void => selectStep(control, target);

  return { position, catchCoast, dragTo, release, turnTo };
}
