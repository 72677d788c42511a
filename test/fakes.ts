// Every method is a Jest mock, so a test can inspect its calls or change its result.
import { listDates } from '../src/domain/calendar';

function createListenerRegistry() {
  const listeners = new Set();
  const addListener = listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  return [addListener, () => listeners.forEach(listener => listener())];
}

/** Assign `permission`, and put partial readings in `readings` by date. */
export function createFakeHealthSource() {
  const source = {
    permission: 'granted',
    readings: {},
    displayName: 'Health',
    settingsHint: 'Allow Weighmate in the Health settings.',
    getPermissionStatus: jest.fn(async () => source.permission),
    requestPermission: jest.fn(async () => source.permission),
    openSettings: jest.fn(async () => {}),
    readActivityDays: jest.fn(async (dateFrom, dateTo) =>
      listDates(dateFrom, dateTo).map(date => ({
        date,
        steps: null,
        activeKcal: null,
        distanceKm: null,
        ...source.readings[date],
      }))
    ),
  };
  return source;
}

/** Assign `ownedPlan` to set what the store account owns. */
export function createFakeBilling() {
  const [addTransactionListener, emitTransaction] = createListenerRegistry();
  const billing = {
    ownedPlan: null,
    addTransactionListener,
    emitTransaction,
    getProducts: jest.fn(async () => [
      { plan: 'yearly', displayPrice: '$19.99', priceMicros: 19_990_000 },
      { plan: 'monthly', displayPrice: '$2.99', priceMicros: 2_990_000 },
      { plan: 'lifetime', displayPrice: '$39.99', priceMicros: 39_990_000 },
    ]),
    purchasePlan: jest.fn(async plan => {
      billing.ownedPlan = plan;
      return 'purchased';
    }),
    restorePurchases: jest.fn(async () => billing.ownedPlan),
    getCurrentEntitlement: jest.fn(async () => billing.ownedPlan),
    openSubscriptionSettings: jest.fn(async () => {}),
  };
  return billing;
}

/**
 * `scheduledRequest` is the request in effect, or null after a cancellation.
 * Assign `hasLaunchTap` when a tap on a reminder launched the app.
 */
export function createFakeReminders() {
  const [addTapListener, emitTap] = createListenerRegistry();
  const reminders = {
    isPermitted: true,
    scheduledRequest: null,
    hasLaunchTap: false,
    // Like the device adapter, it delivers the launch tap synchronously and once.
    addTapListener: listener => {
      const removeListener = addTapListener(listener);
      if (reminders.hasLaunchTap) {
        reminders.hasLaunchTap = false;
        listener();
      }
      return removeListener;
    },
    emitTap,
    scheduleReminders: jest.fn(async request => {
      reminders.scheduledRequest = request;
    }),
    cancelReminders: jest.fn(async () => {
      reminders.scheduledRequest = null;
    }),
    hasPermission: jest.fn(async () => reminders.isPermitted),
    requestPermission: jest.fn(async () => reminders.isPermitted),
    openSettings: jest.fn(async () => {}),
  };
  return reminders;
}

/** Keeps calls to `mock` pending. The returned function resolves them with its argument. */
export function deferMockResult(mock) {
  let resolveResult;
  mock.mockReturnValue(new Promise(resolve => (resolveResult = resolve)));
  return resolveResult;
}
