import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MixItem } from '../../domain/mix';
import { usePalette } from '../../theme/usePalette';

/** One bar divided among `items`. It is decorative: the text beside it names the shares. */
export function MixBar({ items }: { items: readonly MixItem[] }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.bar}>
      {items.map(({ productId, percent }) => (
        <View
          key={productId}
          style={{ flex: percent, backgroundColor: palette.product[productId] }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, flexDirection: 'row', gap: 2, borderRadius: 4, overflow: 'hidden' },
});
