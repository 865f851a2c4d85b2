import { screen } from '@testing-library/react-native';

import { advanceTime, launchApp } from '../support/launchApp';
import { readBlend, readConditions, turnToChoice } from '../support/mixerActions';
import { createPreset, storeConditions } from '../support/storedState';
import { pressControl } from '../support/userActions';

async function lookUpWeather(options) {
  await launchApp(options);
  await pressControl('Weather');
}

test('Undo restores the conditions just before 5 s', async () => {
  await lookUpWeather();
  await advanceTime(4900);
  await pressControl('Undo, 1 s left');

  expect(readConditions()).toMatchObject({
    Temperature: '20°C',
    Humidity: '50%',
    Wind: '5 km/h',
  });
});

test('Undo is gone after 5 s', async () => {
  await lookUpWeather();
  await advanceTime(5000);

  expect(screen.queryByRole('button', { name: /Undo/ })).toBeNull();
});

test('Undo moves to a toast when the sheet closes first', async () => {
  await lookUpWeather();
  await advanceTime(2000);
  await pressControl('Done');
  await pressControl('Undo, 3 s left');

  expect(readBlend()).toEqual({ Black: 50, V3: 50 });
});

test('Undo ends when an input is edited', async () => {
  await lookUpWeather();
  await pressControl('Done');
  await turnToChoice('Thickness', 'Thin');

  expect(screen.queryByRole('button', { name: /Undo/ })).toBeNull();
});

test('Undo restores the stored mix of a loaded preset', async () => {
  const mix = { items: [{ productId: 'black', percent: 100 }], warnings: [] };
  await lookUpWeather({ stored: storeConditions({}, createPreset({ name: 'All Black', mix })) });
  await pressControl(/Undo/);

  expect(readBlend()).toEqual({ Black: 100 });
});
