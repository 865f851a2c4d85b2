import type { ReactElement } from 'react';
import { View, type AccessibilityActionEvent, type StyleProp, type ViewStyle } from 'react-native';

import { selectStep, useParameterControl, useValueControl, type StepControl } from './stepControls';
import { formatCondition } from '../../../i18n/formatCondition';
import { useTranslation } from '../../../i18n/useTranslation';
import { useUnits } from '../../../store/composition/derivedHooks';
import { useMixerStore, useStores } from '../../../store/composition/storeHooks';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RegionProps {
  style: StyleProp<ViewStyle>;
}

interface AdjustableRegionProps extends RegionProps {
  control: StepControl;
  label: string;
  valueText: string;
}

/** The invisible area through which a screen reader operates a ring or the ruler. */
function AdjustableRegion({
  control,
  label,
  valueText,
  style,
}: AdjustableRegionProps): ReactElement {
  const { mixer } = useStores();

  function adjustStep({ nativeEvent }: AccessibilityActionEvent): void {
    const position = control.getPosition(mixer.getState());
    if (nativeEvent.actionName === 'increment') selectStep(control, Math.floor(position) + 1);
    if (nativeEvent.actionName === 'decrement') selectStep(control, Math.ceil(position) - 1);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={adjustStep}
      style={style}
    />
  );
}

export function AdjustableParameter({ style }: RegionProps): ReactElement {
  const { t } = useTranslation();
  const control = useParameterControl();
  const key = useMixerStore((state) => state.selectedKey);
  return (
    <AdjustableRegion
      control={control}
      label={t('mixer.parameterRing')}
      valueText={t(`conditions.names.${key}`)}
      style={style}
    />
  );
}

export function AdjustableValue({ style }: RegionProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const control = useValueControl();
  const key = useMixerStore((state) => state.selectedKey);
  const value = useMixerStore((state) => state.conditions[state.selectedKey]);
  return (
    <AdjustableRegion
      control={control}
      label={t(`conditions.names.${key}`)}
      valueText={formatCondition(key, value, units, t)}
      style={style}
    />
  );
}
