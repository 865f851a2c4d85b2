import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BlendCard } from './components/BlendCard';
import { ParameterButton } from './components/ParameterButton';
import {
  getBlendRowsHeight,
  getWheelHeight,
  SUMMARY_PADDING,
  type BlendViewProps,
} from './mixerLayout';
import { Wheel } from './wheel/Wheel';
import { ConditionGrid } from '../../components/shared/ConditionText';
import { GUTTER } from '../../theme/metrics';

export function MixerView({ width, height, onWeigh }: BlendViewProps): ReactElement {
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <BlendCard rowsHeight={getBlendRowsHeight(height)} onWeigh={onWeigh} />
        <ConditionGrid
          renderCell={(key) => <ParameterButton parameterKey={key} variant="cell" />}
        />
      </ScrollView>
      <Wheel width={width} height={getWheelHeight(height)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SUMMARY_PADDING,
    paddingHorizontal: GUTTER,
    paddingBottom: SUMMARY_PADDING,
  },
});
