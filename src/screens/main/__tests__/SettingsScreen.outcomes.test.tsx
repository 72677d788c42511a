import { deferMockResult } from '../../../../test/fakes';
import { launchChallenge } from '../../../../test/journeys';
import {
  advanceTimers,
  getHeading,
  listAnnouncements,
  pressControl,
} from '../../../../test/renderApp';

test('abandoning does not close a screen that was opened during its last sync', async () => {
  const device = await launchChallenge({ dayIndex: 3 });
  const resolveRead = deferMockResult(device.healthSource.readActivityDays);
  await pressControl('Settings');
  await pressControl('Abandon challenge');
  await pressControl('Abandon');
  await pressControl('Back');
  await pressControl('Results');

  resolveRead([]);
  await advanceTimers();

  expect(getHeading('Daily results')).toBeOnTheScreen();
});

test('a refused reminder is announced', async () => {
  const device = await launchChallenge();
  device.reminders.isPermitted = false;
  await pressControl('Settings');

  await pressControl('Reminder', 'switch');

  expect(listAnnouncements()).toEqual(['Off. Notifications aren’t allowed.']);
});
