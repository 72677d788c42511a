import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../src/App';
// Imported here so that transforming the chart library is not charged to a test.
import '../src/screens/main/GraphsScreen';
import { WindowProviders } from '../src/WindowProviders';

/** Long enough for a dialog to close and a screen transition to end. */
const SETTLE_TIME_MS = 1000;

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
});

afterEach(() => jest.useRealTimers());

export function advanceTimers(durationMs = SETTLE_TIME_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app on `device` and waits for its first screen. */
export async function renderApp(device) {
  render(<App services={device} />, { wrapper: WindowProviders });
  await advanceTimers(0);
  await advanceTimers(0);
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
