// Writes the pack models and textures to assets/models, and their photos to assets/products.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { buildSync } from 'esbuild';

import { FONT_FILES } from './fontFiles';
import { getLaunchOptions } from '../chromium';

const MAX_TOTAL_BYTES = 1_900_000;

function createFontStyles(): string {
  return Object.entries(FONT_FILES)
    .map(([family, file]) => {
      const font = readFileSync(path.join('node_modules/@expo-google-fonts', file), 'base64');
      return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${font}); }`;
    })
    .join('\n');
}

function bundlePageScript(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'buildAssets.ts')],
    bundle: true,
    write: false,
    globalName: 'artwork',
  });
  return outputFiles.map(({ text }) => text).join('');
}

async function buildAssetsInChromium(): Promise<Record<string, string>> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    // three reports a shader error on the console and then draws nothing.
    const errors: string[] = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await page.addStyleTag({ content: createFontStyles() });
    await page.addScriptTag({ content: bundlePageScript() });
    const dataUrls = await page.evaluate<Record<string, string>>('artwork.buildAssets()');
    if (errors.length > 0) throw new Error(errors.join('\n'));
    return dataUrls;
  } finally {
    await browser.close();
  }
}

async function renderProductAssets(): Promise<void> {
  let totalBytes = 0;
  for (const [file, dataUrl] of Object.entries(await buildAssetsInChromium())) {
    const content = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
    writeFileSync(path.join('assets', file), content);
    totalBytes += content.length;
  }
  console.log(`Wrote ${totalBytes} bytes.`);
  if (totalBytes > MAX_TOTAL_BYTES) throw new Error(`The assets exceed ${MAX_TOTAL_BYTES} bytes.`);
}

void renderProductAssets();
