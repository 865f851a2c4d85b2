import type { ReactElement } from 'react';

import { ConditionText } from '../../../components/shared/ConditionText';
import { Touchable } from '../../../components/ui/Touchable';
import type { ConditionKey } from '../../../domain/conditions';
import { formatCondition } from '../../../i18n/formatCondition';
import { useTranslation } from '../../../i18n/useTranslation';
import { useUnits } from '../../../store/composition/derivedHooks';
import { useMixerStore } from '../../../store/composition/storeHooks';
import { CHROME_MAX_FONT_SCALE, MIN_TARGET_SIZE, RADIUS } from '../../../theme/metrics';
import { defineStyles } from '../../../theme/usePalette';

interface ParameterButtonProps {
  parameterKey: ConditionKey;
  /** A "cell" belongs to the Mixer's summary, a "chip" to the Lab's strip. */
  variant: 'cell' | 'chip';
  width?: number;
}

/** Shows one input and selects it for editing. */
export function ParameterButton({
  parameterKey: key,
  variant,
  width,
}: ParameterButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const units = useUnits();
  const value = useMixerStore((state) => state.conditions[key]);
  const isSelected = useMixerStore((state) => state.selectedKey === key);
  const selectParameter = useMixerStore((state) => state.selectParameter);
  const valueText = formatCondition(key, value, units, t);
  const isChip = variant === 'chip';
  const selectedColor = isChip ? 'onFill' : 'accentText';

  return (
    <Touchable
      aria-label={`${t(`conditions.names.${key}`)}: ${valueText}`}
      aria-selected={isSelected}
      onPress={() => selectParameter(key)}
      style={[
        styles.button,
        { width },
        isChip && styles.chip,
        isSelected && (isChip ? styles.selectedChip : styles.selectedCell),
      ]}
    >
      <ConditionText
        conditionKey={key}
        value={value}
        color={isSelected ? selectedColor : undefined}
        maxFontScale={isChip ? CHROME_MAX_FONT_SCALE : undefined}
      />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  chip: { backgroundColor: palette.surface },
  selectedChip: { backgroundColor: palette.accent },
  selectedCell: { backgroundColor: palette.accentSoft },
}));
