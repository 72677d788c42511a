import { screen } from '@testing-library/react-native';

import {
  clearSqlFailures,
  createDeviceWithHistory,
} from '../../../../test/device';
import { launchChallenge } from '../../../../test/journeys';
import {
  getButton,
  getHeading,
  listAnnouncements,
  pressControl,
  queryButton,
  renderApp,
  returnToForeground,
} from '../../../../test/renderApp';

const WON_CHALLENGE = { weights: { 60: 64.5 }, waists: { 59: 81 } };
const LOST_CHALLENGE = { durationDays: 90, buddyId: 'advanced' };
const ABANDONED_CHALLENGE = { abandonDayIndex: 10, weights: { 4: 69.2 } };
const PAST_CHALLENGES = [WON_CHALLENGE, LOST_CHALLENGE, ABANDONED_CHALLENGE];

async function openHistory(ownedPlan = null) {
  const device = await createDeviceWithHistory(PAST_CHALLENGES);
  device.billing.ownedPlan = ownedPlan;
  await renderApp(device);
  await pressControl('History');
  return device;
}

function listChallengeNames() {
  return screen
    .getAllByRole('button', { name: /days with/ })
    .map(card => card.props.accessibilityLabel);
}

test('an empty History leads back to today', async () => {
  await launchChallenge();
  await pressControl('History');

  await pressControl('Back to today');

  expect(getHeading('60 days left')).toBeOnTheScreen();
});

test('a free user sees the latest challenge and a count of the rest', async () => {
  await openHistory();

  expect(listChallengeNames()).toEqual([
    '11 days with Mochi, Jan 8 – Jan 18, 2027, Abandoned',
  ]);
  expect(getHeading('2 earlier challenges')).toBeOnTheScreen();
});

test('a premium user sees every challenge with its verdict, newest first', async () => {
  await openHistory('yearly');

  expect(listChallengeNames()).toEqual([
    '11 days with Mochi, Jan 8 – Jan 18, 2027, Abandoned',
    '90 days with Dash, Jan 8 – Apr 8, 2027, Loss',
    '60 days with Mochi, Jan 8 – Mar 9, 2027, Win',
  ]);
  expect(queryButton('See Premium')).toBeNull();
});

test('a purchase returns to History with every challenge', async () => {
  await openHistory();

  await pressControl('See Premium');
  await pressControl('Continue');

  expect(listChallengeNames()).toHaveLength(3);
});

test('an abandoned challenge has process figures and no bouts', async () => {
  await openHistory();

  await pressControl(/Abandoned$/);

  expect(getHeading('Ended early')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 days logged')).toBeOnTheScreen();
  expect(screen.queryByText('Weight bout')).toBeNull();
});

test('an abandoned challenge’s graph ends on its last day', async () => {
  const device = await openHistory();
  device.setClock(40);
  await returnToForeground();

  await pressControl(/Abandoned$/);
  await pressControl('Graphs');

  expect(
    screen.getByRole('img', {
      name: /Mochi: 70\.0 kg on Jan 8 to 69\.5 kg on Jan 18/,
    })
  ).toBeOnTheScreen();
});

describe('an older challenge', () => {
  beforeEach(async () => {
    await openHistory('yearly');
    await pressControl(/Win$/);
  });

  test('opens its summary', () => {
    expect(getHeading('You win!')).toBeOnTheScreen();
  });

  test('opens its own graphs', async () => {
    await pressControl('Graphs');

    expect(
      screen.getByRole('img', {
        name: /You: 70\.0 kg on Jan 8 to 64\.5 kg on Mar 9/,
      })
    ).toBeOnTheScreen();
  });

  test('opens its own daily results', async () => {
    await pressControl('Results');

    expect(getButton(/^Tue, Mar 9/)).toBeOnTheScreen();
  });
});

test('a list that fails to load is announced and can be retried', async () => {
  const device = await createDeviceWithHistory([WON_CHALLENGE]);
  await renderApp(device);
  device.connection.shouldFail = () => true;

  await pressControl('History');
  expect(listAnnouncements()).toEqual(['We couldn’t load this']);

  clearSqlFailures(device);
  await pressControl('Try again');
  expect(listChallengeNames()).toHaveLength(1);
});

test('an older challenge that fails to load can be retried', async () => {
  const device = await openHistory('yearly');
  device.connection.shouldFail = () => true;
  await pressControl(/Loss$/);

  clearSqlFailures(device);
  await pressControl('Try again');

  expect(getHeading('Dash wins')).toBeOnTheScreen();
});
