import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { setFontScale } from '../support/device';
import { launchApp } from '../support/launchApp';
import { readBlend } from '../support/mixerActions';
import { openFile, runPresetCommand } from '../support/presetActions';
import {
  createTppText,
  SIX_PRODUCT_CONDITIONS,
  storeConditions,
  storePresets,
  storeProducts,
} from '../support/storedState';
import {
  performAccessibilityAction,
  pressControl,
  readLabel,
  selectSegment,
} from '../support/userActions';

const STORED = {
  ...storeConditions(SIX_PRODUCT_CONDITIONS),
  ...storePresets({ name: 'Crag A' }),
  ...storeProducts({ pinned: ['black', 'v3', 'zero-tt', 'boost'] }),
};

const pressInOrder =
  (...names) =>
  async () => {
    for (const name of names) await pressControl(name);
  };

const runCommand = (command) => async () => {
  await pressControl('Presets');
  await runPresetCommand('Crag A', command);
};

const SCREENS = Object.entries({
  Mixer: pressInOrder(),
  Lab: () => selectSegment('Lab'),
  Weather: pressInOrder('Weather'),
  'Weigh it out': pressInOrder('Weigh it out'),
  'Save preset': pressInOrder('Save preset'),
  Presets: pressInOrder('Presets'),
  Rename: runCommand('rename'),
  Delete: runCommand('delete'),
  Import: (services) => openFile(services, createTppText()),
  Products: pressInOrder('Products', 'Pin Super.B'),
  'Product detail': pressInOrder('Products', 'V3, Base', 'What they mean'),
  Compare: pressInOrder('Products', 'Compare 4'),
  Settings: pressInOrder('Settings'),
  About: pressInOrder('Settings', 'About Chalkdial'),
});

function findVisibleHosts(predicate) {
  return screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && predicate(node) && !isHiddenFromAccessibility(node),
  );
}

function describeControl(control) {
  const texts = control.findAll((node) => node.type === 'Text' && !isHiddenFromAccessibility(node));
  return {
    role: control.type === 'TextInput' ? 'textbox' : control.props.accessibilityRole,
    name: readLabel(control) ?? texts.flatMap((text) => text.props.children).join(''),
  };
}

describe.each([1, 2])('at font scale %d', (fontScale) => {
  test.each(SCREENS)('every control of %s has a role and a name', async (_name, openScreen) => {
    setFontScale(fontScale);
    await openScreen(await launchApp({ stored: STORED }));
    const controls = findVisibleHosts(
      ({ type, props }) => type === 'TextInput' || props.onClick || props.onAccessibilityAction,
    ).map(describeControl);

    expect(controls).not.toEqual([]);
    expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
  });
});

test('accessibility actions alone lead from the first launch to a shared preset', async () => {
  const { presetFiles } = await launchApp();
  const adjustRing = (name, action) =>
    performAccessibilityAction(screen.getByRole('adjustable', { name }), action);
  await adjustRing('Condition to set', 'decrement');
  await adjustRing('Skin', 'increment');
  expect(readBlend()).toEqual({ Black: 40, V3: 52, 'Super.B': 8 });

  await pressInOrder('Save preset', 'Save', 'Presets')();
  await runPresetCommand('Gym Apr 10', 'share');
  expect(presetFiles.sharedFiles).toMatchObject([{ fileName: 'Gym Apr 10.tpp' }]);
});
