import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ConditionKey } from '../../domain/conditions';
import { isMeasurementKey, PARAMETER_KEYS, type ConditionValue } from '../../domain/parameters';
import { formatCondition } from '../../i18n/formatCondition';
import { useTranslation } from '../../i18n/useTranslation';
import { useUnits } from '../../store/composition/derivedHooks';
import type { ColorRole } from '../../theme/colors';
import { AppText } from '../ui/AppText';

const MAX_FONT_SCALE_FOR_FOUR_COLUMNS = 1.1;

interface ConditionTextProps {
  conditionKey: ConditionKey;
  value: ConditionValue;
  color?: ColorRole;
  maxFontScale?: number;
}

/** One input's value over its name. */
export function ConditionText({
  conditionKey: key,
  value,
  color,
  maxFontScale,
}: ConditionTextProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <>
      <AppText
        variant={isMeasurementKey(key) ? 'figureBody' : 'bodyStrong'}
        color={color}
        maxFontSizeMultiplier={maxFontScale}
      >
        {formatCondition(key, value, units, t)}
      </AppText>
      <AppText
        variant="label"
        color={color ?? 'textSecondary'}
        maxFontSizeMultiplier={maxFontScale}
      >
        {t(`conditions.shortNames.${key}`)}
      </AppText>
    </>
  );
}

/** Lays out a cell for each of the eight inputs, in fewer columns when text is large. */
export function ConditionGrid({
  renderCell,
}: {
  renderCell: (key: ConditionKey) => ReactElement;
}): ReactElement {
  const width = useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_FOUR_COLUMNS ? '50%' : '25%';
  return (
    <View style={styles.grid}>
      {PARAMETER_KEYS.map((key) => (
        <View key={key} style={{ width }}>
          {renderCell(key)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
