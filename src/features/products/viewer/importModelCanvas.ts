import type { ModelCanvas } from './ModelCanvas';

/** Evaluates three and fiber, which no other import reaches. The result suits `React.lazy`. */
export async function importModelCanvas(): Promise<{ default: typeof ModelCanvas }> {
  // Evaluating three blocks the JavaScript thread, so the screen with the photo commits first.
  await new Promise((resolve) => setTimeout(resolve));
  // fiber requires three's CommonJS entry, which calls process.emitWarning. React Native lacks it.
  process.emitWarning ??= () => {};
  // import() would request a split bundle, which Metro cannot serve from outside the dev/ root.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const canvasModule: typeof import('./ModelCanvas') = require('./ModelCanvas');
  return { default: canvasModule.ModelCanvas };
}
