import { sendCommand, tapControl, waitForText } from '../pageActions';
import {
  advanceClock,
  CHEER,
  HOME,
  openScenario,
  setModes,
} from './sharedActions';

const EMPTY_FINAL = [
  openScenario('challenge-start', { health: 'steps-only' }),
  sendCommand({ type: 'advanceToDeadline' }),
  waitForText('Reveal the result'),
];

export const REVIEW_STATES = {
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
