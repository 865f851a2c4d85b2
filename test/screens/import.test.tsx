import { screen } from '@testing-library/react-native';

import { PRODUCT_IDS } from '../../src/domain/catalog';
import { createFakePresetFiles } from '../support/fakePresetFiles';
import { launchApp } from '../support/launchApp';
import { readBlend } from '../support/mixerActions';
import { openFile, readStoredPresets } from '../support/presetActions';
import { createTppText, storeProducts } from '../support/storedState';
import { pressControl } from '../support/userActions';

async function launchAndOpen(content, stored) {
  const services = await launchApp({ stored });
  await openFile(services, content);
  return services;
}

test('a file opens the preview on a cold start', async () => {
  const presetFiles = createFakePresetFiles();
  await presetFiles.openFile(createTppText());
  await launchApp({ presetFiles });

  expect(screen.getByText('From a friend')).toBeOnTheScreen();
});

test('"Load without saving" from another screen shows the mix in the Mixer and saves no preset', async () => {
  const services = await launchApp();
  await pressControl('Settings');
  await openFile(services, createTppText());
  await pressControl('Load without saving');

  expect(readBlend()).toEqual({ Black: 70, V3: 30 });
  expect(readStoredPresets(services.storage)).toEqual([]);
});

test('Cancel changes nothing', async () => {
  const { storage } = await launchAndOpen(createTppText());
  await pressControl('Cancel');

  expect(screen.queryByText('From a friend')).toBeNull();
  expect(storage.setItem).not.toHaveBeenCalled();
});

test('a second file replaces the preview of the first', async () => {
  await openFile(await launchAndOpen(createTppText()), createTppText({ name: 'Second' }));

  expect([
    screen.queryAllByText('From a friend').length,
    screen.queryAllByText('Second').length,
  ]).toEqual([0, 1]);
});

test('a file with a byte order mark, CRLF and "Rock" is saved like a clean one', async () => {
  const text = `\ufeff${createTppText({ conditions: { style: 'Rock' } }).replaceAll('\n', '\r\n')}`;
  const { storage } = await launchAndOpen(text);
  await pressControl('Save');

  expect(readStoredPresets(storage)).toMatchObject([
    { name: 'From a friend', conditions: { style: 'rock' } },
  ]);
});

test('a blank name and an unreadable date get their defaults', async () => {
  const { storage } = await launchAndOpen(createTppText({ name: '\u3000', createdAt: 'soon' }));
  await pressControl('Save');

  expect(readStoredPresets(storage)).toMatchObject([
    { name: 'Gym Apr 10', createdAt: expect.stringMatching(/^2027-04-10T09:30/) },
  ]);
});

test('a disabled product is flagged', async () => {
  await launchAndOpen(createTppText(), storeProducts({ disabled: ['v3'] }));

  expect(screen.getAllByTestId('import-row')[1]).toHaveTextContent('V3Turned off30%');
});

test.each([
  [{ mix: [{ productId: 'react', percent: 100 }] }, 'Unknown, left out'],
  [{ mix: [{ productId: 'react', percent: 100 }] }, /a product Chalkdial doesn’t know/],
  [{ mix: [{ productId: 'black', percent: 90 }] }, /didn’t make a whole 100%/],
  [{ conditions: { temperatureC: 60 } }, 'Temperature didn’t fit the dial, so it is set to 45°C.'],
  [{ name: 'x'.repeat(50) }, 'The name was shortened to 40 characters.'],
])('a file with %j shows %s', async (overrides, notice) => {
  await launchAndOpen(createTppText(overrides));

  expect(screen.getByText(notice)).toBeOnTheScreen();
});

test('a mix that is recomputed with nothing enabled cannot be saved', async () => {
  await launchAndOpen(createTppText({ mix: [] }), storeProducts({ disabled: PRODUCT_IDS }));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a failed write keeps the preview open with an error', async () => {
  const { storage } = await launchAndOpen(createTppText());
  storage.setItem.mockRejectedValue(new Error('Disk full'));
  await pressControl('Save');

  expect(screen.getByText(/Couldn’t save\./)).toBeOnTheScreen();
});

test.each([
  ['an empty file', () => '', /something other than a preset/],
  ['a C++ template', () => 'template <class T> T add(T a, T b);', /something other than a preset/],
  ['a truncated file', () => createTppText().slice(0, 90), /damaged/],
  ['a file of version 2', () => createTppText({ version: 2 }), /newer version/],
  ['a 50 MB file', () => Buffer.alloc(50_000_000), /too large/],
])('%s is refused with its cause', async (_title, createContent, cause) => {
  await launchAndOpen(createContent());

  expect(screen.getByText("This file isn't a valid preset")).toBeOnTheScreen();
  expect(screen.getByText(cause)).toBeOnTheScreen();
});
