// The twelve checks that every release must pass.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { getDateOfDay } from '../builders';
import { createDevice, createDeviceWithChallenge } from '../device';
import {
  completeOnboarding,
  confirmDeleteAll,
  logWeight,
  reachBuddyStep,
  submitGoal,
  submitMeasurements,
} from '../journeys';
import { dumpTables } from '../memoryConnection';
import { pressControl, relaunchApp, renderApp } from '../renderApp';

/** Gives Mochi 5,000 steps and 200 kcal on day 0. */
const SEED_WITH_5000_STEPS = 3043;

test('1. a fresh install reaches Home at stage 0 with 60 days left', async () => {
  await renderApp(await createDevice());

  await reachBuddyStep();
  await pressControl('Start with Mochi');

  expect(screen.getByRole('img', { name: 'You, stage 0' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Mochi, stage 0' })).toBeOnTheScreen();
  expect(screen.getByText('60 days left')).toBeOnTheScreen();
});

test('2. a goal below BMI 18.5 is blocked with a message', async () => {
  await renderApp(await createDevice());
  await completeOnboarding();
  await submitMeasurements({ height: '170', weight: '60' });

  await submitGoal('53');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'That’s below a BMI of 18.5 for your height. Choose 53.5 kg or more.'
  );
  expect(screen.queryByText('Who’s coming with you?')).toBeNull();
});

test('3. 9,000 steps and 400 kcal beat 5,000 and 200 by 2–0', async () => {
  const device = await createDeviceWithChallenge({
    seed: SEED_WITH_5000_STEPS,
  });
  device.healthSource.readings[getDateOfDay(0)] = {
    steps: 9000,
    activeKcal: 400,
  };

  await renderApp(device);

  expect(
    screen.getByLabelText('Steps: you 9,000, Mochi 5,000')
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Active kcal: you 400, Mochi 200')
  ).toBeOnTheScreen();
  expect(screen.getByText('2–0 · Win so far')).toBeOnTheScreen();
});

test('4. a second weight for today replaces the first after a confirmation', async () => {
  const device = await createDeviceWithChallenge();
  const selectWeights = () =>
    device.connection.selectRows('SELECT weightKg FROM WeightEntry');
  await renderApp(device);

  await logWeight('69.8');
  expect(screen.getByText('Replace this entry?')).toBeOnTheScreen();
  expect(selectWeights()).toEqual([{ weightKg: 70 }]);

  await pressControl('Replace');
  expect(selectWeights()).toEqual([{ weightKg: 69.8 }]);
});

test('5. denied health access shows no data and the banner', async () => {
  const device = await createDevice();
  device.healthSource.permission = 'denied';
  await renderApp(device);

  await reachBuddyStep();
  await pressControl('Start with Mochi');

  expect(screen.getByText('No data')).toBeOnTheScreen();
  expect(screen.getByText('Not connected')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(
    /We can’t read your steps/
  );
});

test('6. reopening twice on one day shows the same line and numbers', async () => {
  const device = await createDeviceWithChallenge({ dayIndex: 5 });
  const readBuddy = () => ({
    line: screen.getByTestId('buddy-line').props.children,
    weight: screen.getByLabelText(/^Mochi: /).props['aria-label'],
    steps: screen.getByLabelText(/^Steps: /).props['aria-label'],
  });
  await renderApp(device);
  const firstReading = readBuddy();
  expect(firstReading).toEqual({
    line: expect.stringMatching(/\w+ \w+/),
    weight: expect.stringMatching(/\d kg/),
    steps: expect.stringMatching(/Mochi \d/),
  });

  await relaunchApp(device);
  expect(readBuddy()).toEqual(firstReading);

  await relaunchApp(device);
  expect(readBuddy()).toEqual(firstReading);
});

test('7. a waist entry from 8 days ago shows the reminder badge', async () => {
  await renderApp(await createDeviceWithChallenge({ dayIndex: 8 }));

  expect(screen.getByText('Waist due')).toBeOnTheScreen();
});

test('8. logging 67.5 kg shows body stage 2', async () => {
  await renderApp(await createDeviceWithChallenge({ dayIndex: 30 }));

  await logWeight('67.5');
  await pressControl('Continue');

  expect(screen.getByRole('img', { name: 'You, stage 2' })).toBeOnTheScreen();
});

test('9. a 6% loss against 5% with a waist tie wins the final match', async () => {
  const device = await createDeviceWithChallenge({
    dayIndex: 60,
    goalWeightKg: 66.5,
    weights: { 58: 66, 59: 65.9, 60: 65.8 },
    waists: { 60: 82.9 },
  });
  device.healthSource.readings[getDateOfDay(59)] = {
    steps: 20_000,
    distanceKm: 14,
  };
  await renderApp(device);

  await pressControl('Reveal the result');

  expect(
    await screen.findByText('You win!', {}, { timeout: 5000 })
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('of weight lost: you 6.0%, Mochi 5.0%')
  ).toBeOnTheScreen();
  expect(screen.getByText('Tie')).toBeOnTheScreen();
  for (const figure of [
    '4 days logged',
    '3 longest streak',
    '14 km walked',
    '1 day won',
  ]) {
    expect(screen.getByLabelText(figure)).toBeOnTheScreen();
  }
});

test('10. a yearly purchase unlocks the advanced buddy', async () => {
  const device = await createDevice();
  await renderApp(device);
  await reachBuddyStep();

  await pressControl(/^Dash/, 'radio');
  expect(screen.getByText('Weighmate Premium')).toBeOnTheScreen();

  await pressControl(/^Yearly/, 'radio');
  await pressControl('Continue');
  expect(device.billing.purchasePlan).toHaveBeenCalledWith('yearly');
  expect(screen.getByRole('radio', { name: /^Dash/ })).toBeChecked();
});

test('11. a weight logged in airplane mode is saved and graphed', async () => {
  const device = await createDeviceWithChallenge({ dayIndex: 1 });
  device.billing.getCurrentEntitlement.mockRejectedValue(new Error('offline'));
  await renderApp(device);

  await logWeight('69.6');
  await pressControl('Graphs');

  expect(
    screen.getByRole('img', {
      name: /You: 70\.0 kg on Jan 8 to 69\.6 kg on Jan 9/,
    })
  ).toBeOnTheScreen();
});

test('12. deleting all data returns to onboarding with empty tables', async () => {
  const device = await createDeviceWithChallenge({ dayIndex: 3 });
  await renderApp(device);
  await pressControl('Settings');

  await confirmDeleteAll();

  expect(
    screen.getByRole('button', { name: 'I understand' })
  ).toBeOnTheScreen();
  expect(Object.values(dumpTables(device.connection)).flat()).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
