import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BlendCard } from './components/BlendCard';
import { ConditionSummary } from './components/ConditionSummary';
import { getBlendRowsHeight, getWheelHeight, type BlendViewProps } from './mixerLayout';
import { Wheel } from './wheel/Wheel';
import { GUTTER } from '../../theme/metrics';

export function MixerView({ width, height, onWeigh }: BlendViewProps): ReactElement {
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <BlendCard rowsHeight={getBlendRowsHeight(height)} onWeigh={onWeigh} />
        <ConditionSummary />
      </ScrollView>
      <Wheel width={width} height={getWheelHeight(height)} />
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: GUTTER } });
