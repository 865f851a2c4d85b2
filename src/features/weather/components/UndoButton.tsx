import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import { useTranslation } from '../../../i18n/useTranslation';
import { CHROME_MAX_FONT_SCALE, MIN_TARGET_SIZE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/usePalette';
import { UNDO_DURATION_MS, useUndoCountdown } from '../useUndoCountdown';

const RING_SIZE = 26;
const RING_RADIUS = 11;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

interface UndoButtonProps {
  expiresAt: number;
  color: 'accentText' | 'toastAccent';
  onPress: () => void;
}

export function UndoButton({ expiresAt, color, onPress }: UndoButtonProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const remainingMs = useUndoCountdown(expiresAt);
  const seconds = Math.ceil(remainingMs / 1000);
  return (
    <Touchable
      aria-label={t('weather.undoCountdown', { seconds })}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.countdown}>
        <View style={styles.ring}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle
              cx={RING_SIZE / 2}
              cy={RING_SIZE / 2}
              r={RING_RADIUS}
              fill="none"
              stroke={palette[color]}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * remainingMs) / UNDO_DURATION_MS, CIRCUMFERENCE]}
            />
          </Svg>
        </View>
        <AppText variant="figureSmall" color={color} allowFontScaling={false}>
          {seconds}
        </AppText>
      </View>
      <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
        {t('weather.undo')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  countdown: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
