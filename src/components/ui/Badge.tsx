import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { TextVariant } from '../../theme/typography';
import { defineStyles } from '../../theme/usePalette';

export function Badge({
  text,
  variant = 'label',
}: {
  text: string;
  variant?: TextVariant;
}): ReactElement {
  return (
    <View style={useStyles().badge}>
      <AppText variant={variant} color="accentText">
        {text}
      </AppText>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  badge: {
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: palette.accentText,
  },
}));
