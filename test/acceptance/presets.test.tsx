import { screen } from '@testing-library/react-native';

import { launchApp, restartApp } from '../support/launchApp';
import {
  deletePreset,
  openFile,
  readPresetNames,
  readStoredPresets,
  renamePreset,
  runPresetCommand,
  savePreset,
} from '../support/presetActions';
import { createTppText, storeConditions } from '../support/storedState';
import { pressControl } from '../support/userActions';

describe('check 8: "Crag A" renamed to "Crag B"', () => {
  beforeEach(async () => {
    const services = await launchApp();
    await savePreset('Crag A');
    await pressControl('Presets');
    await renamePreset('Crag A', 'Crag B');
    await restartApp(services);
    await pressControl('Presets');
  });

  test('is listed after a restart', () => {
    expect(readPresetNames()).toEqual(['Crag B']);
  });

  test('leaves the empty state when deleted', async () => {
    await deletePreset('Crag B');

    expect(screen.getByText('No presets yet – save a mix from the Mixer.')).toBeOnTheScreen();
  });
});

describe('check 9: a shared file opened on a second device', () => {
  let receiver;

  beforeEach(async () => {
    const sender = await launchApp({
      stored: storeConditions({ style: 'rock', skinType: 'sweaty' }),
    });
    await savePreset('御岳 🧗');
    await pressControl('Presets');
    await runPresetCommand('御岳 🧗', 'share');
    screen.unmount();
    receiver = await launchApp();
    await openFile(receiver, sender.presetFiles.sharedFiles[0].bytes);
  });

  test('previews the same mix', () => {
    const rows = screen.getAllByTestId('import-row');

    expect(rows).toHaveLength(3);
    ['Black40%', 'V352%', 'Super.B8%'].forEach((text, index) =>
      expect(rows[index]).toHaveTextContent(text),
    );
  });

  test('is saved with the source "imported"', async () => {
    await pressControl('Save');

    expect(readStoredPresets(receiver.storage)).toMatchObject([
      { name: '御岳 🧗', source: 'imported' },
    ]);
    expect(screen.getByText('Imported')).toBeOnTheScreen();
  });
});

test('check 10: a file with version 9 is refused and adds no preset', async () => {
  const services = await launchApp();
  await openFile(services, createTppText({ version: 9 }));

  expect(screen.getByText("This file isn't a valid preset")).toBeOnTheScreen();
  expect(readStoredPresets(services.storage)).toEqual([]);
});
