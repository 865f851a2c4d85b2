import { useState, type ReactElement } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { IconButton } from '../../../components/ui/IconButton';
import { Notice } from '../../../components/ui/Notice';
import {
  BATCH_RANGE,
  parseBatchGrams,
  stepBatchGrams,
  type BatchInputError,
} from '../../../domain/batch';
import { formatNumber } from '../../../domain/numbers';
import { useTranslation } from '../../../i18n/useTranslation';
import { CHROME_MAX_FONT_SCALE, RADIUS } from '../../../theme/metrics';
import { TEXT_STYLES } from '../../../theme/typography';
import { defineStyles } from '../../../theme/usePalette';

const INPUT_WIDTH = 140;

interface BatchWeightFieldProps {
  grams: number;
  onChange: (grams: number) => void;
}

export function BatchWeightField({ grams, onChange }: BatchWeightFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const fontScale = Math.min(useWindowDimensions().fontScale, CHROME_MAX_FONT_SCALE);
  const [error, setError] = useState<BatchInputError | null>(null);
  // The input is uncontrolled so that Japanese keyboards can compose. A step remounts it.
  const [input, setInput] = useState({ key: 0, initialGrams: grams });

  function applyText(text: string): void {
    const result = parseBatchGrams(text);
    setError(result.ok ? null : result.error);
    if (result.ok) onChange(result.grams);
  }

  function applyStep(direction: 1 | -1): void {
    const steppedGrams = stepBatchGrams(grams, direction);
    setError(null);
    setInput({ key: input.key + 1, initialGrams: steppedGrams });
    onChange(steppedGrams);
  }

  return (
    <View style={styles.container}>
      <View style={styles.stepper}>
        <IconButton
          icon="remove-circle-outline"
          size={34}
          color="accentText"
          label={t('batch.decrease')}
          disabled={grams <= BATCH_RANGE.min}
          onPress={() => applyStep(-1)}
        />
        <View style={[styles.field, error && styles.invalidField]}>
          <TextInput
            key={input.key}
            aria-label={t('batch.weight')}
            defaultValue={formatNumber(input.initialGrams)}
            onChangeText={applyText}
            inputMode="decimal"
            selectTextOnFocus
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
          />
          <AppText
            variant="figure"
            color="textSecondary"
            allowFontScaling={false}
            style={styles.unit}
          >
            g
          </AppText>
        </View>
        <IconButton
          icon="add-circle-outline"
          size={34}
          color="accentText"
          label={t('batch.increase')}
          disabled={grams >= BATCH_RANGE.max}
          onPress={() => applyStep(1)}
        />
      </View>
      {error && (
        <Notice tone="error" text={t(`batch.errors.${error}`, { grams: formatNumber(grams) })} />
      )}
    </View>
  );
}

const { fontFamily, fontSize } = TEXT_STYLES.en.figureDisplay;

const useStyles = defineStyles((palette) => ({
  container: { gap: 10, paddingTop: 4 },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  field: {
    paddingHorizontal: 20,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: palette.background,
    backgroundColor: palette.background,
  },
  invalidField: { borderColor: palette.dangerText },
  input: {
    fontFamily,
    fontSize,
    minHeight: 60,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    textAlign: 'center',
    color: palette.text,
  },
  unit: { position: 'absolute', right: 12, bottom: 11, pointerEvents: 'none' },
}));
