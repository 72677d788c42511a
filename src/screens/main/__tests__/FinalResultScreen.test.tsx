import { screen, userEvent } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  createDeviceWithHistory,
  failCommits,
  setHealthReadings,
} from '../../../../test/device';
import { launchChallenge, submitGoal } from '../../../../test/journeys';
import { dumpTables } from '../../../../test/memoryConnection';
import {
  advanceTimers,
  doubleTapButton,
  fillField,
  getButton,
  getHeading,
  listAnnouncements,
  pressControl,
  queryButton,
  renderApp,
} from '../../../../test/renderApp';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

// Mochi finishes at 65.0 kg and 82.0 cm.
const WIN = { dayIndex: 60, weights: { 60: 64.5 }, waists: { 59: 81 } };
const DRAW = { dayIndex: 60, weights: { 60: 66 }, waists: { 59: 81 } };
const LOSS = { dayIndex: 60, weights: { 60: 66 } };
const REVEAL_INTERVAL_MS = 900;

async function startReveal() {
  await userEvent.press(getButton('Reveal the result'));
  await advanceTimers(0);
}

async function revealResult() {
  await pressControl('Reveal the result');
  await advanceTimers();
  await advanceTimers();
}

const hasConfetti = () =>
  screen.queryByTestId('confetti', { includeHiddenElements: true }) !== null;

beforeEach(() => useReducedMotion.mockReturnValue(false));

describe('the final weigh-in', () => {
  test('opens on the deadline with the values that count and their dates', async () => {
    await launchChallenge(WIN);

    expect(screen.getByText('64.5 kg')).toBeOnTheScreen();
    expect(screen.getByText('Today, Mar 9')).toBeOnTheScreen();
    expect(screen.getByText('81.0 cm')).toBeOnTheScreen();
    expect(screen.getByText('Yesterday, Mar 8')).toBeOnTheScreen();
  });

  test('warns of a forfeit until a waist is logged', async () => {
    await launchChallenge({ dayIndex: 60 });
    expect(screen.getByRole('alert')).toHaveTextContent(
      /the waist bout goes to Mochi/
    );

    await pressControl('Log or correct these');
    await fillField('Waist', '83');
    await pressControl('Save');

    expect(screen.getByText('83.0 cm')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('can be left and opened again from Home', async () => {
    await launchChallenge(WIN);

    await pressControl('Close');
    await pressControl('Go to the final match');

    expect(getButton('Reveal the result')).toBeOnTheScreen();
  });

  test('reports a failed reveal and keeps the challenge active', async () => {
    const device = await launchChallenge(WIN);
    failCommits(device);

    await pressControl('Reveal the result');

    expect(screen.getByText('Couldn’t finish the challenge')).toBeOnTheScreen();
    expect(getButton('Reveal the result')).toBeEnabled();
  });

  test('reveals once after a double tap', async () => {
    const device = await launchChallenge(WIN);

    await doubleTapButton('Reveal the result');

    expect(dumpTables(device.connection).FinalResult).toHaveLength(1);
    expect(screen.queryByText('Couldn’t finish the challenge')).toBeNull();
  });
});

describe('the reveal', () => {
  test('shows the weight bout, then the waist bout, then the verdict', async () => {
    await launchChallenge(WIN);
    await startReveal();
    expect(screen.queryByLabelText(/^of weight lost/)).toBeNull();

    await advanceTimers(REVEAL_INTERVAL_MS);
    expect(
      screen.getByLabelText('of weight lost: you 7.9%, Mochi 7.1%')
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^off the waist/)).toBeNull();

    await advanceTimers(REVEAL_INTERVAL_MS);
    expect(
      screen.getByLabelText('off the waist: you 4.0 cm, Mochi 3.0 cm')
    ).toBeOnTheScreen();
    expect(screen.queryByText('You win!')).toBeNull();

    await advanceTimers(REVEAL_INTERVAL_MS);
    expect(getHeading('You win!')).toBeOnTheScreen();
  });

  test('announces each step, with haptics', async () => {
    const device = await launchChallenge(DRAW);

    await revealResult();

    expect(listAnnouncements()).toEqual([
      'Weight bout: Mochi wins',
      'Waist bout: You win',
      'It’s a draw!',
    ]);
    expect(device.haptics.playImpact).toHaveBeenCalledTimes(3);
  });

  test('shows the verdict at once under Reduce Motion', async () => {
    useReducedMotion.mockReturnValue(true);
    await launchChallenge(WIN);

    await startReveal();

    expect(getHeading('You win!')).toBeOnTheScreen();
  });

  test('counts activity recorded since the last sync', async () => {
    const device = await launchChallenge(WIN);

    setHealthReadings(device, { 60: { steps: 20_000, distanceKm: 14 } });
    await revealResult();

    expect(screen.getByLabelText('14 km walked')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 day won')).toBeOnTheScreen();
  });
});

describe('the result', () => {
  test.each([
    ['You win!', WIN],
    ['It’s a draw!', DRAW],
    ['Mochi wins', LOSS],
  ])(
    '"%s" praises the days logged and the distance',
    async (verdict, options) => {
      await launchChallenge({
        ...options,
        readings: { 9: { steps: 20_000, distanceKm: 14 } },
      });

      await revealResult();

      expect(getHeading(verdict)).toBeOnTheScreen();
      expect(screen.getByTestId('result-line')).toHaveTextContent(/2 days/);
      expect(screen.getByTestId('result-line')).toHaveTextContent(/14 km/);
    }
  );

  test('of a win has confetti', async () => {
    await launchChallenge(WIN);

    await revealResult();

    expect(hasConfetti()).toBe(true);
  });

  test('of a win under the safety warning has no confetti', async () => {
    await launchChallenge({ ...WIN, weights: { 50: 70, 60: 64.5 } });

    await revealResult();

    expect(screen.getByText('Time to ease off')).toBeOnTheScreen();
    expect(hasConfetti()).toBe(false);
  });

  test('without a distance says so and does not praise one', async () => {
    await launchChallenge(LOSS);

    await revealResult();

    expect(screen.getByText('no distance recorded')).toBeOnTheScreen();
    expect(screen.getByTestId('result-line')).not.toHaveTextContent(/\bkm\b/);
  });
});

describe('a finished challenge', () => {
  beforeEach(async () => {
    await renderApp(await createDeviceWithHistory([{ weights: { 60: 66 } }]));
    await pressControl('Last result');
  });

  test('shows a forfeited waist bout as not logged', () => {
    expect(
      screen.getByLabelText('off the waist: you Not logged, Mochi 3.0 cm')
    ).toBeOnTheScreen();
  });

  test('is read-only', async () => {
    await pressControl('Results');
    await pressControl(/^Tue, Mar 9/);

    expect(screen.getByText('66.0 kg')).toBeOnTheScreen();
    expect(queryButton(/entry/)).toBeNull();
  });

  test('leads to a new challenge', async () => {
    await pressControl('Start a new challenge');
    await pressControl('Continue');
    await submitGoal('63');
    await pressControl('Start with Mochi');

    expect(screen.getByText('Goal 63.0 kg by May 8')).toBeOnTheScreen();
  });
});
