import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SECTION_GAP } from '../../theme/metrics';

/** Returns the content padding of a scroll view whose inset adjustment is "automatic". */
export function useScreenContentStyle(bottomClearance = 0): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  // iOS adds the safe area to the scroll view's insets itself.
  const bottomInset = Platform.OS === 'ios' ? 0 : bottom;
  return {
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: bottomInset + SECTION_GAP + bottomClearance,
  };
}

interface ScrollScreenProps {
  children: ReactNode;
  /** Spans the full width above the content. */
  hero?: ReactNode;
  gap?: number;
  /** Extra space after the content, for a floating button. */
  bottomClearance?: number;
}

/** The scrolling body of a screen under a native header. */
export function ScrollScreen({
  children,
  hero,
  gap = SECTION_GAP,
  bottomClearance,
}: ScrollScreenProps): ReactElement {
  const contentStyle = useScreenContentStyle(bottomClearance);
  return (
    <ScrollView contentInsetAdjustmentBehavior="automatic">
      {hero}
      <View style={[contentStyle, { gap }]}>{children}</View>
    </ScrollView>
  );
}
