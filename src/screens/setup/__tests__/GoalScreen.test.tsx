import { screen } from '@testing-library/react-native';

import { createDeviceWithHistory } from '../../../../test/device';
import { submitGoal, submitMeasurements } from '../../../../test/journeys';
import {
  confirmPicker,
  fillField,
  getButton,
  getHeading,
  getRadio,
  pressControl,
  queryButton,
  renderApp,
} from '../../../../test/renderApp';
import { toInstant, toLocalDate } from '../../../domain/calendar';

beforeEach(async () => {
  await renderApp(await createDeviceWithHistory());
  await submitMeasurements();
});

test('the hint shows the valid range', () => {
  expect(
    screen.getByText('From 56.0 to 69.3 kg for your height and weight.')
  ).toBeOnTheScreen();
});

test.each([
  [
    '69.4',
    'A goal is at least 1% below your start weight. Choose 69.3 kg or less.',
  ],
  [
    '55.9',
    'That’s more than 20% below your start weight. Choose 56.0 kg or more.',
  ],
])('a goal of %s is refused and kept', async (text, message) => {
  await submitGoal(text);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Goal weight')).toHaveDisplayValue(text);
});

test('the preselected deadline follows the goal', async () => {
  await fillField('Goal weight', '60');

  expect(getRadio('90 days')).toBeChecked();
});

test('a chosen deadline no longer follows the goal', async () => {
  await pressControl('180 days', 'radio');

  await fillField('Goal weight', '65');

  expect(getRadio('180 days')).toBeChecked();
});

test('the weekly pace follows the goal and the deadline', async () => {
  await fillField('Goal weight', '65');
  expect(screen.getByText('0.6 kg a week')).toBeOnTheScreen();

  await pressControl('180 days', 'radio');
  expect(screen.getByText('0.2 kg a week')).toBeOnTheScreen();
});

test('the date picker offers 28 to 180 days from today', async () => {
  await pressControl('Deadline');

  const { minimumDate, maximumDate } =
    screen.getByTestId('date-time-picker').props;
  expect(toLocalDate(minimumDate)).toBe('2027-02-05');
  expect(toLocalDate(maximumDate)).toBe('2027-07-07');
});

test('a picked date becomes the deadline', async () => {
  await pressControl('Deadline');

  await confirmPicker(toInstant('2027-02-22'));

  expect(getButton('Deadline')).toHaveAccessibilityValue({
    text: 'Mon, Feb 22, in 45 days',
  });
});

describe('a plan faster than recommended', () => {
  beforeEach(async () => {
    await pressControl('28 days', 'radio');
    await submitGoal('64');
  });

  test('needs a confirmation', () => {
    expect(
      screen.getByText(/^1\.5 kg a week is more than we recommend/)
    ).toBeOnTheScreen();
    expect(queryButton('Start with Mochi')).toBeNull();
  });

  test('can move to the earliest recommended deadline', async () => {
    await pressControl('Move deadline to Feb 19');
    await pressControl('Start with Mochi');

    expect(getHeading('42 days left')).toBeOnTheScreen();
  });

  test('can keep its deadline', async () => {
    await pressControl('Keep my deadline');
    await pressControl('Start with Mochi');

    expect(getHeading('28 days left')).toBeOnTheScreen();
  });
});

test('going back and forward keeps the text of both steps', async () => {
  await fillField('Goal weight', '64,5');

  await pressControl('Back');
  expect(screen.getByLabelText('Start weight')).toHaveDisplayValue('70');

  await pressControl('Continue');
  expect(screen.getByLabelText('Goal weight')).toHaveDisplayValue('64,5');
});

test('the range follows a corrected start weight', async () => {
  await pressControl('Back');

  await fillField('Start weight', '80');
  await pressControl('Continue');

  expect(screen.getByText(/^From 64\.0 to 79\.2 kg/)).toBeOnTheScreen();
});
