// Evaluates the real three and fiber with the globals of a phone. Jest and Chromium both provide
// more than that, so neither shows a dependency on something that React Native lacks.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import vm from 'node:vm';

import { buildSync } from 'esbuild';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

class Asset {
  static fromModule(assetPath) {
    return new Asset({ uri: pathToFileURL(path.join(ROOT_DIRECTORY, assetPath)).href });
  }

  constructor({ uri }) {
    this.uri = uri;
  }

  async downloadAsync() {
    this.localUri = this.uri;
    return this;
  }
}

const NATIVE_MODULES = {
  'react-native': {
    Platform: { OS: 'ios' },
    Image: { getSize: (uri, onSize) => onSize(1, 1) },
  },
  'expo-asset': { Asset },
  'expo-file-system': {},
  'expo-file-system/legacy': {
    EncodingType: { Base64: 'base64' },
    readAsStringAsync: (uri, { encoding }) => readFile(fileURLToPath(uri), encoding),
  },
  'expo-gl': {},
  'react-native/Libraries/Blob/BlobManager.js': {},
};

/** Bundles the `entrySource` module, and returns a function that evaluates it in a new context. */
export function bundleForPhone(entrySource) {
  const { outputFiles } = buildSync({
    stdin: { contents: entrySource, resolveDir: ROOT_DIRECTORY },
    bundle: true,
    write: false,
    format: 'cjs',
    jsx: 'automatic',
    // Metro's resolution, which selects fiber's CommonJS build.
    platform: 'neutral',
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
    external: Object.keys(NATIVE_MODULES),
    // An imported asset becomes its path from the root directory.
    loader: { '.glb': 'file', '.jpg': 'file' },
    absWorkingDir: ROOT_DIRECTORY,
    outdir: '.',
    outbase: '.',
    assetNames: '[dir]/[name]',
  });
  const script = new vm.Script(outputFiles.find((file) => file.path.endsWith('.js')).text);

  return function evaluateBundle(processMembers = {}) {
    const globals = {
      module: { exports: {} },
      require: (name) => NATIVE_MODULES[name],
      process: { env: { NODE_ENV: 'production' }, ...processMembers },
      navigator: { product: 'ReactNative' },
      AbortController,
      TextDecoder,
      URL,
      console,
      setTimeout,
      clearTimeout,
    };
    script.runInNewContext(globals);
    return globals.module.exports;
  };
}
