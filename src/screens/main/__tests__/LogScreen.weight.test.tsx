import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { launchChallenge } from '../../../../test/journeys';
import {
  advanceTimers,
  fillField,
  getRadio,
  listAnnouncements,
  pressControl,
} from '../../../../test/renderApp';

let device;

const getWeightField = () => screen.getByLabelText('Weight');

/** Drags the ruler and releases it. A tick is 12 points wide. */
async function releaseRuler(translationX, velocityX = 0) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('ruler-pan'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX },
    ])
  );
}

async function dragRuler(translationX, velocityX) {
  await releaseRuler(translationX, velocityX);
  // Short intervals let the form render the ticks that the ruler passes.
  for (let elapsedMs = 0; elapsedMs < 800; elapsedMs += 100) {
    await advanceTimers(100);
  }
}

beforeEach(async () => {
  device = await launchChallenge({ dayIndex: 3, weights: { 2: 69.6 } });
  await pressControl('Log weight');
});

test('the form opens on today with the last weight', () => {
  expect(getRadio('Mon, Jan 11')).toBeChecked();
  expect(getWeightField()).toHaveDisplayValue('69.6');
});

test('a weight is saved from Home in three gestures', async () => {
  await dragRuler(36);
  await pressControl('Save');

  expect(screen.getByLabelText(/^You: 69\.3 kg/)).toBeOnTheScreen();
});

describe('the steppers', () => {
  test.each([
    ['Increase by 0.1 kg', '69.7'],
    ['Decrease by 0.1 kg', '69.5'],
  ])('"%s" gives %s', async (name, expectedText) => {
    await pressControl(name);

    expect(getWeightField()).toHaveDisplayValue(expectedText);
  });

  test('continue from a typed weight', async () => {
    await fillField('Weight', '68,9');

    await pressControl('Increase by 0.1 kg');

    expect(getWeightField()).toHaveDisplayValue('69.0');
  });

  test('stop at 300 kg', async () => {
    await fillField('Weight', '300');

    await pressControl('Increase by 0.1 kg');

    expect(getWeightField()).toHaveDisplayValue('300.0');
  });
});

describe('typing', () => {
  test('moves the ruler and updates the comparison', async () => {
    await fillField('Weight', '69,2');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: '69.2 kg',
    });
    expect(screen.getByText('0.4 kg less than yesterday')).toBeOnTheScreen();
  });

  test.each([
    ['Weight', '', 'Enter your weight.'],
    ['Weight', '29.9', 'Weight must be between 30 and 300 kg.'],
    ['Waist', '8o', 'Waist must be a number, like 84.5.'],
  ])('%s "%s" is refused, announced and kept', async (label, text, message) => {
    await fillField(label, text);

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(listAnnouncements()).toEqual([message]);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });
});

describe('the ruler', () => {
  test('snaps to the nearest tick', async () => {
    await dragRuler(-29);

    expect(getWeightField()).toHaveDisplayValue('69.8');
  });

  test('plays haptics as the weight changes', async () => {
    await dragRuler(-12);

    expect(device.haptics.playSelection).toHaveBeenCalled();
  });

  test('travels further after a fling', async () => {
    await dragRuler(-24, -1000);

    expect(getWeightField()).toHaveDisplayValue('70.8');
  });

  test('continues from a typed weight and stops at 30 kg', async () => {
    await fillField('Weight', '30.2');
    await advanceTimers();

    await dragRuler(120);

    expect(getWeightField()).toHaveDisplayValue('30.0');
  });

  test('does not undo a stepper pressed while it is settling', async () => {
    await releaseRuler(-29);
    await screen.findByDisplayValue('69.8');

    await pressControl('Increase by 0.1 kg');

    expect(getWeightField()).toHaveDisplayValue('69.9');
  });

  test.each([
    ['increment', '69.7'],
    ['decrement', '69.5'],
  ])(
    'answers a screen reader’s %s action',
    async (actionName, expectedText) => {
      fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
        nativeEvent: { actionName },
      });
      await advanceTimers();

      expect(getWeightField()).toHaveDisplayValue(expectedText);
    }
  );

  test('does not re-render its mounted ticks during a drag', async () => {
    // A render gives an element a new props object.
    const getTickLabelProps = () =>
      screen.getByText('70', { includeHiddenElements: true }).props;
    const initialProps = getTickLabelProps();

    await dragRuler(-120);

    expect(getWeightField()).toHaveDisplayValue('70.6');
    expect(getTickLabelProps()).toBe(initialProps);
  });
});
