import { screen } from '@testing-library/react-native';

import { Spoke } from '../../src/features/mixer/lab/Spoke';
import { launchApp } from '../support/launchApp';
import { pressFinger, readBlend, readConditions, tapPoint } from '../support/mixerActions';
import { createPreset, storeConditions, storeProducts } from '../support/storedState';
import { pressControl } from '../support/userActions';

const MARKER = { x: 195, y: 20 };
const launchLab = (stored) => launchApp({ stored: { 'view.v1': 'lab', ...stored } });

/** Returns each visible spoke's length for one percentage point. */
function readSpokeScales() {
  const spokes = screen.UNSAFE_getAllByType(Spoke).filter(({ props }) => props.percent > 0);
  return spokes.map(({ props }) => (props.length / props.percent).toFixed(6));
}

async function dragRulerBy(distance) {
  const finger = await pressFinger('ruler', MARKER);
  await finger.moveTo({ ...MARKER, x: MARKER.x + distance });
}

test('each enabled product has a spoke', async () => {
  await launchLab(storeProducts({ disabled: ['boost', 'super-b'] }));

  expect(readBlend()).toEqual({ Black: 50, V3: 50, 'Zero.TT': 0, 'High Garage': 0 });
});

test('spoke lengths are proportional to the percentages', async () => {
  await launchLab(storeConditions({ skinType: 'sweaty', humidityPct: 90 }));

  expect(new Set(readSpokeScales()).size).toBe(1);
});

test('a drag on the ruler changes the blend live', async () => {
  await launchLab();
  await dragRulerBy(180);

  expect(readBlend()).toMatchObject({ Black: 80, V3: 20 });
});

test('the scale stays the same during a drag', async () => {
  await launchLab();
  const scalesBefore = readSpokeScales();
  await dragRulerBy(180);

  expect(readSpokeScales()).toEqual(scalesBefore);
});

test('the scale stays the same when a drag replaces a stored mix', async () => {
  const mix = { items: [{ productId: 'black', percent: 100 }], warnings: [] };
  await launchLab(storeConditions({}, createPreset({ name: 'All Black', mix })));
  const [scaleBefore] = readSpokeScales();
  await dragRulerBy(90);

  expect(readSpokeScales()).toEqual([scaleBefore, scaleBefore]);
});

test.each([
  ['Style', 'Comp'],
  ['Skin', 'Sweaty'],
  ['Thickness', 'Thick'],
  ['Season', 'Summer'],
  ['Humidity', '60%'],
  ['Temperature', '30°C'],
  ['Wind', '15 km/h'],
  ['Damp rock', 'Yes'],
])('the strip sets %s to %s', async (name, expected) => {
  await launchLab();
  await pressControl(new RegExp(`^${name}: `));
  await tapPoint('ruler', { ...MARKER, x: MARKER.x + 90 });

  expect(readConditions()[name]).toBe(expected);
});
