import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './launchApp';
import { readLabel } from './userActions';
import { CHOICE_DEGREES, getRingPoint } from './wheelPoints';
import { PARAMETER_STEP_DEGREES } from '../../src/features/mixer/wheel/wheelGeometry';

const FRAME_MS = 17;
const COAST_MS = 800;
const PARAMETER_NAMES = [
  'Style',
  'Skin',
  'Thickness',
  'Season',
  'Humidity',
  'Temperature',
  'Wind',
  'Damp rock',
];
const CHOICES = {
  Style: ['Rock', 'Gym', 'Comp'],
  Skin: ['Dry', 'Normal', 'Sweaty'],
  Thickness: ['Very thin', 'Thin', 'Medium', 'Thick', 'Very thick'],
  Season: ['Spring', 'Summer', 'Autumn', 'Winter'],
  'Damp rock': ['No', 'Yes'],
};

/** Returns the blend on screen, in the Mixer or the Lab, as percentages by product name. */
export function readBlend() {
  const labels = screen.queryAllByTestId(/^(blend-row|spoke-label)$/).map(readLabel);
  return Object.fromEntries(
    labels
      .map((label) => /^(.+?)(?:, |、)(\d+)%$/.exec(label))
      .map(([, name, percent]) => [name, Number(percent)]),
  );
}

/** Returns the eight inputs on screen, by parameter name. */
export function readConditions() {
  return Object.fromEntries(
    PARAMETER_NAMES.map((name) =>
      readLabel(screen.getByLabelText(new RegExp(`^${name}: `))).split(': '),
    ),
  );
}

export function readSelectedParameter() {
  return screen.getByRole('adjustable', { name: 'Condition to set' }).props['aria-valuetext'];
}

export function getWheelPoint(ring, degrees) {
  return getRingPoint(StyleSheet.flatten(screen.getByTestId('wheel').props.style), ring, degrees);
}

/** Puts a finger down on the wheel or the ruler. Unlike `fireGestureHandler`, it can stay down. */
export async function pressFinger(surface, startPoint) {
  const { handlerTag } = getByGestureTestId(`${surface}-pan`);
  let state = State.UNDETERMINED;
  let point = startPoint;

  async function emit(nextState, velocity = { velocityX: 0, velocityY: 0 }) {
    const event = { handlerTag, state: nextState, ...point, ...velocity };
    const isChange = nextState !== state;
    act(() => {
      if (isChange)
        DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState: state });
      else DeviceEventEmitter.emit('onGestureHandlerEvent', event);
    });
    state = nextState;
    await advanceTime(2 * FRAME_MS);
  }

  await emit(State.BEGAN);
  return {
    async moveTo(nextPoint) {
      point = nextPoint;
      if (state === State.BEGAN) await emit(State.ACTIVE);
      await emit(State.ACTIVE);
    },
    lift: (velocityX = 0) =>
      emit(state === State.ACTIVE ? State.END : State.FAILED, { velocityX, velocityY: 0 }),
  };
}

export async function waitForRest() {
  await advanceTime(COAST_MS);
}

export async function tapPoint(surface, point) {
  act(() => fireGestureHandler(getByGestureTestId(`${surface}-tap`), [point]));
  await waitForRest();
}

/** Drags a ring so that the step `degrees` after the marker comes to it. */
export async function dragRing(ring, degrees) {
  const finger = await pressFinger('wheel', getWheelPoint(ring, degrees / 2));
  await finger.moveTo(getWheelPoint(ring, -degrees / 2));
  await finger.lift();
  await waitForRest();
}

export async function turnToParameter(name) {
  while (readSelectedParameter() !== name) {
    const stepCount =
      PARAMETER_NAMES.indexOf(name) - PARAMETER_NAMES.indexOf(readSelectedParameter());
    await dragRing(
      'outer',
      Math.sign(stepCount) * Math.min(4, Math.abs(stepCount)) * PARAMETER_STEP_DEGREES,
    );
  }
}

/** Sets a parameter with named values by dragging the outer ring and then the inner ring. */
export async function turnToChoice(name, value) {
  await turnToParameter(name);
  const stepCount = CHOICES[name].indexOf(value) - CHOICES[name].indexOf(readConditions()[name]);
  await dragRing('inner', stepCount * CHOICE_DEGREES);
}
