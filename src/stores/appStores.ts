import type { AppServices } from '../services/AppServices';
import { createChallengeStore } from './challengeStore';
import { createClockStore } from './clockStore';
import { createFeedbackStore } from './feedbackStore';
import { createHealthStore } from './healthStore';
import { createPremiumStore } from './premiumStore';
import { createReminderStore } from './reminderStore';
import { createSettingsStore } from './settingsStore';

export type AppStores = ReturnType<typeof createAppStores>;

export function createAppStores(services: AppServices) {
  const clock = createClockStore(services);
  const settings = createSettingsStore();
  const challenge = createChallengeStore(services, clock);
  return {
    clock,
    settings,
    challenge,
    health: createHealthStore(services, challenge),
    premium: createPremiumStore(services),
    reminder: createReminderStore(services, challenge, settings),
    feedback: createFeedbackStore(services, challenge, settings),
  };
}
