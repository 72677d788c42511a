import type { PageAction } from '../pageActions';
import { HOME_STATES } from './homeStates';
import { LOG_STATES } from './logStates';
import { REVIEW_STATES } from './reviewStates';
import { SETTINGS_STATES } from './settingsStates';
import { SETUP_STATES } from './setupStates';

/** Every screen and state, as the actions that reach it. */
export const SCREEN_STATES: Record<string, PageAction[]> = {
  ...SETUP_STATES,
  ...HOME_STATES,
  ...LOG_STATES,
  ...REVIEW_STATES,
  ...SETTINGS_STATES,
};
