import { screen } from '@testing-library/react-native';

import { PRODUCT_IDS } from '../../src/domain/catalog';
import { launchApp } from '../support/launchApp';
import { readBlend, turnToParameter } from '../support/mixerActions';
import { storeConditions, storeProducts } from '../support/storedState';
import { pressControl } from '../support/userActions';

const SANDSTONE_LINE = 'Wet sandstone breaks. Let it dry first.';

test('a row names the conditions that put its product there', async () => {
  await launchApp({ stored: storeConditions({ humidityPct: 80, temperatureC: 30 }) });

  expect(screen.getByRole('button', { name: 'High Garage, 12%' })).toHaveTextContent(/Humid · Hot/);
});

test('the hub states a threshold in the chosen unit', async () => {
  await launchApp({ stored: { 'windUnit.v1': 'mph' } });
  await turnToParameter('Wind');

  expect(screen.getByText('Above 15.5 mph adds Super.B')).toBeOnTheScreen();
});

test.each([
  ['rock', 1],
  ['gym', 0],
])('damp rock in the style %s shows the sandstone line %d times', async (style, lineCount) => {
  await launchApp({ stored: storeConditions({ style, dampRock: true }) });

  expect(screen.queryAllByText(SANDSTONE_LINE)).toHaveLength(lineCount);
});

test('the wheel says that damp rock counts only on Rock', async () => {
  await launchApp();
  await turnToParameter('Damp rock');

  expect(screen.getByText('Only counts on Rock')).toBeOnTheScreen();
});

describe.each(['mixer', 'lab'])('in the %s view', (view) => {
  const launchWithout = (disabled) =>
    launchApp({ stored: { 'view.v1': view, ...storeProducts({ disabled }) } });

  test('with both bases disabled the additives share the blend', async () => {
    await launchWithout(['black', 'v3']);

    expect(readBlend()).toEqual({ 'Zero.TT': 25, 'Super.B': 25, 'High Garage': 25, BOOST: 25 });
  });

  test('the no-base warning links to Products', async () => {
    await launchWithout(['black', 'v3']);
    await pressControl('No base chalk enabled', 'link');

    expect(screen.getAllByRole('switch')).toHaveLength(6);
  });

  test('with nothing enabled the message links to Products', async () => {
    await launchWithout(PRODUCT_IDS);
    expect(screen.getByText('Enable at least one product')).toBeOnTheScreen();

    await pressControl('Choose products');
    expect(screen.getAllByRole('switch')).toHaveLength(6);
  });

  test('an empty blend cannot be saved', async () => {
    await launchWithout(PRODUCT_IDS);

    expect(screen.getByRole('button', { name: 'Save preset' })).toBeDisabled();
  });

  test('tapping a product opens its details', async () => {
    await launchWithout([]);
    await pressControl('V3, 50%');

    expect(screen.getByRole('header', { name: 'V3' })).toBeOnTheScreen();
  });
});
