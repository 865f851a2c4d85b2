import type { ScaleStep, ValueScale } from './useValueScale';
import type { Palette } from '../../../theme/colors';

const TICK_LENGTHS = { major: 17, middle: 13, minor: 9 };
const TICK_WIDTHS = { major: 2, middle: 1.3, minor: 1.3 };
// A choice is drawn as a labelled tick with minor ticks on both sides, at these step offsets.
const CHOICE_TICK_OFFSETS = [-0.4, -0.3, -0.2, -0.1, 0, 0.1, 0.2, 0.3, 0.4];

interface Tick extends Pick<ScaleStep, 'tick' | 'addedProductIds'> {
  position: number;
}

interface TickPath {
  d: string;
  stroke: string;
  strokeWidth: number;
}

function getTicks({ steps, isMeasurement }: ValueScale): Tick[] {
  return steps.flatMap(({ tick, addedProductIds }, index) =>
    (isMeasurement ? [0] : CHOICE_TICK_OFFSETS).map((offset) => ({
      position: index + offset,
      tick: offset === 0 ? tick : 'minor',
      addedProductIds,
    })),
  );
}

/**
 * Merges the ticks of `scale` into one SVG path for each stroke, which keeps the view count low.
 * A step that adds a product has heavier ticks in that product's colour.
 */
export function buildTickPaths(
  scale: ValueScale,
  palette: Palette,
  drawTick: (position: number, length: number) => string,
): TickPath[] {
  const paths = new Map<string, TickPath>();
  for (const { position, tick, addedProductIds } of getTicks(scale)) {
    const [productId] = addedProductIds;
    const plainColor = tick === 'major' ? palette.textSecondary : palette.dialTick;
    const stroke = productId ? palette.product[productId] : plainColor;
    const strokeWidth = TICK_WIDTHS[tick] + (productId ? 0.8 : 0);
    const pathKey = `${stroke}-${strokeWidth}`;
    const d = (paths.get(pathKey)?.d ?? '') + drawTick(position, TICK_LENGTHS[tick]);
    paths.set(pathKey, { d, stroke, strokeWidth });
  }
  return [...paths.values()];
}
