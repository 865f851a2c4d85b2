import { getNearestIndex } from './stepPhysics';
import { getStepPosition, getStepValues, PARAMETER_KEYS } from '../../../domain/parameters';
import { playStepHaptic } from '../../../services/haptics';
import { useUnits } from '../../../store/composition/derivedHooks';
import { useMixerStore } from '../../../store/composition/storeHooks';

/** What a ring or ruler edits. */
export interface StepControl {
  /** Changes when the steps mean something else; the position then jumps instead of turning. */
  scaleId: string;
  stepCount: number;
  storedPosition: number;
  setStep: (index: number) => void;
  /** Called once when an edit ends. */
  finishEdit: () => void;
}

/** Sets the step nearest to `position` as one complete edit, for a tap or a screen reader. */
export function selectStep(
  { stepCount, setStep, finishEdit }: Pick<StepControl, 'stepCount' | 'setStep' | 'finishEdit'>,
  position: number,
): void {
  playStepHaptic();
  setStep(getNearestIndex(position, stepCount));
  finishEdit();
}

/** Edits which of the eight parameters is selected. */
export function useParameterControl(): StepControl {
  const selectedKey = useMixerStore((state) => state.selectedKey);
  const selectParameter = useMixerStore((state) => state.selectParameter);
  const saveMixer = useMixerStore((state) => state.saveMixer);
  return {
    scaleId: 'parameter',
    stepCount: PARAMETER_KEYS.length,
    storedPosition: PARAMETER_KEYS.indexOf(selectedKey),
    setStep: (index) => selectParameter(PARAMETER_KEYS[index] ?? 'style'),
    finishEdit: saveMixer,
  };
}

/** Edits the value of the selected parameter. */
export function useValueControl(): StepControl {
  const units = useUnits();
  const key = useMixerStore((state) => state.selectedKey);
  const storedPosition = useMixerStore((state) =>
    getStepPosition(key, state.conditions[key], units),
  );
  const setCondition = useMixerStore((state) => state.setCondition);
  const saveMixer = useMixerStore((state) => state.saveMixer);
  const values = getStepValues(key, units);
  return {
    scaleId: `${key}-${units.tempUnit}-${units.windUnit}`,
    stepCount: values.length,
    storedPosition,
    setStep(index) {
      const value = values[index];
      if (value !== undefined) setCondition(key, value);
    },
    finishEdit: saveMixer,
  };
}
