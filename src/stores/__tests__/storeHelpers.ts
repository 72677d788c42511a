import { getDateOfDay } from '../../../test/builders';
import { createDeviceWithChallenge, launchRuntime } from '../../../test/device';
import { listChallengeDays } from '../../domain/match/challengeDays';
import { selectHasHealthAccess } from '../healthStore';

/** Returns the runtime and its `device`. `options` go to createDeviceWithChallenge(). */
export async function launchChallenge(options) {
  const device = await createDeviceWithChallenge({
    durationDays: 28,
    ...options,
  });
  return { device, ...(await launchRuntime(device)) };
}

export function buildEntry(dayIndex, weightKg, waistCm = null) {
  return { date: getDateOfDay(dayIndex), weightKg, waistCm };
}

export function buildReading(dayIndex, steps) {
  return {
    date: getDateOfDay(dayIndex),
    steps,
    activeKcal: null,
    distanceKm: null,
  };
}

export function getRecord(stores) {
  return stores.challenge.getState().latestRecord;
}

export function listMatchResults(stores) {
  return listChallengeDays(getRecord(stores), {
    today: stores.clock.getState().today,
    hasHealthAccess: selectHasHealthAccess(stores.health.getState()),
  }).map(day => day.match.result);
}

/** Runs the work that an action started without awaiting. Requires fake timers. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Keeps the next call to `mock` pending until `resolve` or `reject` is called. */
export function deferNextCall(mock) {
  const deferred = {};
  const promise = new Promise((resolve, reject) =>
    Object.assign(deferred, { resolve, reject })
  );
  mock.mockImplementationOnce(() => promise);
  return deferred;
}
