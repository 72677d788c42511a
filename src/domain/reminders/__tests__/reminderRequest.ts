import type { ReminderRequest } from '../reminderPlan';

export function createReminderRequest({
  time = '07:30',
  hasEntryToday = false,
  startDate = '2026-03-01',
  deadline = '2026-03-30',
} = {}): ReminderRequest {
  return {
    time,
    hasEntryToday,
    challenge: {
      id: 'challenge-1',
      buddyId: 'beginner',
      heightCm: 170,
      startWeightKg: 70,
      goalWeightKg: 67,
      startWaistCm: 85,
      startDate,
      deadline,
      endDate: null,
      status: 'active',
      seed: 1,
    },
  };
}
