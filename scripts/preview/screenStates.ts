// Every screen and state, as the actions that reach it.
import type { FakeModes } from '../../dev/fakeModes';
import type { ScenarioName } from '../../dev/scenarios/scenarios';
import {
  COMPLETE_ONBOARDING,
  enterMeasurements,
  fillField,
  openApp,
  type PageAction,
  sendCommand,
  tapControl,
  waitForText,
} from './pageActions';

function openScenario(
  scenario: ScenarioName,
  options: Partial<FakeModes> & { time?: string } = {}
): PageAction {
  return openApp(
    `framed&${new URLSearchParams({ scenario, time: '09:41', ...options }).toString()}`
  );
}

const setModes = (modes: Partial<FakeModes>) =>
  sendCommand({ type: 'setModes', modes });
const advanceClock = (dayCount: number) =>
  sendCommand({ type: 'advanceClock', dayCount });

function openPaywall(modes: Partial<FakeModes> = {}): PageAction[] {
  return [
    openScenario('mid-challenge', modes),
    tapControl('Settings'),
    tapControl('Premium'),
  ];
}

const SETUP = [
  openScenario('fresh-install'),
  ...COMPLETE_ONBOARDING,
  waitForText('Where you start'),
];
const GOAL = [...SETUP, ...enterMeasurements('170', '70', '85')];
const HOME = openScenario('mid-challenge');
const LOG = [HOME, tapControl('Log weight')];
const LOG_LOWER_WEIGHT = [
  tapControl('Log weight'),
  tapControl('Decrease by 0.1 kg'),
  tapControl('Save'),
];
const CHEER = [HOME, tapControl('Cheer'), tapControl('Plateaus always end.')];
const SETTINGS = [HOME, tapControl('Settings')];
const EMPTY_FINAL = [
  openScenario('challenge-start', { health: 'steps-only' }),
  sendCommand({ type: 'advanceToDeadline' }),
  waitForText('Reveal the result'),
];

const SETUP_STATES = {
  'onboarding-notice': [openScenario('fresh-install')],
  'onboarding-health': [
    openScenario('fresh-install'),
    tapControl('I understand'),
  ],
  'setup-measurements': SETUP,
  'setup-measurements-invalid': [
    ...SETUP,
    ...enterMeasurements('', '7o', '84.55'),
  ],
  'setup-no-valid-goal': [...SETUP, ...enterMeasurements('170', '54', '70')],
  'setup-goal-empty': GOAL,
  'setup-goal': [...GOAL, fillField('Goal weight', '65.0')],
  'setup-goal-invalid': [
    ...GOAL,
    fillField('Goal weight', '50'),
    tapControl('Choose a buddy'),
  ],
  'setup-goal-fast': [
    ...GOAL,
    fillField('Goal weight', '60'),
    tapControl('28 days', 'radio'),
    tapControl('Choose a buddy'),
  ],
  'setup-buddy': [
    ...GOAL,
    fillField('Goal weight', '65'),
    tapControl('Choose a buddy'),
  ],
};

