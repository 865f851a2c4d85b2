// Checks the iOS and Android bundles that `npm run export` wrote: their sources and their sizes.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'build/export';
const MAX_BYTECODE_MB = 6;
const MAX_ASSETS_MB = 9;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readJson<Value>(fileName: string): Value {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, fileName), 'utf8'));
}

function getMegabytes(fileNames: Iterable<string>): number {
  const sizes = [...fileNames].map(
    (fileName) => statSync(path.join(EXPORT_DIRECTORY, fileName)).size,
  );
  return sizes.reduce((total, size) => total + size, 0) / 1e6;
}

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  assert.ok(
    sources.includes('/src/App.tsx'),
    `The ${platform} source map does not list /src/App.tsx.`,
  );
  const toolingSources = sources.filter((source) =>
    /^\/(dev|test|bench|scripts)\/|^\/src\/.*\.test\./.test(source),
  );
  assert.deepEqual(toolingSources, [], `The ${platform} bundle contains development code.`);

  const bytecodeMb = getMegabytes([bundle]);
  const assetsMb = getMegabytes(new Set(assets.map((asset) => asset.path)));
  console.log(
    `${platform}: no development code, bytecode ${bytecodeMb.toFixed(2)} MB, assets ${assetsMb.toFixed(2)} MB`,
  );
  assert.ok(bytecodeMb <= MAX_BYTECODE_MB, `The bytecode exceeds ${MAX_BYTECODE_MB} MB.`);
  assert.ok(assetsMb <= MAX_ASSETS_MB, `The assets exceed ${MAX_ASSETS_MB} MB.`);
}
