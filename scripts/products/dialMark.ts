import { getCatalogIndex, getProductColor, INK, PAPER, type Context } from './print';
import { PRODUCT_IDS, type Product, type ProductId } from '../../src/domain/catalog';

const TICK_COUNT = 48;
const TICKS_PER_PRODUCT = TICK_COUNT / PRODUCT_IDS.length;

interface Emblem {
  /** An SVG path, stroked inside a disc of radius 62. */
  path: string;
  /** How many copies of the path are spread around the centre. */
  copyCount: number;
}

// Each emblem pictures the conditions that the product is best for.
const EMBLEMS: Record<ProductId, Emblem> = {
  black: { path: 'M-37 22L-11 -28L5 1L15 -13L37 22ZM-11 -28L-15 -3L-5 8L-9 22', copyCount: 1 },
  v3: {
    path: 'M0 -36C10 -21 25 -7 25 10A25 25 0 0 1 -25 10C-25 -7 -10 -21 0 -36ZM-12 10A12 12 0 0 0 0 22',
    copyCount: 1,
  },
  'zero-tt': { path: 'M0 0V-38M-10 -31L0 -21L10 -31', copyCount: 6 },
  'super-b': {
    path: 'M-34 -13H0A10 10 0 1 0 -9 -27M-38 1H24A11 11 0 1 0 15 -16M-30 15H8A9 9 0 1 1 0 28',
    copyCount: 1,
  },
  'high-garage': {
    path: 'M-17 0A17 17 0 0 1 17 0M0 -28V-37M20 -20L26 -26M-20 -20L-26 -26M29 0H37M-29 0H-37M-33 16q8.25 -7 16.5 0t16.5 0t16.5 0t16.5 0M-16.5 31q8.25 7 16.5 0t16.5 0',
    copyCount: 1,
  },
  boost: { path: 'M0 -28V-38M0 -17A17 17 0 0 1 12.02 -12.02', copyCount: 8 },
};

function strokeTick(context: Context, index: number, innerRadius: number, width: number): void {
  const angle = (2 * Math.PI * index) / TICK_COUNT;
  context.lineWidth = width;
  context.beginPath();
  context.moveTo(innerRadius * Math.sin(angle), -innerRadius * Math.cos(angle));
  context.lineTo(100 * Math.sin(angle), -100 * Math.cos(angle));
  context.stroke();
}

/** Draws a graduated ring around the product's emblem. The marker shows its catalog position. */
export function drawDialMark(context: Context, product: Product, radius: number): void {
  context.scale(radius / 100, radius / 100);
  context.lineCap = 'round';
  context.lineJoin = 'round';

  context.strokeStyle = getProductColor(product);
  for (let index = 0; index < TICK_COUNT; index++) {
    const isMajor = index % 4 === 0;
    strokeTick(context, index, isMajor ? 81 : 89, isMajor ? 4 : 2.6);
  }
  context.strokeStyle = INK;
  strokeTick(context, getCatalogIndex(product) * TICKS_PER_PRODUCT, 74, 8);

  context.fillStyle = getProductColor(product);
  context.beginPath();
  context.arc(0, 0, 62, 0, 2 * Math.PI);
  context.fill();

  const { path, copyCount } = EMBLEMS[product.id];
  context.strokeStyle = PAPER;
  context.lineWidth = 5.5;
  for (let copy = 0; copy < copyCount; copy++) {
    context.stroke(new Path2D(path));
    context.rotate((2 * Math.PI) / copyCount);
  }
}
