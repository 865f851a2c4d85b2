import { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';

export const PRESS_DURATION_MS = 100;
export const SETTLE_DURATION_MS = 180;

/** Returns a style that animates changes of `transform` on the UI thread, unless motion is reduced. */
export function useTransformTransition(durationMs: number): CSSTransitionProperties {
  return {
    transitionProperty: 'transform',
    transitionDuration: useReducedMotion() ? 0 : durationMs,
    transitionTimingFunction: 'ease-out',
  };
}
