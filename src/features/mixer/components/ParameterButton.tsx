import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import type { ConditionKey } from '../../../domain/conditions';
import { isMeasurementKey } from '../../../domain/parameters';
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
  width: DimensionValue;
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
  const maxFontScale = isChip ? CHROME_MAX_FONT_SCALE : undefined;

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
      <AppText
        variant={isMeasurementKey(key) ? 'figureBody' : 'bodyStrong'}
        color={isSelected ? selectedColor : 'text'}
        maxFontSizeMultiplier={maxFontScale}
      >
        {valueText}
      </AppText>
      <AppText
        variant="label"
        color={isSelected ? selectedColor : 'textSecondary'}
        maxFontSizeMultiplier={maxFontScale}
      >
        {t(`conditions.shortNames.${key}`)}
      </AppText>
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
