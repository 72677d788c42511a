import { setTimeZone } from '../../../../test/timeZone';
import { BUDDY_VOICES } from '../../buddy/voices';
import { planReminders } from '../reminderPlan';
import { createReminderRequest } from './reminderRequest';

function listPlannedDates(now: string, request = createReminderRequest()) {
  return planReminders(request, new Date(now)).map(({ date }) => date);
}

function listTriggers(now: string, request = createReminderRequest()) {
  return planReminders(request, new Date(now)).map(({ triggerAt }) =>
    triggerAt.toISOString()
  );
}

beforeEach(() => setTimeZone('Europe/Berlin'));

describe('planReminders', () => {
  it('plans one reminder a day through the deadline', () => {
    expect(listPlannedDates('2026-03-28T00:51')).toEqual([
      '2026-03-28',
      '2026-03-29',
      '2026-03-30',
    ]);
  });

  it('skips today when it has an entry', () => {
    const request = createReminderRequest({ hasEntryToday: true });

    expect(listPlannedDates('2026-03-29T00:51', request)).toEqual([
      '2026-03-30',
    ]);
  });

  it('skips today when its time has passed', () => {
    expect(listPlannedDates('2026-03-29T07:31')).toEqual(['2026-03-30']);
  });

  it('skips a trigger that is less than 5 seconds away', () => {
    expect(listPlannedDates('2026-03-29T07:29:56')).toEqual(['2026-03-30']);
  });

  it('plans nothing once the deadline has an entry', () => {
    const request = createReminderRequest({ hasEntryToday: true });

    expect(listPlannedDates('2026-03-30T06:00', request)).toEqual([]);
  });

  it('plans nothing after the deadline', () => {
    expect(listPlannedDates('2026-04-02T06:00')).toEqual([]);
  });

  it('starts on the start date when the clock is set before it', () => {
    expect(listPlannedDates('2026-02-27T06:00')[0]).toBe('2026-03-01');
  });

  it('plans at most 60 reminders', () => {
    const request = createReminderRequest({ deadline: '2026-08-28' });

    expect(listPlannedDates('2026-03-01T06:00', request)).toHaveLength(60);
  });

  it('keeps the local time across a 23-hour day', () => {
    expect(listTriggers('2026-03-28T06:00')).toEqual([
      '2026-03-28T06:30:00.000Z',
      '2026-03-29T05:30:00.000Z',
      '2026-03-30T05:30:00.000Z',
    ]);
  });

  it('keeps the local time across a 25-hour day', () => {
    const request = createReminderRequest({
      startDate: '2026-09-01',
      deadline: '2026-10-25',
    });

    expect(listTriggers('2026-10-24T06:00', request)).toEqual([
      '2026-10-24T05:30:00.000Z',
      '2026-10-25T06:30:00.000Z',
    ]);
  });

  it('fires an hour later when daylight saving time skips the time', () => {
    const request = createReminderRequest({ time: '02:30' });

    expect(listTriggers('2026-03-29T00:00', request)[0]).toBe(
      '2026-03-29T01:30:00.000Z'
    );
  });

  it("uses the buddy's name and one of its reminder lines", () => {
    const [reminder] = planReminders(
      createReminderRequest(),
      new Date('2026-03-28T06:00')
    );

    expect(reminder?.title).toBe('Mochi');
    expect(BUDDY_VOICES.beginner.occasionLines.reminder).toContain(
      reminder?.body
    );
  });
});
