import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, launchApp, restartApp } from '../support/launchApp';
import { createMemoryStorage } from '../support/memoryStorage';
import { readBlend, turnToChoice } from '../support/mixerActions';
import {
  deletePreset,
  getPresetCard,
  readPresetNames,
  readStoredPresets,
  renamePreset,
  runPresetCommand,
  savePreset,
} from '../support/presetActions';
import { storeManyPresets, storePresets, storeProducts } from '../support/storedState';
import { goBack, pressControl } from '../support/userActions';

const STORED_MIX = {
  items: [
    { productId: 'black', percent: 90 },
    { productId: 'boost', percent: 10 },
  ],
  warnings: [],
};
const TWO_PRESETS = storePresets(
  { name: 'Old', createdAt: '2026-08-14T12:00:00.000Z', mix: STORED_MIX },
  { name: 'New', createdAt: '2027-01-09T12:00:00.000Z' },
);

async function openList(options = { stored: TWO_PRESETS }) {
  const services = await launchApp(options);
  await pressControl('Presets');
  return services;
}

describe('the list', () => {
  test('is newest first', async () => {
    await openList();

    expect(readPresetNames()).toEqual(['New', 'Old']);
  });

  test('gives the year only when it is not the current one', async () => {
    await openList();

    expect(screen.getByText('Jan 9')).toBeOnTheScreen();
    expect(screen.getByText('Aug 14, 2026')).toBeOnTheScreen();
  });

  test('mounts only the first rows of 2,000', async () => {
    await openList({ stored: storeManyPresets(2000) });

    expect(readPresetNames()).toHaveLength(7);
  });

  test('opens the system picker', async () => {
    const { presetFiles } = await openList();
    await pressControl('Open file');

    expect(presetFiles.pickFile).toHaveBeenCalledTimes(1);
  });
});

describe('a loaded preset', () => {
  async function loadOldPreset(stored) {
    const services = await openList({ stored: { ...TWO_PRESETS, ...stored } });
    await pressControl(/^Old, /);
    return services;
  }

  test('shows its name and stored mix, also after a restart', async () => {
    await restartApp(await loadOldPreset());

    expect(screen.getByRole('header', { name: 'Preset: Old' })).toBeOnTheScreen();
    expect(readBlend()).toEqual({ Black: 90, BOOST: 10 });
  });

  test('is recomputed when an input changes', async () => {
    await loadOldPreset();
    await turnToChoice('Thickness', 'Thin');

    expect(readBlend()).toEqual({ Black: 65, V3: 35 });
  });

  test.each([
    [
      'is recomputed when a product is disabled',
      'Use in Mixer: Zero.TT',
      'switch',
      { Black: 50, V3: 50 },
    ],
    ['stays when a product is pinned', 'Pin V3', 'button', { Black: 90, BOOST: 10 }],
  ])('%s', async (_title, name, role, expected) => {
    await loadOldPreset();
    await pressControl('Products');
    await pressControl(name, role);
    await goBack();

    expect(readBlend()).toEqual(expected);
  });

  test('flags a disabled product and keeps its spoke in the Lab', async () => {
    await loadOldPreset({ 'view.v1': 'lab', ...storeProducts({ disabled: ['boost'] }) });

    expect(screen.getByText('Turned off in Products: BOOST')).toBeOnTheScreen();
    expect(readBlend().BOOST).toBe(10);
  });

  test('follows a rename', async () => {
    await loadOldPreset();
    await pressControl('Presets');
    await renamePreset('Old', 'Older');
    await goBack();

    expect(screen.getByRole('header', { name: 'Preset: Older' })).toBeOnTheScreen();
  });
});

