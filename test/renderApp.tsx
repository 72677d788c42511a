import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { App } from '../src/App';
// Imported here so that transforming the chart library is not charged to a test.
import '../src/screens/main/GraphsScreen';
import { WindowProviders } from '../src/WindowProviders';

/** Long enough for a dialog to close and a screen transition to end. */
const SETTLE_TIME_MS = 1000;
/** Jest's default of 16 ms spends much of a test on the looping animations. */
const FRAME_INTERVAL_MS = 64;

globalThis.requestAnimationFrame = callback =>
  setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS);
globalThis.cancelAnimationFrame = timeout => clearTimeout(timeout);

beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['requestAnimationFrame', 'cancelAnimationFrame'],
  });
  AppState.addEventListener.mockClear();
  AccessibilityInfo.announceForAccessibility.mockClear();
});

afterEach(() => jest.useRealTimers());

export function advanceTimers(durationMs = SETTLE_TIME_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app on `device` and waits for its first screen. */
export async function renderApp(device) {
  render(<App services={device} />, { wrapper: WindowProviders });
  await advanceTimers(0);
  await advanceTimers();
}

export async function relaunchApp(device) {
  screen.unmount();
  await renderApp(device);
}

export async function returnToForeground() {
  await act(async () => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') listener('active');
    }
  });
  await advanceTimers();
}

/** Presses a control, then waits for its effects. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
  await advanceTimers();
}

/** Presses a button twice before the app can render, then waits for the effects. */
export async function doubleTapButton(name) {
  const button = getButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTimers();
  await advanceTimers();
}

/** Replaces the text of a field. */
export async function fillField(label, text) {
  await userEvent.clear(screen.getByLabelText(label));
  await userEvent.type(screen.getByLabelText(label), text);
}

export async function confirmPicker(instant) {
  const { onClose, onConfirm } = screen.getByTestId('date-time-picker').props;
  await act(async () => {
    onClose();
    onConfirm(instant);
  });
  await advanceTimers();
}

/** Launches the app one second before the end of `dayIndex`. */
export async function renderAppBeforeMidnight(device, dayIndex) {
  device.setClock(dayIndex, '23:59');
  device.clock.getNow().setSeconds(59);
  await renderApp(device);
}

/** Starts `dayIndex` in an app launched by renderAppBeforeMidnight(). */
export async function passMidnight(device, dayIndex) {
  device.setClock(dayIndex, '00:00');
  await advanceTimers();
  await advanceTimers();
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

export function getRadio(name) {
  return screen.getByRole('radio', { name });
}

/** Returns the messages sent to the screen reader during this test, in order. */
export function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}
