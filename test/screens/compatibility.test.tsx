// The fixtures are released formats. They never change, and every later version must open them.
import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import storageV1 from '../fixtures/v1-storage.json';
import { device } from '../support/device';
import { launchApp } from '../support/launchApp';
import { readBlend, readConditions } from '../support/mixerActions';
import { openFile } from '../support/presetActions';
import { pressControl } from '../support/userActions';

const PRESET_LABEL =
  /^御岳 after rain, Jan \d, Imported, Rock · Winter · .+ · 65% · Damp, Black\s32% · V3\s45% · Zero\.TT\s23%$/;

test('a version 1 .tpp file imports whole', async () => {
  await openFile(await launchApp(), readFileSync('test/fixtures/v1.tpp'));
  await pressControl('Save');
  await pressControl(PRESET_LABEL);

  expect(readConditions()).toEqual({
    Style: 'Rock',
    Skin: 'Normal',
    Thickness: 'Medium',
    Season: 'Winter',
    Humidity: '65%',
    Temperature: '4.5°C',
    Wind: '7.2 km/h',
    'Damp rock': 'Yes',
  });
});

describe('version 1 storage', () => {
  beforeEach(async () => {
    device.locales = [{ languageCode: 'ja', regionCode: 'DE' }];
    await launchApp({ stored: storageV1 });
  });

  test('keeps the conditions, units and language', () => {
    expect(readConditions()).toMatchObject({ Style: 'Rock', Temperature: '40.1°F', Wind: '2 m/s' });
  });

  test('keeps the view and the loaded preset', () => {
    expect(readBlend()).toMatchObject({ Black: 32, V3: 45, 'Zero.TT': 23, BOOST: 0 });
  });

  test('keeps the batch weight', async () => {
    await pressControl('Weigh it out');

    expect(screen.getByLabelText('Batch weight in grams')).toHaveDisplayValue('120.5');
  });

  test('keeps the product settings', async () => {
    await pressControl('Products');

    expect(screen.getByRole('switch', { name: 'Use in Mixer: Zero.TT' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Compare 2' })).toBeOnTheScreen();
  });

  test('keeps the presets', async () => {
    await pressControl('Presets');

    expect(screen.getByRole('button', { name: PRESET_LABEL })).toBeOnTheScreen();
  });
});
