// Draws the app icon, the adaptive icon and the splash marks into assets/brand.
import { chromium } from '@playwright/test';

import { getLaunchOptions } from './chromium';
import { DARK_PALETTE, LIGHT_PALETTE } from '../src/theme/colors';

interface MarkColors {
  tick: string;
  marker: string;
  layers: string[];
}

const TICK_COUNT = 40;
const LAYER_TOPS = [-19, -8, 5];

/** A graduated ring around a disc of layered chalk, in a 100-unit box centred on the origin. */
function drawMark({ tick, marker, layers }: MarkColors): string {
  const ticks = Array.from({ length: TICK_COUNT - 1 }, (_, offset) => {
    const index = offset + 1;
    const isMajor = index % 5 === 0;
    return `<path d="M0 -46V${isMajor ? -36 : -40}" transform="rotate(${(index * 360) / TICK_COUNT})"
      stroke="${tick}" stroke-width="${isMajor ? 2.6 : 1.7}" opacity="${isMajor ? 1 : 0.55}"/>`;
  });
  const fills = LAYER_TOPS.map((top, index) => {
    const wave = `M-30 ${top + 2}C-12 ${top - 7} 8 ${top + 7} 30 ${top - 2}`;
    return {
      layer: `<path d="${wave}V30H-30Z" fill="${layers[index]}"/>`,
      gap: `<path d="${wave}" fill="none" stroke="black" stroke-width="2"/>`,
    };
  });
  return `<mask id="disc"><circle r="26" fill="white"/>${fills.map(({ gap }) => gap).join('')}</mask>
    <g mask="url(#disc)"><circle r="26" fill="${tick}" opacity="0.16"/>${fills.map(({ layer }) => layer).join('')}</g>
    <g stroke-linecap="round">${ticks.join('')}<path d="M0 -47V-33" stroke="${marker}" stroke-width="5"/></g>`;
}

function getMarkColors({ text, accentText, product }: typeof DARK_PALETTE): MarkColors {
  return { tick: text, marker: accentText, layers: [product['super-b'], product.v3, text] };
}

const onDark = getMarkColors(DARK_PALETTE);
const white = DARK_PALETTE.text;
const monochrome = { tick: white, marker: white, layers: [white, white, white] };
const ground = LIGHT_PALETTE.dialBezel;

// `extent` is the image's side in mark units. Android crops an adaptive icon to its middle 61 %.
const IMAGES = [
  { name: 'icon', size: 1024, extent: 128, colors: onDark, ground },
  { name: 'about-icon', size: 252, extent: 128, colors: onDark, ground },
  { name: 'adaptive-icon', size: 1024, extent: 184, colors: onDark },
  { name: 'monochrome-icon', size: 1024, extent: 184, colors: monochrome },
  { name: 'splash-light', size: 640, extent: 112, colors: getMarkColors(LIGHT_PALETTE) },
  { name: 'splash-dark', size: 640, extent: 112, colors: onDark },
];

async function renderBrandAssets(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, size, extent, colors, ground: background } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0;background:${background ?? 'none'}">
      <svg style="display:block" viewBox="${-extent / 2} ${-extent / 2} ${extent} ${extent}">${drawMark(colors)}</svg>`);
    await page.screenshot({ path: `assets/brand/${name}.png`, omitBackground: !background });
  }
  await browser.close();
}

void renderBrandAssets();
