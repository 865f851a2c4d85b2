import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import type { ColorRole } from '../../theme/colors';
import { FONT_FAMILIES, TEXT_STYLES, type TextVariant } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

/** The Japanese family's degree sign is full-width, so it is set in the Latin family. */
function narrowDegreeSigns(children: ReactNode): ReactNode {
  if (typeof children !== 'string' || !children.includes('°')) return children;
  return children.split('°').map((part, index) => (
    <Fragment key={index}>
      {index > 0 && <Text style={{ fontFamily: FONT_FAMILIES.en.regular }}>°</Text>}
      {part}
    </Fragment>
  ));
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const { language } = useTranslation();
  const textStyle = TEXT_STYLES[language][variant];
  const isJapaneseFamily = Object.values(FONT_FAMILIES.ja).includes(textStyle.fontFamily);
  return (
    <Text {...textProps} style={[textStyle, { color: palette[color] }, style]}>
      {isJapaneseFamily ? narrowDegreeSigns(children) : children}
    </Text>
  );
}
