// Sequences of user actions that several screen tests begin with.
import { createDeviceWithChallenge, setHealthReadings } from './device';
import { fillField, pressControl, renderApp } from './renderApp';

/**
 * Launches the app during a challenge and returns the device. `readings` goes to
 * setHealthReadings(), and options not named here to createDeviceWithChallenge().
 */
export async function launchChallenge({
  readings = {},
  healthPermission = 'granted',
  ownedPlan = null,
  ...options
} = {}) {
  const device = await createDeviceWithChallenge(options);
  setHealthReadings(device, readings);
  device.healthSource.permission = healthPermission;
  device.billing.ownedPlan = ownedPlan;
  await renderApp(device);
  return device;
}

export async function completeOnboarding() {
  await pressControl('I understand');
  await pressControl('Continue');
}

export async function submitMeasurements({
  height = '170',
  weight = '70',
  waist = '85',
} = {}) {
  await fillField('Height', height);
  await fillField('Start weight', weight);
  await fillField('Start waist', waist);
  await pressControl('Continue');
}

export async function submitGoal(goalWeight = '65') {
  await fillField('Goal weight', goalWeight);
  await pressControl('Choose a buddy');
}

/** From a fresh install to the third setup step. */
export async function reachBuddyStep() {
  await completeOnboarding();
  await submitMeasurements();
  await submitGoal();
}

export async function logWeight(weight) {
  await pressControl('Log weight');
  await fillField('Weight', weight);
  await pressControl('Save');
}

/** Starts on Settings. */
export async function confirmDeleteAll(confirmationWord = 'DELETE') {
  await pressControl('Delete all data');
  await fillField('Type DELETE to confirm', confirmationWord);
  await pressControl('Delete everything');
}
