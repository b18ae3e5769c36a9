import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

export const SAVE_ERROR = "Couldn't save — storage may be full";

/** Longer than a double tap, so that consecutive actions count as separate ones. */
const ACTION_INTERVAL_MS = 400;

const backListeners = new Set();
const appStateListeners = new Set();

function createSubscriber(listeners) {
  return (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

jest.spyOn(BackHandler, 'addEventListener').mockImplementation(createSubscriber(backListeners));
jest.spyOn(AppState, 'addEventListener').mockImplementation(createSubscriber(appStateListeners));

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets queries, writes and the timers that they start run to their end. */
export async function waitUntilIdle() {
  await advanceTime(0);
  await advanceTime(ACTION_INTERVAL_MS);
}

/** An accessible name is the visible label, optionally followed by a comma and details. */
function matchLabel(label) {
  if (label instanceof RegExp) return label;
  return new RegExp(`^${label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
}

export function queryButton(label) {
  return screen.queryByRole('button', { name: matchLabel(label) });
}

/** Of several matches, the last is the one in the open dialog. */
export function getControl(role, label) {
  return screen.getAllByRole(role, { name: matchLabel(label) }).at(-1);
}

function getRadios(groupLabel) {
  const group = screen
    .getAllByLabelText(groupLabel)
    .find(({ props }) => props.role === 'radiogroup');
  return within(group);
}

export function getRadio(groupLabel, label) {
  return getRadios(groupLabel).getByRole('radio', { name: matchLabel(label) });
}

export function getField(label) {
  return screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
}

export async function pressElement(element) {
  fireEvent.press(element);
  await waitUntilIdle();
}

export async function pressButtons(...labels) {
  for (const label of labels) await pressElement(getControl('button', label));
}

export async function pressElementTwice(element) {
  fireEvent.press(element);
  await pressElement(element);
}

export function chooseOption(groupLabel, label) {
  return pressElement(getRadio(groupLabel, label));
}

export async function enterText(label, text) {
  fireEvent.changeText(getField(label), text);
  await waitUntilIdle();
}

/** Presses the button that opens a picker, and confirms `localTime` in it. */
export async function pickDate(buttonLabel, localTime) {
  await pressButtons(buttonLabel);
  await enterText('Picked time', localTime);
  await pressButtons('Done');
}

export async function triggerEvent(emitEvent) {
  await act(async () => emitEvent());
  await waitUntilIdle();
}

export function pressSystemBack() {
  return triggerEvent(() => [...backListeners].reverse().some((listener) => listener()));
}

export function returnToForeground() {
  return triggerEvent(() => appStateListeners.forEach((listener) => listener('active')));
}

export function listLabels(role, label) {
  return screen.queryAllByRole(role, { name: label }).map(({ props }) => props.accessibilityLabel);
}

/** Touches `element` at the first `[x, y]` point, moves through the others, and lifts. */
export async function dragOnElement(element, ...points) {
  const createEvent = ([x, y]) => ({ nativeEvent: { pageX: x, locationX: x, pageY: y } });
  await triggerEvent(() => {
    fireEvent(element, 'responderGrant', createEvent(points[0]));
    for (const point of points.slice(1)) fireEvent(element, 'responderMove', createEvent(point));
    fireEvent(element, 'responderRelease', createEvent(points.at(-1)));
  });
}
