import { bundleForPhone } from '../../../../test/support/threeRuntime';
import { PRODUCT_IDS } from '../../../domain/catalog';

const evaluateBundle = bundleForPhone(`
  export { importModelCanvas } from './src/features/products/viewer/importModelCanvas';
  export const importLoader = () => import('./src/features/products/viewer/loadStudio');
`);

test('imports three and fiber although process.emitWarning is missing', async () => {
  const canvasModule = await evaluateBundle().importModelCanvas();
  expect(typeof canvasModule.default).toBe('function');
});

test.each(PRODUCT_IDS)('loads the model of %s with a texture file for expo-gl', async (id) => {
  const { loadStudio } = await evaluateBundle({ emitWarning() {} }).importLoader();
  const { root } = await loadStudio(id);
  const { map } = root.getObjectByProperty('isMesh', true).material.uniforms;
  expect(map.value.image.data.localUri).toMatch(new RegExp(`^file://.*/${id}\\.jpg$`));
});
