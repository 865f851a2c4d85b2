import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../theme/usePalette';

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  const backgroundColor = usePalette().hairline;
  return <View style={{ height: StyleSheet.hairlineWidth, marginLeft: inset, backgroundColor }} />;
}
