import { failCommits, launchRuntime } from '../../../test/device';
import { dumpTables } from '../../../test/memoryConnection';
import {
  buildEntry,
  deferNextCall,
  flushPromises,
  getRecord,
  launchChallenge,
} from './storeHelpers';

jest.useFakeTimers();

let actions;
let device;
let stores;

beforeEach(async () => {
  ({ actions, device, stores } = await launchChallenge({
    buddyId: 'advanced',
  }));
});

const getPremium = () => stores.premium.getState();

function disconnectStore() {
  device.billing.getCurrentEntitlement.mockRejectedValue(new Error('Offline'));
}

describe('after a yearly purchase', () => {
  beforeEach(() => getPremium().purchasePlan('yearly'));

  describe.each([
    ['09:00', 'yearly'],
    ['09:01', null],
  ])('offline 7 days later at %s', (time, expectedPlan) => {
    beforeEach(() => {
      disconnectStore();
      device.setClock(7, time);
    });

    test(`a relaunch has the plan ${expectedPlan}`, async () => {
      ({ stores } = await launchRuntime(device));

      expect(getPremium().plan).toBe(expectedPlan);
    });

    test(`a return to the foreground has the plan ${expectedPlan}`, async () => {
      await actions.refreshApp();

      expect(getPremium().plan).toBe(expectedPlan);
    });
  });

  test('each answer from the store renews the cache', async () => {
    device.setClock(6);
    await actions.refreshApp();
    disconnectStore();
    device.setClock(12);
    ({ stores } = await launchRuntime(device));

    expect(getPremium().plan).toBe('yearly');
  });

  test('a store that times out leaves the cached plan', async () => {
    deferNextCall(device.billing.getCurrentEntitlement);
    await Promise.all([
      actions.refreshPlan(),
      jest.advanceTimersByTimeAsync(10_000),
    ]);

    expect(getPremium().plan).toBe('yearly');
  });

  test('a lapse replaces the cache at once', async () => {
    device.billing.ownedPlan = null;
    await actions.refreshApp();

    expect(getPremium().plan).toBeNull();
    expect(dumpTables(device.connection).Entitlement).toMatchObject([
      { plan: null },
    ]);
  });

  test('a lapse does not interrupt a challenge with a premium buddy', async () => {
    device.billing.ownedPlan = null;
    device.setClock(1);
    await actions.refreshApp();
    await actions.saveEntry(buildEntry(1, 69.5));

    expect(getRecord(stores)).toMatchObject({
      challenge: { buddyId: 'advanced', status: 'active' },
      weightEntries: [{ weightKg: 70 }, { weightKg: 69.5 }],
    });
  });
});

test.each(['pending', 'cancelled', 'failed'])(
  'a %s purchase grants nothing',
  async outcome => {
    device.billing.purchasePlan.mockResolvedValue(outcome);

    expect(await getPremium().purchasePlan('yearly')).toBe(outcome);
    expect(getPremium().plan).toBeNull();
  }
);

test('a pending purchase is granted once the store approves it', async () => {
  device.billing.purchasePlan.mockResolvedValue('pending');
  await getPremium().purchasePlan('monthly');
  device.billing.ownedPlan = 'monthly';
  await actions.refreshPlan();

  expect(getPremium().plan).toBe('monthly');
});

test.each([
  ['first', ['earlier', 'later']],
  ['last', ['later', 'earlier']],
])(
  'an approval is granted when an earlier query answers %s',
  async (_, answerOrder) => {
    const answers = { earlier: null, later: 'monthly' };
    const queries = {
      earlier: deferNextCall(device.billing.getCurrentEntitlement),
      later: deferNextCall(device.billing.getCurrentEntitlement),
    };
    void actions.refreshPlan();
    void actions.refreshPlan();
    for (const name of answerOrder) {
      queries[name].resolve(answers[name]);
      await flushPromises();
    }

    expect(getPremium().plan).toBe('monthly');
  }
);

test('a query that began before a purchase completed does not revoke it', async () => {
  const query = deferNextCall(device.billing.getCurrentEntitlement);
  const purchase = getPremium().purchasePlan('yearly');
  void actions.refreshPlan();
  await purchase;
  query.resolve(null);
  await flushPromises();

  expect(getPremium().plan).toBe('yearly');
});

test('a purchase whose cache write failed survives an offline refresh', async () => {
  failCommits(device);
  await getPremium().purchasePlan('yearly');
  disconnectStore();
  await actions.refreshPlan();

  expect(getPremium().plan).toBe('yearly');
});

test('a purchase waits for the store’s sheet without a timeout', async () => {
  const sheet = deferNextCall(device.billing.purchasePlan);
  const purchase = getPremium().purchasePlan('lifetime');
  await jest.advanceTimersByTimeAsync(3_600_000);
  sheet.resolve('purchased');
  await purchase;

  expect(getPremium().plan).toBe('lifetime');
});

test.each(['lifetime', null])(
  'restoring applies the owned plan %p',
  async ownedPlan => {
    device.billing.ownedPlan = ownedPlan;

    expect(await getPremium().restorePurchases()).toBe(ownedPlan);
    expect(getPremium().plan).toBe(ownedPlan);
  }
);

test.each([
  ['fetchProducts', 10_000, 'getProducts'],
  ['restorePurchases', 60_000, 'restorePurchases'],
])('%s times out after %i ms', async (actionName, timeoutMs, methodName) => {
  deferNextCall(device.billing[methodName]);
  const request = getPremium()[actionName]();
  jest.advanceTimersByTime(timeoutMs);

  await expect(request).rejects.toThrow('timed out');
});
