import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime } from './launchApp';

export async function pressControl(name, role = 'button') {
  // A sheet comes after the screen that it covers.
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

/** On iOS the control is one native view, so the change event is the common ground. */
export async function selectSegment(label) {
  const control = screen
    .UNSAFE_getAllByType(SegmentedControl.type ?? SegmentedControl)
    .findLast(({ props }) => props.values.includes(label));
  const selectedSegmentIndex = control.props.values.indexOf(label);
  fireEvent(control, 'change', { nativeEvent: { selectedSegmentIndex, value: label } });
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function performAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

/** Sends what the native stack sends after its back button or gesture. */
export async function goBack() {
  const topScreen = screen.UNSAFE_root.findAll((node) => node.type === 'RNSScreen').at(-1);
  fireEvent(topScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } });
  await advanceTime();
}

export async function leaveForeground() {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  act(() => listeners.forEach(([, listener]) => listener('background')));
  await advanceTime();
}

export function readLabel({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}
