import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { useCurrentMix } from '../../../store/composition/derivedHooks';
import { GUTTER } from '../../../theme/metrics';
import { getBlendDensity } from '../mixerLayout';
import { BlendHeader } from './BlendHeader';
import { BlendNotices, EmptyBlend, useBlendNotices } from './BlendNotices';
import { BlendRow } from './BlendRow';

interface BlendCardProps {
  rowsHeight: number;
  onWeigh: () => void;
}

export function BlendCard({ rowsHeight, onWeigh }: BlendCardProps): ReactElement {
  const mix = useCurrentMix();
  const notices = useBlendNotices(mix);
  const { fontScale } = useWindowDimensions();
  const density = getBlendDensity(rowsHeight - notices.height, mix.items.length, fontScale);

  return (
    <Card style={styles.card}>
      {mix.items.length === 0 ? (
        <EmptyBlend />
      ) : (
        <>
          <BlendHeader onWeigh={onWeigh} />
          <View style={[styles.rows, density === 'twoColumn' && styles.twoColumnRows]}>
            {mix.items.map(({ productId, percent }) => (
              <BlendRow key={productId} productId={productId} percent={percent} density={density} />
            ))}
          </View>
        </>
      )}
      <BlendNotices notices={notices} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: 6 },
  rows: { flexGrow: 1 },
  twoColumnRows: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignContent: 'space-around',
  },
});
