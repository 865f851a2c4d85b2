import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import type { ColorRole } from '../../theme/colors';
import {
  BUTTON_HEIGHT,
  CHROME_MAX_FONT_SCALE,
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
  RADIUS,
} from '../../theme/metrics';
import { defineStyles } from '../../theme/usePalette';

const LABEL_COLORS = {
  primary: 'onPrimary',
  destructive: 'onFill',
  text: 'accentText',
} satisfies Record<string, ColorRole>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** "primary" and "destructive" are capsules; a screen has at most one. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.base,
        variant !== 'text' && styles.capsule,
        variant !== 'text' && styles[variant],
        disabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant="bodyStrong"
        color={color}
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  base: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  capsule: { minHeight: BUTTON_HEIGHT, paddingHorizontal: 20, borderRadius: RADIUS.capsule },
  primary: { backgroundColor: palette.primary },
  destructive: { backgroundColor: palette.danger },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1, textAlign: 'center' },
}));
