import { tapControl, waitForText } from '../pageActions';
import {
  advanceClock,
  CHEER,
  HOME,
  LOG,
  LOG_LOWER_WEIGHT,
  openScenario,
  SETUP,
} from './sharedActions';

export const HOME_STATES = {
  'launch-error': [openScenario('mid-challenge', { storage: 'error' })],
  'launch-newer-data': [
    openScenario('mid-challenge', { storage: 'newer-version' }),
  ],
  home: [HOME],
  'home-no-challenge': [...SETUP, tapControl('Back')],
  'home-first-day': [openScenario('challenge-start', { time: '07:00' })],
  'home-win': [openScenario('daily-match-win')],
  'home-steps-only': [
    openScenario('premium-history', { health: 'steps-only', time: '19:00' }),
  ],
  'home-health-denied': [
    openScenario('final-push', { health: 'denied', time: '22:00' }),
  ],
  'home-health-unavailable': [
    openScenario('mid-challenge', { health: 'unavailable' }),
  ],
  'home-health-error': [openScenario('mid-challenge', { health: 'error' })],
  'home-health-slow': [
    openScenario('mid-challenge', { health: 'slow' }),
    advanceClock(1),
    waitForText('Reading…'),
  ],
  'home-health-connect': [
    openScenario('mid-challenge', { health: 'denied' }),
    tapControl('Connect'),
  ],
  'home-extreme': [openScenario('extreme-values')],
  'home-safety-warning': [openScenario('rapid-loss')],
  'home-finished': [openScenario('finished-win')],
  'home-abandoned': [openScenario('free-history')],
  'event-cheer': [HOME, tapControl('Cheer')],
  'event-cheer-reply': CHEER,
  'event-yesterday': [HOME, advanceClock(1), waitForText(/yesterday.*\d–\d/i)],
  'event-welcome-back': [HOME, advanceClock(7), waitForText('Welcome back!')],
  'event-saved-gain': [
    ...LOG,
    tapControl('Increase by 0.1 kg'),
    tapControl('Save'),
  ],
  'event-new-stage': [
    openScenario('near-new-stage'),
    ...LOG_LOWER_WEIGHT,
    waitForText('A new look!'),
  ],
  'event-goal-reached': [
    openScenario('near-goal'),
    ...LOG_LOWER_WEIGHT,
    waitForText('You reached your goal!'),
  ],
};