describe('commands', () => {
  test.each([
    ['its own name in another case is no duplicate', 'OLD', ['New', 'OLD']],
    ['the name of another preset gets a suffix', 'new', ['New', 'new (2)']],
  ])('on rename, %s', async (_title, name, expected) => {
    await openList();
    await renamePreset('Old', name);

    expect(readPresetNames()).toEqual(expected);
  });

  test('a blank rename is refused inline', async () => {
    await openList();
    await renamePreset('Old', '  ');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('a cancelled deletion keeps the preset', async () => {
    await openList();
    await runPresetCommand('Old', 'delete');
    await pressControl('Cancel');

    expect(readPresetNames()).toEqual(['New', 'Old']);
  });

  test('a long press offers the commands without a swipe', async () => {
    await openList();
    fireEvent(getPresetCard('Old'), 'longPress');
    await pressControl('Rename');

    expect(screen.getByLabelText('Preset name')).toHaveDisplayValue('Old');
  });

  test('a shared file has a safe name and the untouched name inside', async () => {
    const { presetFiles } = await openList({ stored: storePresets({ name: 'Rock 2027/01/10' }) });
    await runPresetCommand('Rock 2027/01/10', 'share');
    const [{ fileName, bytes }] = presetFiles.sharedFiles;

    expect([fileName, JSON.parse(bytes).name]).toEqual(['Rock 2027-01-10.tpp', 'Rock 2027/01/10']);
  });

  test('a failed share says so', async () => {
    const { presetFiles } = await openList();
    presetFiles.shareFile.mockRejectedValue(new Error('Disk full'));
    await runPresetCommand('Old', 'share');

    expect(screen.getByText(/Couldn’t share/)).toBeOnTheScreen();
  });
});

describe('storage faults', () => {
  function createStorageWithCorruptPreset() {
    const storage = createMemoryStorage(TWO_PRESETS);
    storage.entries.set('preset.v1.corrupt', '{"id":"corr');
    return storage;
  }

  test('a corrupt preset is counted and hides no other', async () => {
    await openList({ storage: createStorageWithCorruptPreset() });

    expect(readPresetNames()).toEqual(['New', 'Old']);
    expect(screen.getByText(/^1 preset couldn’t be read/)).toBeOnTheScreen();
  });

  test('a corrupt preset stays in storage through other edits', async () => {
    const { storage } = await openList({ storage: createStorageWithCorruptPreset() });
    await deletePreset('Old');
    await renamePreset('New', 'Newer');

    expect(storage.entries.get('preset.v1.corrupt')).toBe('{"id":"corr');
  });

  test('a failed batch read falls back to one read for each preset', async () => {
    const storage = createMemoryStorage(TWO_PRESETS);
    storage.multiGet.mockRejectedValue(new Error('Row too big'));
    await openList({ storage });

    expect(readPresetNames()).toEqual(['New', 'Old']);
  });

  test('a failed read at launch can be retried', async () => {
    const storage = createMemoryStorage(TWO_PRESETS);
    storage.getAllKeys.mockRejectedValueOnce(new Error('I/O error'));
    await openList({ storage });
    await pressControl('Try again');

    expect(readPresetNames()).toEqual(['New', 'Old']);
  });

  test('a save after a failed read at launch keeps the stored presets', async () => {
    const storage = createMemoryStorage(TWO_PRESETS);
    storage.getAllKeys.mockRejectedValueOnce(new Error('I/O error'));
    await launchApp({ storage });
    await savePreset('Old');

    expect(readStoredPresets(storage).map(({ name }) => name)).toEqual(['Old', 'New', 'Old (2)']);
  });

  test('a failed deletion says so and keeps the preset', async () => {
    const { storage } = await openList();
    storage.removeItem.mockRejectedValue(new Error('I/O error'));
    await deletePreset('Old');

    expect(screen.getByText(/Couldn’t delete/)).toBeOnTheScreen();
    expect(readPresetNames()).toEqual(['New', 'Old']);
  });

  test('two quick renames to one name on slow storage both land, with distinct names', async () => {
    const { storage } = await openList();
    storage.setItem.mockImplementation(async (key, text) => {
      await new Promise((resolve) => setTimeout(resolve, 500));
      storage.entries.set(key, text);
    });
    await renamePreset('Old', 'Same');
    await renamePreset('New', 'Same');
    await advanceTime(1000);

    expect(readStoredPresets(storage).map(({ name }) => name)).toEqual(['Same', 'Same (2)']);
  });

  test('the Mixer does not wait for the presets', async () => {
    const storage = createMemoryStorage(TWO_PRESETS);
    storage.getAllKeys.mockReturnValue(new Promise(() => {}));
    await launchApp({ storage });

    expect(readBlend()).toEqual({ Black: 50, V3: 50 });
  });
});
