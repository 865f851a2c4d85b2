import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/launchApp';
import { readBlend, readConditions } from '../support/mixerActions';
import { pressControl } from '../support/userActions';

test('check 5: denied location shows its message and leaves the inputs unchanged', async () => {
  await launchApp({ weatherScenario: 'denied' });
  const conditionsBefore = readConditions();
  await pressControl('Weather');

  expect(screen.getByText('Location is off – set conditions by hand')).toBeOnTheScreen();
  expect(readConditions()).toEqual(conditionsBefore);
});

test('check 6: 30 °C and 80 % update the inputs and add High Garage and BOOST', async () => {
  await launchApp();
  await pressControl('Weather');

  expect(readConditions()).toMatchObject({ Temperature: '30°C', Humidity: '80%', Wind: '10 km/h' });
  expect(readBlend()).toEqual({ Black: 42, V3: 42, 'High Garage': 12, BOOST: 4 });
});
