// Inks, type and ornaments that all packs share.
import { Color } from 'three';

import type { FONT_FILES } from './fontFiles';
import { PRODUCT_IDS, type Product } from '../../src/domain/catalog';
import { LIGHT_PALETTE } from '../../src/theme/colors';

export type Context = CanvasRenderingContext2D;

export const PAPER = '#F7F3EA';
export const INK = '#1C1C1E';
export const SOFT_INK = '#5C5A55';
export const RULE_INK = '#D2CCBF';

interface TextStyle {
  family: keyof typeof FONT_FILES;
  size: number;
  color: string;
  align?: CanvasTextAlign;
  /** Letter spacing as a fraction of `size`. */
  tracking?: number;
}

export function getProductColor(product: Product): string {
  return LIGHT_PALETTE.product[product.id];
}

/** Returns the product's colour mixed with `amount` (0 to 1) of `otherColor`. */
export function mixProductColor(product: Product, otherColor: string, amount: number): string {
  const toSrgb = (color: string) => new Color(color).convertLinearToSRGB();
  const mixed = toSrgb(getProductColor(product)).lerp(toSrgb(otherColor), amount);
  return mixed.convertSRGBToLinear().getStyle();
}

export function getCatalogIndex(product: Product): number {
  return PRODUCT_IDS.indexOf(product.id);
}

/** Returns a context whose drawing unit is a thousandth of a model unit. */
export function createPrintContext(width: number, height: number, pixelWidth: number): Context {
  const canvas = document.createElement('canvas');
  canvas.width = pixelWidth;
  canvas.height = Math.round((pixelWidth * height) / width);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2D context.');
  context.scale(canvas.width / width, canvas.height / height);
  return context;
}

/** Runs `draw` with the origin at (x, y), and restores the context afterwards. */
export function drawAt(context: Context, x: number, y: number, draw: () => void): void {
  context.save();
  context.translate(x, y);
  draw();
  context.restore();
}

export function drawText(context: Context, text: string, x: number, y: number, style: TextStyle) {
  const { family, size, color, align = 'left', tracking = 0 } = style;
  context.font = `${size}px ${family}`;
  context.letterSpacing = `${size * tracking}px`;
  context.textAlign = align;
  context.fillStyle = color;
  // The canvas adds spacing after the last letter too, which would shift aligned text.
  const trailingShare = align === 'left' ? 0 : align === 'center' ? 0.5 : 1;
  context.fillText(text, x + size * tracking * trailingShare, y);
}

export function fillBox(
  context: Context,
  color: string,
  [x, y, width, height]: [number, number, number, number],
  cornerRadius = 0,
): void {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(x, y, width, height, cornerRadius);
  context.fill();
}

/** Draws the contour lines of a summit around the origin. Each product has its own outline. */
export function drawContours(context: Context, product: Product, ringCount: number): void {
  const phase = getCatalogIndex(product) * 1.7;
  context.strokeStyle = mixProductColor(product, PAPER, 0.13);
  for (let ring = 1; ring <= ringCount; ring++) {
    context.lineWidth = ring % 4 === 0 ? 3.4 : 1.7;
    context.beginPath();
    for (let degrees = 0; degrees < 360; degrees++) {
      const angle = (degrees * Math.PI) / 180;
      const ripple =
        0.13 * Math.sin(2 * angle + phase) +
        0.08 * Math.sin(3 * angle - 2 * phase + ring * 0.11) +
        0.035 * Math.sin(7 * angle + phase + ring * 0.16);
      const radius = ring * 34 * (1 + ripple);
      context.lineTo(radius * Math.cos(angle), radius * Math.sin(angle));
    }
    context.closePath();
    context.stroke();
  }
}
