import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppText } from './AppText';
import { CHROME_MAX_FONT_SCALE } from '../../theme/metrics';

// Only the iOS header has a large title. On Android the screen draws it above its content.
const HAS_NATIVE_LARGE_TITLE = Platform.OS === 'ios';

export function getLargeTitleOptions(title: string): NativeStackNavigationOptions {
  return HAS_NATIVE_LARGE_TITLE
    ? { title, headerLargeTitleEnabled: true, headerLargeTitleShadowVisible: false }
    : { title, headerTitle: '' };
}

/** Goes first in the scroll view of a screen that uses `getLargeTitleOptions`. */
export function LargeTitle({ title }: { title: string }): ReactElement | null {
  if (HAS_NATIVE_LARGE_TITLE) return null;
  return (
    <AppText
      accessibilityRole="header"
      variant="title"
      maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
    >
      {title}
    </AppText>
  );
}
