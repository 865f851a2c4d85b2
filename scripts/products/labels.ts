// Label faces, drawn in a box `width` by LABEL_HEIGHT with the origin at its top centre.
import { drawDialMark } from './dialMark';
import {
  drawAt,
  drawText,
  fillBox,
  getCatalogIndex,
  getProductColor,
  INK,
  RULE_INK,
  SOFT_INK,
  type Context,
} from './print';
import { RATING_KEYS, type Product } from '../../src/domain/catalog';
import { products as strings } from '../../src/i18n/en/products';

export const LABEL_HEIGHT = 500;
const MAX_RATING = 5;
const CAPTION = { family: 'Mono', size: 19, color: SOFT_INK, tracking: 0.06 } as const;

function drawRule(context: Context, width: number, y: number): void {
  fillBox(context, RULE_INK, [-width / 2, y, width, 2]);
}

function drawCaptionRow(context: Context, width: number, y: number, left: string, right: string) {
  drawText(context, left.toUpperCase(), -width / 2, y, CAPTION);
  drawText(context, right.toUpperCase(), width / 2, y, { ...CAPTION, align: 'right' });
}

/** Returns the largest size up to `maxSize` at which `text` fits `width` in the display face. */
function getFittingSize(context: Context, text: string, width: number, maxSize: number): number {
  context.font = `${maxSize}px Display`;
  context.letterSpacing = '0px';
  return maxSize * Math.min(width / context.measureText(text).width, 1);
}

function formatCatalogNumber(product: Product): string {
  return `No.${String(getCatalogIndex(product) + 1).padStart(2, '0')}`;
}

export function drawFrontLabel(context: Context, product: Product, width: number): void {
  drawCaptionRow(context, width, 46, formatCatalogNumber(product), product.kind);
  drawRule(context, width, 62);

  const nameLines = product.name.split(' ');
  const isStacked = nameLines.length > 1;
  const dialRadius = isStacked ? 94 : 112;
  drawAt(context, 0, 90 + dialRadius, () => drawDialMark(context, product, dialRadius));

  const size = getFittingSize(context, nameLines.at(-1) ?? '', width, isStacked ? 66 : 90);
  const firstBaseline = isStacked ? 346 : 374 + size * 0.35;
  nameLines.forEach((line, index) =>
    drawText(context, line, 0, firstBaseline + index * size * 0.95, {
      family: 'Display',
      size,
      color: INK,
      align: 'center',
      tracking: -0.03,
    }),
  );

  drawRule(context, width, 438);
  const sizeLabel = product.packGrams === null ? 'Bottle' : `${product.packGrams} g`;
  drawText(context, product.form.toUpperCase(), -width / 2, 470, CAPTION);
  drawText(context, sizeLabel, width / 2, 470, { ...CAPTION, color: INK, align: 'right' });
}

function drawRatingBar(context: Context, product: Product, rating: number, width: number): void {
  const gap = 5;
  const segmentWidth = (width - gap * (MAX_RATING - 1)) / MAX_RATING;
  for (let index = 0; index < MAX_RATING; index++) {
    const color = index < rating ? getProductColor(product) : RULE_INK;
    fillBox(context, color, [index * (segmentWidth + gap), 0, segmentWidth, 9], 4.5);
  }
}

export function drawBackLabel(context: Context, product: Product, width: number): void {
  const left = -width / 2;
  const size = getFittingSize(context, product.name, width, 48);
  drawText(context, product.name, left, 66, {
    family: 'Display',
    size,
    color: INK,
    tracking: -0.03,
  });
  drawRule(context, width, 88);

  // The line breaks after each comma.
  const bestFor = strings.catalog[product.id].bestFor.split(/(?<=,) /);
  const bestForTop = bestFor.length > 1 ? 122 : 136;
  drawText(context, 'BEST FOR', left, bestForTop, CAPTION);
  bestFor.forEach((line, index) =>
    drawText(context, line, left, bestForTop + 34 + index * 30, {
      family: 'Text',
      size: 27,
      color: INK,
    }),
  );
  drawRule(context, width, 206);

  RATING_KEYS.forEach((key, index) => {
    const baseline = 242 + index * 52;
    const rating = product.ratings[key];
    drawCaptionRow(context, width, baseline, key, `${rating}/${MAX_RATING}`);
    drawAt(context, left, baseline + 10, () => drawRatingBar(context, product, rating, width));
  });

  drawRule(context, width, 438);
  drawText(context, 'Ratings are estimates', left, 470, { ...CAPTION, tracking: 0 });
}
