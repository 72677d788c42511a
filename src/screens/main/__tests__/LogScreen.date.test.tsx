import { screen } from '@testing-library/react-native';

import { createDeviceWithChallenge } from '../../../../test/device';
import { launchChallenge } from '../../../../test/journeys';
import {
  confirmPicker,
  fillField,
  getHeading,
  getRadio,
  passMidnight,
  pressControl,
  renderAppBeforeMidnight,
} from '../../../../test/renderApp';
import { toInstant, toLocalDate } from '../../../domain/calendar';

const getWeightField = () => screen.getByLabelText('Weight');

describe('on day 3', () => {
  beforeEach(async () => {
    await launchChallenge({ dayIndex: 3, weights: { 2: 69.6 } });
    await pressControl('Log weight');
  });

  test('the week strip offers the start date to today and marks logged days', () => {
    const enabledDays = screen.getAllByRole('radio', { disabled: false });

    expect(enabledDays.map(day => day.props.accessibilityLabel)).toEqual([
      'Fri, Jan 8, logged',
      'Sat, Jan 9',
      'Sun, Jan 10, logged',
      'Mon, Jan 11',
    ]);
  });

  test('the date picker offers the start date to today', async () => {
    await pressControl('Choose a date');

    const { minimumDate, maximumDate } =
      screen.getByTestId('date-time-picker').props;
    expect(toLocalDate(minimumDate)).toBe('2027-01-08');
    expect(toLocalDate(maximumDate)).toBe('2027-01-11');
  });

  test('an unedited weight follows the selected date', async () => {
    await pressControl(/^Fri, Jan 8/, 'radio');

    expect(getWeightField()).toHaveDisplayValue('70.0');
  });

  test('a date change alone closes without a question', async () => {
    await pressControl(/^Fri, Jan 8/, 'radio');

    await pressControl('Close');

    expect(getHeading('57 days left')).toBeOnTheScreen();
  });

  test('edited fields keep their text when the date changes', async () => {
    await fillField('Weight', '69.8');
    await fillField('Waist', '84');

    await pressControl('Sat, Jan 9', 'radio');

    expect(getWeightField()).toHaveDisplayValue('69.8');
    expect(screen.getByLabelText('Waist')).toHaveDisplayValue('84');
  });

  test('an edited weight survives a date whose own weight is the same', async () => {
    await fillField('Weight', '70.0');

    await pressControl('Sat, Jan 9', 'radio');
    await pressControl('Mon, Jan 11', 'radio');

    expect(getWeightField()).toHaveDisplayValue('70.0');
  });

  test('an edit is still guarded after a date change', async () => {
    await fillField('Weight', '69.8');
    await pressControl('Sat, Jan 9', 'radio');

    await pressControl('Close');

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });

  test('a backfilled weight joins the streak without becoming the current weight', async () => {
    await pressControl('Sat, Jan 9', 'radio');

    await fillField('Weight', '69.9');
    await pressControl('Save');

    expect(screen.getByLabelText('3-day streak')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^You: 69\.6 kg/)).toBeOnTheScreen();
  });
});

test('the week strip moves to a picked date', async () => {
  await launchChallenge({ dayIndex: 30 });
  await pressControl('Log weight');
  await pressControl('Choose a date');

  await confirmPicker(toInstant('2027-01-13'));

  expect(getRadio('Wed, Jan 13')).toBeChecked();
});

describe('midnight with Log open', () => {
  let device;

  beforeEach(async () => {
    device = await createDeviceWithChallenge({ dayIndex: 3 });
    await renderAppBeforeMidnight(device, 3);
    await pressControl('Log weight');
  });

  test('moves an untouched form to the new day', async () => {
    await passMidnight(device, 4);

    expect(screen.getByText('Today, Jan 12')).toBeOnTheScreen();
  });

  test('saves an edited form for the date that it shows', async () => {
    await fillField('Weight', '69.4');

    await passMidnight(device, 4);
    expect(screen.getByText('Yesterday, Jan 11')).toBeOnTheScreen();

    await pressControl('Save');
    expect(
      device.connection.selectRows(
        'SELECT date FROM WeightEntry WHERE weightKg = 69.4'
      )
    ).toEqual([{ date: '2027-01-11' }]);
  });
});
