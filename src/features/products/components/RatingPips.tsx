import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import type { ProductId } from '../../../domain/catalog';
import { usePalette } from '../../../theme/usePalette';

const SCORES = [1, 2, 3, 4, 5];

export function RatingPips({
  productId,
  score,
}: {
  productId: ProductId;
  score: number;
}): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.pips}>
      {SCORES.map((pipScore) => (
        <View
          key={pipScore}
          style={[
            styles.pip,
            { backgroundColor: pipScore <= score ? palette.product[productId] : palette.hairline },
          ]}
        />
      ))}
    </View>
  );
}

export function RatingFigure({ score }: { score: number }): ReactElement {
  return (
    <AppText variant="figure">
      {score}
      <AppText variant="figureSmall" color="textSecondary">{`/${SCORES.length}`}</AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  pips: { flexDirection: 'row', gap: 3 },
  pip: { flex: 1, height: 6, borderRadius: 3 },
});
