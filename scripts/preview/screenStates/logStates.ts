import { fillField, tapControl } from '../pageActions';
import {
  HOME,
  LOG,
  LOG_LOWER_WEIGHT,
  openScenario,
  setModes,
} from './sharedActions';

export const LOG_STATES = {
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
