import { screen } from '@testing-library/react-native';

import { launchApp, restartApp } from '../support/launchApp';
import { storeConditions, storeProducts } from '../support/storedState';
import { pressControl, readLabel, typeText } from '../support/userActions';

const WEIGHT_FIELD = 'Batch weight in grams';

async function openBatch(stored) {
  const services = await launchApp({ stored });
  await pressControl('Weigh it out');
  return services;
}

const readPortions = () => screen.queryAllByLabelText(/: add /).map(readLabel);
const readTotal = () => readPortions().at(-1).split(' reads ')[1];

test.each(['mixer', 'lab'])(
  'from the %s view, 80 g is split with a running total',
  async (view) => {
    await openBatch({ 'view.v1': view });

    expect(readPortions()).toEqual([
      'Black: add 40.0 g, the scale reads 40.0 g',
      'V3: add 40.0 g, the scale reads 80.0 g',
    ]);
  },
);

test('a liquid is listed apart and not weighed', async () => {
  await openBatch(storeConditions({ humidityPct: 80 }));

  expect(screen.getByLabelText('High Garage: Keep out of the bag')).toBeOnTheScreen();
  expect(readPortions()).toHaveLength(2);
});

test('a blend with no powder says that there is nothing to weigh', async () => {
  await openBatch(storeProducts({ disabled: ['black', 'v3', 'zero-tt', 'super-b'] }));

  expect(screen.getByText(/Nothing to weigh/)).toBeOnTheScreen();
});

test('a step changes the batch and the field', async () => {
  await openBatch();
  await pressControl('Larger batch');

  expect(readTotal()).toBe('90.0 g');
  expect(screen.getByLabelText(WEIGHT_FIELD)).toHaveDisplayValue('90');
});

test('a typed weight is remembered after a restart', async () => {
  const services = await openBatch();
  await typeText(WEIGHT_FIELD, '１２,５');
  await restartApp(services);
  await pressControl('Weigh it out');

  expect(readTotal()).toBe('12.5 g');
});

test.each([
  ['', 'Enter a weight. Showing 80 g.'],
  ['lots', 'Enter a number, like 80 or 12.5. Showing 80 g.'],
  ['5000', 'Enter 10 to 1,000 g. Showing 80 g.'],
])('typing "%s" shows "%s"', async (text, message) => {
  await openBatch();
  await typeText(WEIGHT_FIELD, text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(readTotal()).toBe('80.0 g');
});