const HOME_STATES = {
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

const LOG_STATES = {
  log: LOG,
  'log-first-day': [openScenario('challenge-start'), tapControl('Log weight')],
  'log-extreme': [
    openScenario('extreme-values'),
    tapControl('Log weight'),
    fillField('Weight', '300.0'),
    fillField('Waist', '200.0'),
  ],
  'log-invalid': [
    ...LOG,
    fillField('Weight', '70.55'),
    fillField('Waist', '8'),
    tapControl('Save'),
  ],
  'log-replace': [
    openScenario('challenge-start'),
    tapControl('Log weight'),
    fillField('Weight', '66'),
    tapControl('Save'),
  ],
  'log-delete': [
    HOME,
    ...LOG_LOWER_WEIGHT,
    tapControl('Log weight'),
    tapControl('Delete entry'),
  ],
  'log-discard': [...LOG, fillField('Waist', '82'), tapControl('Close')],
  'log-date-picker': [...LOG, tapControl('Choose a date')],
  'log-save-failed': [
    ...LOG,
    setModes({ storage: 'error' }),
    tapControl('Save'),
  ],
};

const REVIEW_STATES = {
  'graphs-weight': [HOME, tapControl('Graphs')],
  'graphs-waist': [HOME, tapControl('Graphs'), tapControl('Waist', 'radio')],
  'graphs-steps': [HOME, tapControl('Graphs'), tapControl('Steps', 'radio')],
  'graphs-first-day': [openScenario('challenge-start'), tapControl('Graphs')],
  'graphs-whole-challenge': [openScenario('final-push'), tapControl('Graphs')],
  'graphs-extreme-weight': [
    openScenario('extreme-values'),
    tapControl('Graphs'),
  ],
  'graphs-extreme-steps': [
    openScenario('extreme-values'),
    tapControl('Graphs'),
    tapControl('Steps', 'radio'),
  ],
  'graphs-empty': [
    HOME,
    advanceClock(20),
    waitForText('Welcome back!'),
    tapControl('Graphs'),
  ],
  'days-list': [openScenario('premium-history'), tapControl('Results')],
  'days-empty': [
    openScenario('challenge-start', { health: 'denied' }),
    tapControl('Results'),
  ],
  'days-extreme': [openScenario('extreme-values'), tapControl('Results')],
  'days-details': [
    ...CHEER,
    tapControl('Done'),
    tapControl('Results'),
    tapControl(/^Today/),
  ],
  'days-details-no-data': [
    openScenario('challenge-start', { health: 'denied' }),
    tapControl('Results'),
    tapControl(/^Today/),
  ],
  'final-weigh-in': [openScenario('deadline-day')],
  'final-weigh-in-no-waist': EMPTY_FINAL,
  'final-win': [
    openScenario('deadline-day'),
    tapControl('Reveal the result'),
    waitForText('You win!'),
  ],
  'final-draw': [openScenario('finished-draw'), tapControl('Last result')],
  'final-loss': [openScenario('finished-loss'), tapControl('Last result')],
  'final-forfeit': [
    ...EMPTY_FINAL,
    tapControl('Reveal the result'),
    waitForText('no distance recorded'),
  ],
  'final-abandoned': [openScenario('free-history'), tapControl('Last result')],
  'history-empty': [HOME, tapControl('History')],
  'history-free': [openScenario('free-history'), tapControl('History')],
  'history-premium': [openScenario('premium-history'), tapControl('History')],
  'history-loading': [
    HOME,
    setModes({ storage: 'slow' }),
    tapControl('History'),
  ],
  'history-error': [
    HOME,
    setModes({ storage: 'error' }),
    tapControl('History'),
  ],
};

const SETTINGS_STATES = {
  paywall: openPaywall(),
  'paywall-long-prices': openPaywall({ currency: 'IDR' }),
  'paywall-loading': openPaywall({ billing: 'timeout' }),
  'paywall-unreachable': [
    ...openPaywall({ billing: 'timeout' }),
    waitForText('Try again'),
  ],
  'paywall-purchasing': [
    ...openPaywall(),
    waitForText('$19.99'),
    setModes({ billing: 'timeout' }),
    tapControl('Continue'),
  ],
  'paywall-pending': [
    ...openPaywall({ billing: 'pending' }),
    tapControl('Continue'),
  ],
  'paywall-cancelled': [
    ...openPaywall({ billing: 'cancelled' }),
    tapControl('Continue'),
  ],
  'paywall-failed': [
    ...openPaywall({ billing: 'failed' }),
    tapControl('Continue'),
  ],
  'paywall-nothing-to-restore': [
    ...openPaywall(),
    tapControl('Restore purchases'),
  ],
  'paywall-already-premium': [
    openScenario('final-push'),
    tapControl('Settings'),
    tapControl('Premium'),
  ],
  settings: [
    openScenario('challenge-start'),
    tapControl('Settings'),
    tapControl('Reminder', 'switch'),
  ],
  'settings-refused': [
    openScenario('mid-challenge', {
      health: 'denied',
      notifications: 'denied',
    }),
    tapControl('Settings'),
    tapControl('Reminder', 'switch'),
  ],
  'settings-character': [...SETTINGS, tapControl('Your character')],
  'settings-privacy': [...SETTINGS, tapControl('Privacy policy')],
  'settings-terms': [...SETTINGS, tapControl('Terms of use')],
  'settings-medical-notice': [...SETTINGS, tapControl('Medical notice')],
  'settings-abandon': [...SETTINGS, tapControl('Abandon challenge')],
  'settings-delete': [
    ...SETTINGS,
    tapControl('Delete all data'),
    fillField('Type DELETE to confirm', 'delete'),
  ],
};

export const SCREEN_STATES: Record<string, PageAction[]> = {
  ...SETUP_STATES,
  ...HOME_STATES,
  ...LOG_STATES,
  ...REVIEW_STATES,
  ...SETTINGS_STATES,
};
