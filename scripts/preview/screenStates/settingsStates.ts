import type { FakeModes } from '../../../dev/fakeModes';
import {
  fillField,
  type PageAction,
  tapControl,
  waitForText,
} from '../pageActions';
import { HOME, openScenario, setModes } from './sharedActions';

const SETTINGS = [HOME, tapControl('Settings')];

function openPaywall(modes: Partial<FakeModes> = {}): PageAction[] {
  return [
    openScenario('mid-challenge', modes),
    tapControl('Settings'),
    tapControl('Premium'),
  ];
}

export const SETTINGS_STATES = {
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
