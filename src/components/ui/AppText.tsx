import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import type { ColorRole } from '../../theme/colors';
import { TEXT_STYLES, type TextVariant } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const { language } = useTranslation();
  return (
    <Text
      {...textProps}
      style={[TEXT_STYLES[language][variant], { color: palette[color] }, style]}
    />
  );
}
