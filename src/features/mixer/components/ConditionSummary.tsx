import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PARAMETER_KEYS } from '../../../domain/parameters';
import { SUMMARY_PADDING } from '../mixerLayout';
import { ParameterButton } from './ParameterButton';

const MAX_FONT_SCALE_FOR_FOUR_COLUMNS = 1.1;

export function ConditionSummary(): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellWidth = fontScale > MAX_FONT_SCALE_FOR_FOUR_COLUMNS ? '50%' : '25%';
  return (
    <View style={styles.grid}>
      {PARAMETER_KEYS.map((key) => (
        <ParameterButton key={key} parameterKey={key} variant="cell" width={cellWidth} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SUMMARY_PADDING },
});
