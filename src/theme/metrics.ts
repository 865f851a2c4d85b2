export const GUTTER = 16;
export const SECTION_GAP = 20;
export const CARD_GAP = 10;
export const MIN_TARGET_SIZE = 44;
export const ICON_TARGET_STYLE = {
  width: MIN_TARGET_SIZE,
  height: MIN_TARGET_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
} as const;
export const DISABLED_OPACITY = 0.35;
export const BUTTON_HEIGHT = 50;
export const RADIUS = { card: 16, control: 12, capsule: 999 } as const;
export const CARD_SHADOW = '0 1px 2px rgba(0, 0, 0, 0.04)';
export const FLOATING_SHADOW = '0 6px 20px rgba(0, 0, 0, 0.22)';

/** Leaves a touch that starts at a side of the screen to the system's back gesture. */
export const EDGE_HIT_SLOP = { horizontal: -GUTTER };

/** Text in fixed-height chrome scales up to this factor. All other text scales without a limit. */
export const CHROME_MAX_FONT_SCALE = 1.3;
