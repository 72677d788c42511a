import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  clearSqlFailures,
  createDeviceWithChallenge,
  failCommits,
  setHealthReadings,
} from '../../../../test/device';
import { deferMockResult } from '../../../../test/fakes';
import { launchChallenge } from '../../../../test/journeys';
import {
  advanceTimers,
  getButton,
  listAnnouncements,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

// On day 0, Mochi has 3,086 steps and 123 kcal.
describe('today’s match', () => {
  test.each([
    [4086, 200, '2–0 · Win so far', '1,000 steps ahead.'],
    [3000, 200, '1–1 · Draw so far', '87 more steps to lead.'],
    [
      3000,
      100,
      '0–2 · Behind so far',
      '87 more steps and 24 more kcal to lead.',
    ],
  ])(
    '%i steps and %i kcal read "%s"',
    async (steps, activeKcal, score, standing) => {
      await launchChallenge({ readings: { 0: { steps, activeKcal } } });

      expect(screen.getByText(score)).toBeOnTheScreen();
      expect(
        screen.getByText(`${standing} Final at midnight.`)
      ).toBeOnTheScreen();
    }
  );

  test('steps without calories win 1–0 and say that calories were not recorded', async () => {
    await launchChallenge({ readings: { 0: { steps: 9000 } } });

    expect(screen.getByText('1–0 · Win so far')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Active kcal: you Not recorded, Mochi 123')
    ).toBeOnTheScreen();
  });

  test('an empty read shows no steps yet, without a banner', async () => {
    await launchChallenge();

    expect(screen.getByText('No steps yet')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a slow first read says that it is reading', async () => {
    const device = await createDeviceWithChallenge();
    deferMockResult(device.healthSource.readActivityDays);

    await renderApp(device);

    expect(screen.getByText('Reading…')).toBeOnTheScreen();
  });
});

describe('pull to refresh', () => {
  let device;

  async function pullToRefresh() {
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTimers();
  }

  beforeEach(async () => {
    device = await launchChallenge({ readings: { 0: { steps: 500 } } });
    setHealthReadings(device, { 0: { steps: 2500 } });
  });

  test('reads the steps again', async () => {
    await pullToRefresh();

    expect(screen.getByLabelText(/^Steps: you 2,500/)).toBeOnTheScreen();
  });

  test('reports a failed read and keeps the stored steps', async () => {
    device.healthSource.readActivityDays.mockRejectedValue(
      new Error('Injected failure')
    );

    await pullToRefresh();

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^We couldn’t update your steps/
    );
    expect(screen.getByLabelText(/^Steps: you 500/)).toBeOnTheScreen();
  });

  test('reports a read that times out', async () => {
    deferMockResult(device.healthSource.readActivityDays);

    await pullToRefresh();
    await advanceTimers(20_000);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^We couldn’t update your steps/
    );
  });

  test('announces a sync that cannot be stored', async () => {
    failCommits(device);

    await pullToRefresh();

    expect(listAnnouncements()).toEqual([
      'We couldn’t update your steps. Days without data never count as a loss.',
    ]);
  });

  test('recovers through Retry on the banner', async () => {
    failCommits(device);
    await pullToRefresh();

    clearSqlFailures(device);
    await pressControl('Retry');

    expect(screen.getByLabelText(/^Steps: you 2,500/)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('Connect on the health banner', () => {
  test('scores the match when access is granted', async () => {
    const device = await launchChallenge({
      healthPermission: 'denied',
      readings: { 0: { steps: 9000, activeKcal: 400 } },
    });

    device.healthSource.permission = 'granted';
    await pressControl('Connect');

    expect(screen.getByText('2–0 · Win so far')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('links to the system settings when access is refused again', async () => {
    const device = await launchChallenge({ healthPermission: 'denied' });

    await pressControl('Connect');
    await pressControl('Open settings');

    expect(device.healthSource.openSettings).toHaveBeenCalledTimes(1);
  });

  test('offers to install a missing health app', async () => {
    await launchChallenge({ healthPermission: 'unavailable' });
    expect(screen.getByRole('alert')).toHaveTextContent(
      /^Health isn’t set up here/
    );

    await pressControl('Connect');
    expect(getButton('Get Health')).toBeOnTheScreen();
  });
});
