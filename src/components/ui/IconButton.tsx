import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import type { ColorRole } from '../../theme/colors';
import { DISABLED_OPACITY, ICON_TARGET_STYLE } from '../../theme/metrics';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  color?: ColorRole;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = 23,
  color,
  disabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[ICON_TARGET_STYLE, disabled && { opacity: DISABLED_OPACITY }]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
