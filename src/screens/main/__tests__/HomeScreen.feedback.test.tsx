import { screen } from '@testing-library/react-native';

import { getDateOfDay } from '../../../../test/builders';
import { launchChallenge, logWeight } from '../../../../test/journeys';
import {
  getButton,
  getHeading,
  listAnnouncements,
  pressControl,
  queryButton,
  relaunchApp,
  returnToForeground,
} from '../../../../test/renderApp';
import { BUDDY_VOICES } from '../../../domain/buddy/voices';

const { occasionLines } = BUDDY_VOICES.beginner;

/** Returns those of Mochi's lines for `occasion` that are on the screen. */
function listVisibleLines(occasion) {
  return occasionLines[occasion].filter(line => screen.queryByText(line));
}

test.each([
  ['69.8', 'savedLower'],
  ['70.0', 'savedSame'],
  ['70.4', 'savedHigher'],
])(
  'the buddy reacts to %s kg after 70.0 with a %s line',
  async (weight, occasion) => {
    await launchChallenge({ dayIndex: 1 });

    await logWeight(weight);

    expect(listVisibleLines(occasion)).toHaveLength(1);
  }
);

describe('a celebration', () => {
  test('compares a new stage with the one before', async () => {
    await launchChallenge({ dayIndex: 20 });

    await logWeight('68.7');

    expect(getHeading('A new look!')).toBeOnTheScreen();
    expect(screen.getByLabelText('Stage 0 Before')).toBeOnTheScreen();
    expect(screen.getByLabelText('Stage 1 Now')).toBeOnTheScreen();
  });

  test('marks a goal reached early', async () => {
    await launchChallenge({ dayIndex: 50, weights: { 49: 65.2 } });

    await logWeight('65');

    expect(getHeading('You reached your goal!')).toBeOnTheScreen();
    expect(
      screen.getByText('5.0 kg down, with 10 days to spare.')
    ).toBeOnTheScreen();
  });

  test('does not return when Home is shown again', async () => {
    await launchChallenge({ dayIndex: 20 });
    await logWeight('68.7');
    await pressControl('Continue');

    await pressControl('History');
    await pressControl('Back');

    expect(screen.queryByText('A new look!')).toBeNull();
  });

  test('is not repeated for a stage that was reached before', async () => {
    await launchChallenge({ dayIndex: 20, weights: { 18: 68.7, 19: 69 } });

    await logWeight('68.6');

    expect(screen.getByRole('img', { name: 'You, stage 1' })).toBeOnTheScreen();
    expect(screen.queryByText('A new look!')).toBeNull();
  });

  test('is withheld under the safety warning', async () => {
    await launchChallenge({ dayIndex: 10 });

    await logWeight('65');

    expect(screen.getByText('Time to ease off')).toBeOnTheScreen();
    expect(screen.queryByText('You reached your goal!')).toBeNull();
    expect(listVisibleLines('savedLower')).toEqual([]);
  });
});

describe('yesterday’s result', () => {
  const DAY_AFTER_WIN = {
    dayIndex: 1,
    readings: { 0: { steps: 9000, activeKcal: 400 } },
  };

  test.each([
    [9000, 400, 'You won yesterday, 2–0'],
    [9000, 100, 'Yesterday was a draw, 1–1'],
    [1000, 100, 'Mochi took yesterday, 0–2'],
  ])(
    'for %i steps and %i kcal is shown and announced as "%s"',
    async (steps, activeKcal, title) => {
      await launchChallenge({
        dayIndex: 1,
        readings: { 0: { steps, activeKcal } },
      });

      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(listAnnouncements()).toEqual([title]);
    }
  );

  test('is shown, with haptics, on the first open only', async () => {
    const device = await launchChallenge(DAY_AFTER_WIN);

    await relaunchApp(device);

    expect(screen.queryByText('You won yesterday, 2–0')).toBeNull();
    expect(device.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  test('stays dismissed', async () => {
    await launchChallenge(DAY_AFTER_WIN);

    await pressControl('Dismiss');
    await returnToForeground();

    expect(screen.queryByText('You won yesterday, 2–0')).toBeNull();
  });

  test('is omitted for a day without data', async () => {
    const device = await launchChallenge({ dayIndex: 1 });

    expect(queryButton('Dismiss')).toBeNull();
    expect(device.haptics.playImpact).not.toHaveBeenCalled();
  });
});

describe('the welcome', () => {
  test('greets someone back after a week away', async () => {
    await launchChallenge({
      dayIndex: 8,
      settings: { lastOpenDate: getDateOfDay(1) },
    });

    expect(screen.getByText('Welcome back!')).toBeOnTheScreen();
  });

  test('is omitted for someone who opened the app yesterday', async () => {
    await launchChallenge({
      dayIndex: 8,
      settings: { lastOpenDate: getDateOfDay(7) },
    });

    expect(screen.queryByText('Welcome back!')).toBeNull();
  });
});

test('the welcome and yesterday’s result add no gesture before logging', async () => {
  await launchChallenge({
    dayIndex: 8,
    settings: { lastOpenDate: getDateOfDay(1) },
    readings: { 7: { steps: 9000 } },
  });
  expect(screen.getAllByRole('button', { name: 'Dismiss' })).toHaveLength(2);

  await pressControl('Log weight');
  expect(getButton('Save')).toBeEnabled();
});
