import { fireEvent, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { createFakeWeather, WEATHER_SCENARIOS } from '../../dev/fakeWeather';
import { sumValues } from '../../src/domain/numbers';
import { advanceTime, launchApp, restartApp } from '../support/launchApp';
import { dragRing, readBlend, tapPoint } from '../support/mixerActions';
import {
  deletePreset,
  getPresetCard,
  openFile,
  readPresetNames,
  readStoredPresets,
  renamePreset,
  savePreset,
} from '../support/presetActions';
import { createTppText } from '../support/storedState';
import {
  goBack,
  leaveForeground,
  pressControl,
  selectSegment,
  typeText,
} from '../support/userActions';

const ACTION_COUNT = 500;
const NAMES = ['Crag A', 'crag a', '御岳', 'x'.repeat(40), 'Rock 2027/01/10'];

const pickItem = (items, number) => items[number % items.length];

/** Returns the actions of a user. Each starts and ends on the Mixer, and updates `savedNames`. */
function createActions(services, savedNames) {
  const readToastName = () =>
    /“(.+)”/.exec(screen.getByText(/^(Saved|Renamed to) “/).props.children)[1];

  const withListedPreset = (runAction) => async (number) => {
    if (savedNames.size === 0) return;
    await pressControl('Presets');
    await runAction(pickItem(readPresetNames(), number), number);
  };

  async function turnControl(number) {
    await pressControl(
      pickItem(
        [
          /^Style:/,
          /^Skin:/,
          /^Thickness:/,
          /^Season:/,
          /^Humidity:/,
          /^Temperature:/,
          /^Wind:/,
          /^Damp rock:/,
        ],
        number,
      ),
    );
    if (screen.queryByTestId('ruler')) await tapPoint('ruler', { x: number % 390, y: 20 });
    else await dragRing('inner', (number % 141) - 70);
  }

  return [
    turnControl,
    turnControl,
    turnControl,
    (number) => selectSegment(pickItem(['Mixer', 'Lab'], number)),
    async (number) => {
      await pressControl('Weather');
      await pressControl('Close');
      if (number % 2 === 0 && screen.queryByLabelText(/^Undo/)) await pressControl(/^Undo/);
    },
    async (number) => {
      if (!screen.queryByLabelText('Weigh it out')) return;
      await pressControl('Weigh it out');
      if (screen.queryByLabelText('Batch weight in grams'))
        await typeText('Batch weight in grams', String(number % 1200));
      await pressControl('Done');
    },
    async (number) => {
      if (Object.keys(readBlend()).length === 0) return;
      await savePreset(pickItem(NAMES, number));
      savedNames.add(readToastName());
    },
    async (number) => {
      await openFile(services, createTppText({ name: pickItem(NAMES, number) }));
      await pressControl('Save');
      savedNames.add(readToastName());
      await goBack();
    },
    withListedPreset(async (name) => {
      fireEvent.press(getPresetCard(name));
      await advanceTime();
    }),
    withListedPreset(async (name, number) => {
      await renamePreset(name, pickItem(NAMES, number >> 3));
      savedNames.delete(name);
      savedNames.add(readToastName());
      await goBack();
    }),
    withListedPreset(async (name) => {
      await deletePreset(name);
      savedNames.delete(name);
      await goBack();
    }),
    async (number) => {
      await pressControl('Products');
      fireEvent.press(pickItem(screen.getAllByRole('switch'), number));
      fireEvent.press(pickItem(screen.getAllByLabelText(/^(Pin|Unpin) /), number >> 3));
      if (screen.queryByLabelText('Replace')) await pressControl('Replace');
      await goBack();
    },
    async (number) => {
      await pressControl('Settings');
      await selectSegment(pickItem(['°C', '°F', 'km/h', 'mph', 'm/s'], number));
      await goBack();
    },
    async (number) => {
      if (number % 2 === 0) await leaveForeground();
      await restartApp(services);
    },
  ];
}

test(`a seeded walk of ${ACTION_COUNT} actions keeps every blend whole and every saved preset`, async () => {
  let weatherScenario = 'clear';
  const services = await launchApp(
    createFakeWeather(
      () => weatherScenario,
      () => new Date(),
    ),
  );
  const savedNames = new Set();
  const actions = createActions(services, savedNames);
  const numberArbitrary = fc.noBias(fc.nat());
  const steps = fc.sample(fc.tuple(numberArbitrary, numberArbitrary), {
    seed: 20270110,
    numRuns: ACTION_COUNT,
  });

  for (const [actionNumber, argumentNumber] of steps) {
    weatherScenario = pickItem(WEATHER_SCENARIOS, argumentNumber);
    await pickItem(actions, actionNumber)(argumentNumber);

    const isEmpty = screen.queryByText('Enable at least one product') !== null;
    expect(sumValues(Object.values(readBlend()))).toBe(isEmpty ? 0 : 100);
    expect(
      readStoredPresets(services.storage)
        .map(({ name }) => name)
        .sort(),
    ).toEqual([...savedNames].sort());
  }

  expect(savedNames.size).toBeGreaterThan(10);
}, 900_000);
