import { useState, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { PRESS_DURATION_MS, useTransformTransition } from '../../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable control: a button that shrinks while it is pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const transition = useTransformTransition(PRESS_DURATION_MS);
  return (
    <AnimatedPressable
      accessibilityRole="button"
      {...pressableProps}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, transition, { transform: [{ scale: isPressed ? 0.97 : 1 }] }]}
    />
  );
}
