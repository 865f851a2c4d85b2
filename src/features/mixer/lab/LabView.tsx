import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { clampToRange } from '../../../domain/numbers';
import { useCurrentMix } from '../../../store/composition/derivedHooks';
import { GUTTER, MIN_TARGET_SIZE } from '../../../theme/metrics';
import { BlendHeader } from '../components/BlendHeader';
import { BlendNotices, EmptyBlend, useBlendNotices } from '../components/BlendNotices';
import { STRIP_HEIGHT, type BlendViewProps } from '../mixerLayout';
import { Bottle } from './Bottle';
import { BottleLegend } from './BottleLegend';
import { ParameterChips } from './ParameterChips';
import { Ruler } from './Ruler';
import { SpokeDiagram } from './SpokeDiagram';

const BOTTOM_PADDING = 12;

function LabCharts({ width, height, onWeigh }: BlendViewProps): ReactElement {
  const mix = useCurrentMix();
  const notices = useBlendNotices(mix);
  if (mix.items.length === 0) return <EmptyBlend />;

  const chartsHeight = height - MIN_TARGET_SIZE - BOTTOM_PADDING - notices.height;
  const bottleHeight = Math.round(clampToRange(chartsHeight * 0.39, { min: 126, max: 210 }));
  return (
    <>
      <BlendHeader onWeigh={onWeigh} />
      <SpokeDiagram
        mix={mix}
        width={width - 2 * GUTTER}
        height={Math.max(168, chartsHeight - bottleHeight)}
      />
      <View style={styles.bottleRow}>
        <Bottle mix={mix} height={bottleHeight} />
        <BottleLegend items={mix.items} height={bottleHeight} />
      </View>
      <BlendNotices notices={notices} />
    </>
  );
}

export function LabView({ width, height, onWeigh }: BlendViewProps): ReactElement {
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <LabCharts width={width} height={height - STRIP_HEIGHT} onWeigh={onWeigh} />
      </ScrollView>
      <ParameterChips width={width} />
      <Ruler width={width} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: BOTTOM_PADDING },
  bottleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 28,
    paddingLeft: 18,
    paddingRight: 6,
  },
});
