import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/launchApp';
import { readBlend, turnToChoice } from '../support/mixerActions';
import { readPresetNames, savePreset } from '../support/presetActions';
import { pressControl, selectSegment } from '../support/userActions';

// test/e2e/offline.spec.ts repeats this check with the browser's network blocked.
describe('check 7: in airplane mode', () => {
  beforeEach(() => launchApp({ weatherScenario: 'offline' }));

  test('the Mixer and the Lab work', async () => {
    await turnToChoice('Thickness', 'Thin');
    await selectSegment('Lab');

    expect(readBlend()).toMatchObject({ Black: 65, V3: 35 });
  });

  test('the products work', async () => {
    await pressControl('Products');
    await pressControl('Black, Base');

    expect(screen.getByRole('button', { name: 'Grip: 5 out of 5' })).toBeOnTheScreen();
  });

  test('the presets work', async () => {
    await savePreset('Crag A');
    await pressControl('Presets');

    expect(readPresetNames()).toEqual(['Crag A']);
  });

  test('Weather shows "No connection"', async () => {
    await pressControl('Weather');

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });
});
