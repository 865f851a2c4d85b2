import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProductDot } from '../../../components/shared/ProductDot';
import { AppText } from '../../../components/ui/AppText';
import { Divider } from '../../../components/ui/Divider';
import { PRODUCTS } from '../../../domain/catalog';
import type { MixItem } from '../../../domain/mix';
import { CHROME_MAX_FONT_SCALE } from '../../../theme/metrics';

const MAX_ROW_HEIGHT = 44;
const MIN_HEIGHT_FOR_BODY_TEXT = 26;

function LegendRow({ productId, percent, height }: MixItem & { height: number }): ReactElement {
  const isDense = height < MIN_HEIGHT_FOR_BODY_TEXT;
  return (
    <View style={[styles.row, { minHeight: height }]}>
      <ProductDot productId={productId} />
      <AppText
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        variant={isDense ? 'caption' : 'bodyMedium'}
        style={styles.name}
      >
        {PRODUCTS[productId].name}
      </AppText>
      <AppText
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        variant={isDense ? 'figureSmall' : 'figureBody'}
      >{`${percent}%`}</AppText>
    </View>
  );
}

/** Lists the layers from the top down. Screen readers get the same shares from the spokes. */
export function BottleLegend({
  items,
  height,
}: {
  items: MixItem[];
  height: number;
}): ReactElement {
  const rowHeight = Math.min(MAX_ROW_HEIGHT, Math.floor(height / items.length) - 1);
  return (
    <View aria-hidden style={styles.legend}>
      {[...items].reverse().map(({ productId, percent }, index) => (
        <Fragment key={productId}>
          {index > 0 && <Divider />}
          <LegendRow productId={productId} percent={percent} height={rowHeight} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flex: 1, alignSelf: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flex: 1 },
});
