import { screen } from '@testing-library/react-native';

import * as mixModule from '../../src/domain/mix';
import { device } from '../support/device';
import { launchApp, restartApp } from '../support/launchApp';
import { readBlend, readConditions, turnToParameter } from '../support/mixerActions';
import { storeConditions } from '../support/storedState';
import { goBack, pressControl, selectSegment } from '../support/userActions';

test('the language follows the device by default', async () => {
  device.locales = [{ languageCode: 'ja', regionCode: 'JP' }];
  await launchApp();

  expect(screen.getByRole('button', { name: 'プリセット保存' })).toBeOnTheScreen();
});

test('a chosen language applies at once', async () => {
  await launchApp();
  await pressControl('Settings');
  await pressControl('日本語', 'radio');

  expect(screen.getByText('単位')).toBeOnTheScreen();
});

test('units survive a restart', async () => {
  const services = await launchApp();
  await pressControl('Settings');
  await selectSegment('°F');
  await selectSegment('m/s');
  await restartApp(services);

  expect(readConditions()).toMatchObject({ Temperature: '68°F', Wind: '1.4 m/s' });
});

test('a unit switch changes no stored value and no blend', async () => {
  const { storage } = await launchApp({ stored: storeConditions({ temperatureC: 25.1 }) });
  await turnToParameter('Temperature');
  const blendBefore = readBlend();
  await pressControl('Settings');
  await selectSegment('°F');
  await goBack();

  expect(readBlend()).toEqual(blendBefore);
  expect(storage.setItem.mock.calls).toEqual([['tempUnit.v1', '"F"']]);
});

test('About has the trademark notice', async () => {
  await launchApp();
  await pressControl('Settings');
  await pressControl('About Chalkdial');

  expect(screen.getByText(/products of Tokyo Powder Industries/)).toBeOnTheScreen();
});

test('after a render error, "Try again" brings the app back', async () => {
  const computeMix = jest.spyOn(mixModule, 'computeMix').mockImplementation(() => {
    throw new Error('Injected failure');
  });
  await launchApp();
  computeMix.mockRestore();
  // React logs the error that the boundary caught.
  console.error.mockClear();
  await pressControl('Try again');

  expect(readBlend()).toEqual({ Black: 50, V3: 50 });
});
