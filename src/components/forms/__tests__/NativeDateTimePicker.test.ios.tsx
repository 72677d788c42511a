import { fireEvent, render, screen } from '@testing-library/react-native';

import { advanceTimers, pressControl } from '../../../../test/renderApp';
import { WindowProviders } from '../../../WindowProviders';
import { NativeDateTimePicker } from '../NativeDateTimePicker';

const MINIMUM_DATE = new Date(2027, 0, 8);
const INITIAL_DATE = new Date(2027, 0, 10);
const SELECTED_DATE = new Date(2027, 0, 12);
const MAXIMUM_DATE = new Date(2027, 0, 20);

async function renderPicker() {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  render(
    <NativeDateTimePicker
      mode="date"
      title="Choose a date"
      value={INITIAL_DATE}
      minimumDate={MINIMUM_DATE}
      maximumDate={MAXIMUM_DATE}
      {...handlers}
    />,
    { wrapper: WindowProviders }
  );
  await advanceTimers();
  return handlers;
}

function selectDate(date) {
  fireEvent(screen.getByTestId('system-picker'), 'change', {
    nativeEvent: { timestamp: date.getTime() },
  });
}

test('the system picker receives the value and both limits', async () => {
  await renderPicker();

  expect(screen.getByTestId('system-picker').props).toMatchObject({
    date: INITIAL_DATE.getTime(),
    minimumDate: MINIMUM_DATE.getTime(),
    maximumDate: MAXIMUM_DATE.getTime(),
  });
});

test('Done confirms the selected date and closes', async () => {
  const { onConfirm, onClose } = await renderPicker();
  selectDate(SELECTED_DATE);

  await pressControl('Done');

  expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Cancel closes without confirming the selected date', async () => {
  const { onConfirm, onClose } = await renderPicker();
  selectDate(SELECTED_DATE);

  await pressControl('Cancel');

  expect(onConfirm).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
});
