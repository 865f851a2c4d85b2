import { useCallback } from 'react';

import { getNearestIndex } from './stepPhysics';
import { getStepPosition, getStepValues, PARAMETER_KEYS } from '../../../domain/parameters';
import { playStepHaptic } from '../../../services/haptics';
import { useUnits } from '../../../store/composition/derivedHooks';
import { useMixerStore } from '../../../store/composition/storeHooks';
import type { MixerState } from '../../../store/mixerStore';

/** What a ring or ruler edits. It holds no position, so a step does not change it. */
export interface StepControl {
  stepCount: number;
  /** Keeps its identity until the steps mean something else. */
  getPosition: (state: MixerState) => number;
  setStep: (index: number) => void;
  /** Called once when an edit ends. */
  finishEdit: () => void;
}

/** Sets the step nearest to `position` as one complete edit, for a tap or a screen reader. */
export function selectStep(
  { stepCount, setStep, finishEdit }: StepControl,
  position: number,
): void {
  playStepHaptic();
  setStep(getNearestIndex(position, stepCount));
  finishEdit();
}

function getParameterPosition({ selectedKey }: MixerState): number {
  return PARAMETER_KEYS.indexOf(selectedKey);
}

/** Edits which of the eight parameters is selected. */
export function useParameterControl(): StepControl {
  const selectParameter = useMixerStore((state) => state.selectParameter);
  const saveMixer = useMixerStore((state) => state.saveMixer);
  return {
    stepCount: PARAMETER_KEYS.length,
    getPosition: getParameterPosition,
    setStep: (index) => selectParameter(PARAMETER_KEYS[index] ?? 'style'),
    finishEdit: saveMixer,
  };
}

/** Edits the value of the selected parameter. */
export function useValueControl(): StepControl {
  const units = useUnits();
  const key = useMixerStore((state) => state.selectedKey);
  const setCondition = useMixerStore((state) => state.setCondition);
  const saveMixer = useMixerStore((state) => state.saveMixer);
  const getPosition = useCallback(
    ({ conditions }: MixerState) => getStepPosition(key, conditions[key], units),
    [key, units],
  );
  const values = getStepValues(key, units);
  return {
    stepCount: values.length,
    getPosition,
    setStep(index) {
      const value = values[index];
      if (value !== undefined) setCondition(key, value);
    },
    finishEdit: saveMixer,
  };
}
