import { enterMeasurements, fillField, tapControl } from '../pageActions';
import { openScenario, SETUP } from './sharedActions';

const GOAL = [...SETUP, ...enterMeasurements('170', '70', '85')];

export const SETUP_STATES = {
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
