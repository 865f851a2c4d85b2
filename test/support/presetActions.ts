import { act, screen } from '@testing-library/react-native';

import { advanceTime } from './launchApp';
import { performAccessibilityAction, pressControl, readLabel, typeText } from './userActions';

export function readPresetNames() {
  return screen.queryAllByTestId('preset-card').map((card) => readLabel(card).split(', ')[0]);
}

export function readStoredPresets(storage) {
  return [...storage.entries]
    .filter(([key]) => key.startsWith('preset.'))
    .map(([, text]) => JSON.parse(text));
}

export function getPresetCard(name) {
  return screen.getAllByTestId('preset-card')[readPresetNames().indexOf(name)];
}

async function submitPresetName(name) {
  await typeText('Preset name', name);
  await pressControl('Save');
}

export async function savePreset(name) {
  await pressControl('Save preset');
  await submitPresetName(name);
}

export async function runPresetCommand(name, command) {
  await performAccessibilityAction(getPresetCard(name), command);
}

export async function renamePreset(name, newName) {
  await runPresetCommand(name, 'rename');
  await submitPresetName(newName);
}

export async function deletePreset(name) {
  await runPresetCommand(name, 'delete');
  await pressControl('Delete');
}

export async function openFile({ presetFiles }, content) {
  await act(() => presetFiles.openFile(content));
  await advanceTime();
}
