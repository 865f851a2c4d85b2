import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { BUTTON_HEIGHT, FLOATING_SHADOW, GUTTER, RADIUS } from '../../theme/metrics';
import { SETTLE_DURATION_MS } from '../../theme/motion';
import { defineStyles } from '../../theme/usePalette';

// Clears the capsule button that a screen may have at its bottom.
const BOTTOM_OFFSET = BUTTON_HEIGHT + 26;

interface ToastProps {
  text: string;
  accessory: ReactNode;
  /** Without this, touches reach the screen beneath. */
  isInteractive?: boolean;
}

export function Toast({ text, accessory, isInteractive = false }: ToastProps): ReactElement {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <View style={[styles.anchor, { bottom, pointerEvents: isInteractive ? 'auto' : 'none' }]}>
      <Animated.View entering={FadeIn.duration(SETTLE_DURATION_MS)} style={styles.toast}>
        <AppText color="onFill" style={styles.text}>
          {text}
        </AppText>
        {accessory}
      </Animated.View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  anchor: { position: 'absolute', left: GUTTER, right: GUTTER },
  toast: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 18,
    borderRadius: RADIUS.card,
    backgroundColor: palette.toast,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1, paddingVertical: 12 },
}));
