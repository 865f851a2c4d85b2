import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, launchApp } from '../support/launchApp';
import { readStoredPresets, savePreset } from '../support/presetActions';
import { storeManyPresets, storePresets } from '../support/storedState';
import { pressControl, typeText } from '../support/userActions';

const readStoredNames = (storage) => readStoredPresets(storage).map((preset) => preset.name);

test.each([
  ['en', 'Save preset', 'Gym Apr 10'],
  ['ja', 'プリセット保存', 'ジム 4月10日'],
])('in %s, "%s" offers the name "%s"', async (language, button, name) => {
  await launchApp({ stored: { 'language.v1': language } });
  await pressControl(button);

  expect(screen.getByDisplayValue(name)).toBeOnTheScreen();
});

test('the name field is uncontrolled, so that Japanese input can compose', async () => {
  await launchApp();
  await pressControl('Save preset');
  await typeText('Preset name', 'みた');
  const { value, maxLength, defaultValue } = screen.getByLabelText('Preset name').props;

  expect({ value, maxLength, defaultValue }).toEqual({ defaultValue: 'Gym Apr 10' });
});

test.each([
  [' \u3000', 'Enter a name.'],
  ['x'.repeat(41), 'Keep the name to 40 characters or fewer.'],
])('the name "%s" is refused with "%s"', async (name, message) => {
  const { storage } = await launchApp();
  await savePreset(name);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(readStoredNames(storage)).toEqual([]);
});

test('"crag a" after "Crag A" is saved as "crag a (2)"', async () => {
  await launchApp({ stored: storePresets({ name: 'Crag A' }) });
  await savePreset('crag a');

  expect(screen.getByText('Saved “crag a (2)”')).toBeOnTheScreen();
});

test('a 40-character name saved twice stays within 40', async () => {
  const { storage } = await launchApp();
  await savePreset('x'.repeat(40));
  await savePreset('x'.repeat(40));

  expect(readStoredNames(storage)).toEqual(['x'.repeat(40), `${'x'.repeat(36)} (2)`]);
});

test('a double tap saves once', async () => {
  const { storage } = await launchApp();
  await pressControl('Save preset');
  const button = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(readStoredNames(storage)).toEqual(['Gym Apr 10']);
});

test('a typed name comes back after the sheet was closed without Cancel', async () => {
  await launchApp();
  await pressControl('Save preset');
  await typeText('Preset name', 'Half a nam');
  await pressControl('Close');
  await pressControl('Save preset');

  expect(screen.getByLabelText('Preset name')).toHaveDisplayValue('Half a nam');
});

test('"Saved" waits for the write', async () => {
  const { storage } = await launchApp();
  storage.setItem.mockReturnValue(new Promise(() => {}));
  await savePreset('Crag A');

  expect(screen.queryByText(/Saved/)).toBeNull();
});

test('a failed write shows an error and keeps the typed name for a retry', async () => {
  const { storage } = await launchApp();
  storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await savePreset('Crag A');
  expect(screen.getByText(/Couldn’t save\./)).toBeOnTheScreen();

  await pressControl('Save');
  expect(readStoredNames(storage)).toEqual(['Crag A']);
});

test('a save among 1,999 presets writes one key and reads none', async () => {
  const { storage } = await launchApp({ stored: storeManyPresets(1999) });
  jest.clearAllMocks();
  await savePreset('One more');

  expect(
    [storage.setItem, storage.multiGet, storage.getItem].map(({ mock }) => mock.calls.length),
  ).toEqual([1, 0, 0]);
});

test('the 2,001st preset is refused', async () => {
  const { storage } = await launchApp({ stored: storeManyPresets(2000) });
  await savePreset('One too many');

  expect(screen.getByText(/You have 2,000 presets/)).toBeOnTheScreen();
  expect(storage.setItem).not.toHaveBeenCalled();
});
