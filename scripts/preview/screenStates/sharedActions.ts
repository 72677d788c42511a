import type { FakeModes } from '../../../dev/fakeModes';
import type { ScenarioName } from '../../../dev/scenarios/scenarios';
import {
  COMPLETE_ONBOARDING,
  openApp,
  type PageAction,
  sendCommand,
  tapControl,
  waitForText,
} from '../pageActions';

export function openScenario(
  scenario: ScenarioName,
  options: Partial<FakeModes> & { time?: string } = {}
): PageAction {
  return openApp(
    `framed&${new URLSearchParams({ scenario, time: '09:41', ...options }).toString()}`
  );
}

export const setModes = (modes: Partial<FakeModes>) =>
  sendCommand({ type: 'setModes', modes });

export const advanceClock = (dayCount: number) =>
  sendCommand({ type: 'advanceClock', dayCount });

export const SETUP = [
  openScenario('fresh-install'),
  ...COMPLETE_ONBOARDING,
  waitForText('Where you start'),
];

export const HOME = openScenario('mid-challenge');

export const LOG = [HOME, tapControl('Log weight')];

export const LOG_LOWER_WEIGHT = [
  tapControl('Log weight'),
  tapControl('Decrease by 0.1 kg'),
  tapControl('Save'),
];

export const CHEER = [
  HOME,
  tapControl('Cheer'),
  tapControl('Plateaus always end.'),
];
