import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_SHADOW, RADIUS } from '../../theme/metrics';
import { defineStyles } from '../../theme/usePalette';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

const useStyles = defineStyles((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
    boxShadow: CARD_SHADOW,
    overflow: 'hidden',
  },
}));
