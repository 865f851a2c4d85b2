import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/launchApp';
import { readBlend } from '../support/mixerActions';
import { storeConditions } from '../support/storedState';
import { goBack, pressControl } from '../support/userActions';

test('check 11: with V3 disabled the Mixer has no V3 and sums to 100', async () => {
  await launchApp({ stored: storeConditions({ skinType: 'sweaty' }) });
  await pressControl('Products');
  await pressControl('Use in Mixer: V3', 'switch');
  await goBack();

  expect(readBlend()).toEqual({ Black: 92, 'Super.B': 8 });
});

describe('check 12: three pinned products', () => {
  beforeEach(async () => {
    await launchApp();
    await pressControl('Products');
    for (const name of ['Black', 'V3', 'High Garage']) await pressControl(`Pin ${name}`);
  });

  test('are compared in three columns of four ratings', async () => {
    await pressControl('Compare 3');

    expect(screen.getAllByTestId('compare-column')).toHaveLength(3);
    for (const name of ['Black', 'V3', 'High Garage']) {
      expect(screen.getAllByLabelText(new RegExp(`^${name}, \\w+: \\d out of 5$`))).toHaveLength(4);
    }
  });

  test('have Japanese labels after the language is switched', async () => {
    await goBack();
    await pressControl('Settings');
    await pressControl('日本語', 'radio');
    await goBack();
    await pressControl('製品');
    await pressControl('3つを比較');

    for (const name of ['フリクション', '持続性', '対応力', '即効性']) {
      expect(screen.getByRole('header', { name })).toBeOnTheScreen();
    }
  });
});
