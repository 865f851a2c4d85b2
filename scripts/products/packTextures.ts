// Lays the labels out on each model's texture. Lengths are in thousandths of a model unit.
import { BOTTLE_TEXTURE } from './bottleModel';
import { drawBackLabel, drawFrontLabel, LABEL_HEIGHT } from './labels';
import { POUCH } from './pouchModel';
import {
  createPrintContext,
  drawAt,
  drawContours,
  drawText,
  fillBox,
  getCatalogIndex,
  getProductColor,
  INK,
  mixProductColor,
  PAPER,
  type Context,
} from './print';
import type { Product } from '../../src/domain/catalog';

const UNITS = 1000;
const LABEL_FACES = [drawFrontLabel, drawBackLabel];
const PANEL_WIDTH = POUCH.width * UNITS;
const POUCH_LABEL = { width: 420, top: 320, padding: 32 };
// The filled pouch is narrower than its flat panel. This stretch keeps the dial round.
const POUCH_LABEL_STRETCH = 1.11;
const BOTTLE_TEXT_WIDTH = 270;
const SWATCH_MARGIN = 20;
const CAP_COLOR = '#2A2A2D';

function getPanelY(v: number): number {
  return (1 - v) * UNITS;
}

/** Draws the crimped seals, the tear line and the shading of the zip. */
function drawSeals(context: Context, product: Product): void {
  const sealColor = mixProductColor(product, PAPER, 0.04);
  const crimpColor = mixProductColor(product, 'black', 0.17);
  const sideWidth = ((1 - POUCH.sideSealU) * PANEL_WIDTH) / 2;
  const topHeight = getPanelY(POUCH.topSealV);
  const zipY = getPanelY(POUCH.zipV);

  fillBox(context, getProductColor(product), [0, 0, PANEL_WIDTH, zipY + 16]);
  fillBox(context, crimpColor, [0, zipY - 1.5, PANEL_WIDTH, 3]);
  for (const x of [0, PANEL_WIDTH - sideWidth]) {
    fillBox(context, sealColor, [x, 0, sideWidth, UNITS]);
  }
  for (const x of [sideWidth - 1, PANEL_WIDTH - sideWidth - 1]) {
    fillBox(context, crimpColor, [x, topHeight, 2, UNITS]);
  }
  fillBox(context, sealColor, [0, 0, PANEL_WIDTH, topHeight]);
  for (let y = 9; y <= topHeight; y += 8) fillBox(context, crimpColor, [0, y, PANEL_WIDTH, 2.5]);

  // The pale cut edge of the film outlines a dark pouch on a dark ground.
  context.strokeStyle = mixProductColor(product, PAPER, 0.26);
  context.lineWidth = 9;
  context.strokeRect(0, 0, PANEL_WIDTH, 2 * UNITS);

  const tearColor = mixProductColor(product, PAPER, 0.45);
  for (let x = sideWidth + 10; x < PANEL_WIDTH - sideWidth - 14; x += 16) {
    fillBox(context, tearColor, [x, getPanelY(POUCH.notchV) - 1, 8, 2]);
  }
}

function drawPouchPanel(context: Context, product: Product, drawLabel: typeof drawFrontLabel) {
  context.beginPath();
  context.rect(0, 0, PANEL_WIDTH, UNITS);
  context.clip();
  fillBox(context, getProductColor(product), [0, 0, PANEL_WIDTH, UNITS]);
  const summitX = getCatalogIndex(product) % 2 === 0 ? 570 : 170;
  drawAt(context, summitX, 290, () => drawContours(context, product, 30));
  drawSeals(context, product);

  const { width, top, padding } = POUCH_LABEL;
  drawAt(context, PANEL_WIDTH / 2, top, () => {
    context.scale(POUCH_LABEL_STRETCH, 1);
    fillBox(context, PAPER, [-width / 2, 0, width, LABEL_HEIGHT], 14);
    drawLabel(context, product, width - 2 * padding);
  });
}

export function drawPouchTexture(product: Product): HTMLCanvasElement {
  const context = createPrintContext(2 * PANEL_WIDTH, UNITS, 1920);
  LABEL_FACES.forEach((drawLabel, index) =>
    drawAt(context, index * PANEL_WIDTH, 0, () => drawPouchPanel(context, product, drawLabel)),
  );
  return context.canvas;
}

/** Draws the coloured band between the two faces of the bottle's label, centred on the origin. */
function drawBottleSide(context: Context, product: Product, labelHeight: number): void {
  const width = 170;
  context.beginPath();
  context.rect(-width / 2, -labelHeight / 2, width, labelHeight);
  context.clip();
  fillBox(context, mixProductColor(product, INK, 0.12), [-width / 2, -UNITS / 2, width, UNITS]);
  drawAt(context, 40, 190, () => drawContours(context, product, 16));
  context.rotate(-Math.PI / 2);
  const style = { family: 'Display', size: 60, color: PAPER, align: 'center' } as const;
  drawText(context, product.name, 0, 21, style);
}

export function drawBottleTexture(product: Product): HTMLCanvasElement {
  const width = BOTTLE_TEXTURE.width * UNITS;
  const height = BOTTLE_TEXTURE.height * UNITS;
  const labelHeight = BOTTLE_TEXTURE.labelHeight * UNITS;
  const context = createPrintContext(width, height, 1920);

  fillBox(context, getProductColor(product), [0, 0, width, height]);
  const capSwatchTop = labelHeight + SWATCH_MARGIN;
  fillBox(context, CAP_COLOR, [width / 2, capSwatchTop, width / 2, height - capSwatchTop]);
  fillBox(context, PAPER, [0, 0, width, labelHeight]);
  LABEL_FACES.forEach((drawLabel, index) =>
    drawAt(context, width * (0.25 + index / 2), (labelHeight - LABEL_HEIGHT) / 2, () =>
      drawLabel(context, product, BOTTLE_TEXT_WIDTH),
    ),
  );
  for (const x of [0, width / 2, width]) {
    drawAt(context, x, labelHeight / 2, () => drawBottleSide(context, product, labelHeight));
  }
  return context.canvas;
}
