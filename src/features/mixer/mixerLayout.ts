import { clampToRange } from '../../domain/numbers';
import { BUTTON_HEIGHT, CHROME_MAX_FONT_SCALE, MIN_TARGET_SIZE } from '../../theme/metrics';

export const TOOLBAR_HEIGHT = MIN_TARGET_SIZE + 12;
export const ACTION_BAR_HEIGHT = BUTTON_HEIGHT + 18;
export const SUMMARY_PADDING = 7;
export const RULER_HEIGHT = 56;
export const STRIP_HEIGHT = MIN_TARGET_SIZE + RULER_HEIGHT;

const SUMMARY_HEIGHT = 2 * (MIN_TARGET_SIZE + SUMMARY_PADDING);
const BLEND_CARD_CHROME_HEIGHT = MIN_TARGET_SIZE + 8;
const SPACIOUS_ROW_HEIGHT = 80;

/** The space between the toolbar and the action bar, which the Mixer or the Lab fills. */
export interface BlendViewProps {
  width: number;
  height: number;
  onWeigh: () => void;
}

export type BlendDensity = 'spacious' | 'regular' | 'twoColumn';

/** The wheel's height depends on the screen alone, so it never moves when the blend changes. */
export function getWheelHeight(bodyHeight: number): number {
  return Math.round(clampToRange(bodyHeight * 0.335, { min: 168, max: 232 }));
}

/** Returns the height that the blend card has for its rows and notices. */
export function getBlendRowsHeight(bodyHeight: number): number {
  return bodyHeight - getWheelHeight(bodyHeight) - SUMMARY_HEIGHT - BLEND_CARD_CHROME_HEIGHT;
}

/** Picks the row layout that fills `rowsHeight` and keeps each row a full-size target. */
export function getBlendDensity(
  rowsHeight: number,
  rowCount: number,
  fontScale: number,
): BlendDensity {
  // Large text needs the full width, and the card scrolls instead.
  if (fontScale > CHROME_MAX_FONT_SCALE) return 'regular';
  const rowHeight = rowsHeight / rowCount;
  if (rowHeight >= SPACIOUS_ROW_HEIGHT) return 'spacious';
  return rowHeight >= MIN_TARGET_SIZE || rowCount <= 3 ? 'regular' : 'twoColumn';
}
