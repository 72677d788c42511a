import { DEFAULT_SETUP } from '../../../test/builders';
import { createDevice, launchRuntime } from '../../../test/device';
import { dumpTables } from '../../../test/memoryConnection';
import { getCurrentWeightKg } from '../../domain/challenge/entries';
import { buildEntry, getRecord, launchChallenge } from './storeHelpers';

describe('setup', () => {
  test('stores the day-0 entries and every buddy day', async () => {
    const device = await createDevice();
    const { actions } = await launchRuntime(device);
    await actions.startChallenge(DEFAULT_SETUP);

    expect(dumpTables(device.connection)).toMatchObject({
      Challenge: [
        { startDate: '2027-01-08', deadline: '2027-03-09', status: 'active' },
      ],
      WeightEntry: [{ date: '2027-01-08', weightKg: 70 }],
      WaistEntry: [{ date: '2027-01-08', waistCm: 85 }],
      BuddyDay: expect.objectContaining({ length: 61 }),
    });
  });

  test('creates one challenge on a double tap', async () => {
    const device = await createDevice();
    device.generateSeed = jest.fn(() => 2).mockReturnValueOnce(1);
    const { actions } = await launchRuntime(device);
    await Promise.allSettled([
      actions.startChallenge(DEFAULT_SETUP),
      actions.startChallenge(DEFAULT_SETUP),
    ]);

    expect(dumpTables(device.connection).Challenge).toMatchObject([
      { seed: 1 },
    ]);
  });

  test('edited on day 0 replaces the challenge without a History record', async () => {
    const { actions, device } = await launchChallenge();
    device.setClock(0, '10:00');
    await actions.replaceChallenge({ ...DEFAULT_SETUP, startWeightKg: 72 });

    expect(dumpTables(device.connection)).toMatchObject({
      Challenge: [{ startWeightKg: 72, status: 'active' }],
      WeightEntry: [{ weightKg: 72 }],
    });
  });

  test('cannot be edited on day 1', async () => {
    const { actions } = await launchChallenge({ dayIndex: 1 });

    await expect(actions.replaceChallenge(DEFAULT_SETUP)).rejects.toThrow(
      'editable only on startDate'
    );
  });
});

describe('entries', () => {
  const launchOnDay3 = () =>
    launchChallenge({ dayIndex: 3, weights: { 2: 69 }, waists: { 2: 84 } });

  test('replacing day 0 keeps the start values', async () => {
    const { actions, stores } = await launchOnDay3();
    await actions.saveEntry(buildEntry(0, 71, 86));

    expect(getRecord(stores).challenge).toMatchObject({
      startWeightKg: 70,
      startWaistCm: 85,
    });
  });

  test('a backfilled weight does not become the current weight', async () => {
    const { actions, stores } = await launchOnDay3();
    await actions.saveEntry(buildEntry(1, 68));

    expect(getCurrentWeightKg(getRecord(stores))).toBe(69);
  });

  test('an empty waist keeps the waist entry of that date', async () => {
    const { actions, stores } = await launchOnDay3();
    await actions.saveEntry(buildEntry(2, 68.5));

    expect(getRecord(stores).waistEntries.at(-1)).toEqual({
      date: '2027-01-10',
      waistCm: 84,
    });
  });

  test('a double tap saves one entry', async () => {
    const { actions, stores } = await launchOnDay3();
    const entry = buildEntry(3, 68.5);
    await Promise.all([actions.saveEntry(entry), actions.saveEntry(entry)]);

    expect(getRecord(stores).weightEntries.map(row => row.weightKg)).toEqual([
      70, 69, 68.5,
    ]);
  });

  test.each([-1, 29])(
    'day %i is outside the challenge and is refused',
    async dayIndex => {
      const { actions } = await launchChallenge({ dayIndex: 30 });

      await expect(actions.saveEntry(buildEntry(dayIndex, 69))).rejects.toThrow(
        'must be from 2027-01-08 to 2027-02-05'
      );
    }
  );

  test('deleting removes the weight and the waist', async () => {
    const { actions, stores } = await launchOnDay3();
    await actions.deleteEntry('2027-01-10');

    expect(getRecord(stores)).toMatchObject({
      weightEntries: [{ date: '2027-01-08' }],
      waistEntries: [{ date: '2027-01-08' }],
    });
  });

  test('day 0 cannot be deleted', async () => {
    const { actions } = await launchOnDay3();

    await expect(actions.deleteEntry('2027-01-08')).rejects.toThrow(
      'must be after startDate'
    );
  });
});

test.each([
  ['saveEntry', buildEntry(28, 60)],
  ['deleteEntry', '2027-01-10'],
  ['replaceChallenge', DEFAULT_SETUP],
  ['finishChallenge', undefined],
  ['abandonChallenge', undefined],
])('a finished challenge refuses %s', async (actionName, argument) => {
  const { actions } = await launchChallenge({
    dayIndex: 28,
    weights: { 2: 69 },
  });
  await actions.finishChallenge();

  await expect(actions[actionName](argument)).rejects.toThrow(
    'No challenge has status "active"'
  );
});

describe('daily lines', () => {
  test('stay the same after a backfill and a relaunch', async () => {
    const { actions, device, stores } = await launchChallenge({ dayIndex: 5 });
    const expectedDays = getRecord(stores).buddyDays;
    await actions.saveEntry(buildEntry(2, 68));
    const relaunched = await launchRuntime(device);

    expect(getRecord(relaunched.stores).buddyDays).toEqual(expectedDays);
  });

  test('reflect an entry that is still being saved when the day begins', async () => {
    const reference = await launchChallenge({
      dayIndex: 5,
      weights: { 4: 68 },
    });
    const { actions, device, stores } = await launchChallenge({ dayIndex: 4 });
    device.setClock(5, '00:00');
    await Promise.all([
      actions.saveEntry(buildEntry(4, 68)),
      actions.refreshApp(),
    ]);

    expect(getRecord(stores).buddyDays[5]).toEqual(
      getRecord(reference.stores).buddyDays[5]
    );
  });
});

describe('a cheer', () => {
  test('survives a relaunch', async () => {
    const { device, stores } = await launchChallenge();
    await stores.challenge.getState().sendCheer('raceYou');
    const relaunched = await launchRuntime(device);

    expect(getRecord(relaunched.stores).cheers).toEqual([
      { date: '2027-01-08', cheerKey: 'raceYou', replyKey: expect.any(String) },
    ]);
  });

  test('is sent once a day', async () => {
    const { stores } = await launchChallenge();
    const { sendCheer } = stores.challenge.getState();
    await Promise.all([sendCheer('raceYou'), sendCheer('niceRhythm')]);

    expect(getRecord(stores).cheers).toMatchObject([{ cheerKey: 'raceYou' }]);
  });

  test('can be sent again on the next day', async () => {
    const { actions, device, stores } = await launchChallenge();
    await stores.challenge.getState().sendCheer('raceYou');
    device.setClock(1);
    await actions.refreshApp();
    await stores.challenge.getState().sendCheer('raceYou');

    expect(getRecord(stores).cheers).toMatchObject([
      { date: '2027-01-08' },
      { date: '2027-01-09' },
    ]);
  });

  test('changes neither the buddy’s line nor its numbers', async () => {
    const { stores } = await launchChallenge({ dayIndex: 3 });
    const expectedDays = getRecord(stores).buddyDays;
    await stores.challenge.getState().sendCheer('raceYou');

    expect(getRecord(stores).buddyDays).toEqual(expectedDays);
  });
});
