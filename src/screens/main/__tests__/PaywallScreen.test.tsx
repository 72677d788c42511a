import { screen } from '@testing-library/react-native';

import { deferMockResult } from '../../../../test/fakes';
import { launchChallenge } from '../../../../test/journeys';
import {
  advanceTimers,
  doubleTapButton,
  getButton,
  getHeading,
  getRadio,
  listAnnouncements,
  pressControl,
  queryButton,
  returnToForeground,
} from '../../../../test/renderApp';

let billing;

const openPaywall = () => pressControl('Premium');

beforeEach(async () => {
  ({ billing } = await launchChallenge());
  await pressControl('Settings');
});

describe('the offer', () => {
  test('has three plans with the store’s prices and the computed saving', async () => {
    await openPaywall();

    expect(getRadio('Yearly, $19.99 a year. Save 44%')).toBeChecked();
    expect(getRadio('Monthly, $2.99 a month')).toBeOnTheScreen();
    expect(getRadio('Lifetime, $39.99 pay once')).toBeOnTheScreen();
  });

  test.each([
    [/^Monthly/, 'Renews at $2.99 a month until you cancel.'],
    [/^Lifetime/, 'One payment of $39.99. Nothing renews.'],
  ])('states the renewal terms of %s', async (planName, terms) => {
    await openPaywall();

    await pressControl(planName, 'radio');

    expect(screen.getByText(terms)).toBeOnTheScreen();
  });

  test.each([
    ['Terms', 'Terms of use'],
    ['Privacy', 'Privacy policy'],
  ])('links to %s', async (linkName, heading) => {
    await openPaywall();

    await pressControl(linkName);

    expect(getHeading(heading)).toBeOnTheScreen();
  });
});

describe('a slow store', () => {
  beforeEach(async () => {
    deferMockResult(billing.getProducts);
    await openPaywall();
  });

  test('shows a spinner with a working close button', async () => {
    expect(
      screen.getByText('Getting prices from the store…')
    ).toBeOnTheScreen();

    await pressControl('Close');
    expect(getHeading('Settings')).toBeOnTheScreen();
  });

  test('times out', async () => {
    await advanceTimers(10_000);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^We can’t reach the store/
    );
  });
});

describe('an unreachable store', () => {
  test('can be retried', async () => {
    billing.getProducts.mockRejectedValueOnce(new Error('Injected failure'));
    await openPaywall();

    await pressControl('Try again');

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  test('leaves the close button working', async () => {
    billing.getProducts.mockRejectedValue(new Error('Injected failure'));
    await openPaywall();

    await pressControl('Close');

    expect(getHeading('Settings')).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  beforeEach(openPaywall);

  test('returns to the previous screen with the selected plan', async () => {
    await pressControl(/^Lifetime/, 'radio');

    await pressControl('Continue');

    expect(getButton('Premium')).toHaveAccessibilityValue({ text: 'Lifetime' });
  });

  test('starts once after a double tap', async () => {
    await doubleTapButton('Continue');

    expect(billing.purchasePlan).toHaveBeenCalledTimes(1);
  });

  test('waits for the store’s sheet without a timeout', async () => {
    deferMockResult(billing.purchasePlan);

    await pressControl('Continue');
    await advanceTimers(90_000);

    expect(getButton('Waiting for the store…')).toBeBusy();
    expect(getButton('Restore purchases')).toBeDisabled();
  });

  test('that completes after Close unlocks Premium without leaving Settings', async () => {
    const resolvePurchase = deferMockResult(billing.purchasePlan);
    await pressControl('Continue');
    await pressControl('Close');

    resolvePurchase('purchased');
    await advanceTimers();

    expect(getButton('Premium')).toHaveAccessibilityValue({ text: 'Yearly' });
  });

  test.each([
    [
      'pending',
      'Your purchase is waiting for approval. Premium unlocks as soon as it goes through.',
    ],
    ['cancelled', 'Purchase cancelled. You weren’t charged.'],
    ['failed', 'The purchase didn’t go through. Please try again.'],
  ])(
    'that is %s is announced, and the offer stays',
    async (outcome, message) => {
      billing.purchasePlan.mockResolvedValue(outcome);

      await pressControl('Continue');

      expect(screen.getByRole('alert')).toHaveTextContent(message);
      expect(listAnnouncements()).toEqual([message]);
      expect(getButton('Continue')).toBeEnabled();
    }
  );

  test('that was pending unlocks Premium once it is approved', async () => {
    billing.purchasePlan.mockResolvedValue('pending');
    await pressControl('Continue');

    billing.ownedPlan = 'yearly';
    billing.emitTransaction();
    await advanceTimers();

    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  beforeEach(openPaywall);

  test('returns to the previous screen with the owned plan', async () => {
    billing.ownedPlan = 'monthly';

    await pressControl('Restore purchases');

    expect(getButton('Premium')).toHaveAccessibilityValue({ text: 'Monthly' });
  });

  test('says when there is nothing to restore', async () => {
    await pressControl('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This store account has no purchase to restore.'
    );
  });

  test('times out', async () => {
    deferMockResult(billing.restorePurchases);

    await pressControl('Restore purchases');
    await advanceTimers(60_000);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^The restore didn’t finish/
    );
  });
});

describe('a premium user', () => {
  async function openPaywallWithPlan(plan) {
    billing.ownedPlan = plan;
    await returnToForeground();
    await openPaywall();
  }

  test('with a subscription can manage it in the store', async () => {
    await openPaywallWithPlan('monthly');

    await pressControl('Manage subscription');

    expect(billing.openSubscriptionSettings).toHaveBeenCalledTimes(1);
  });

  test('with the lifetime plan has nothing to buy or manage', async () => {
    await openPaywallWithPlan('lifetime');

    expect(screen.getByText('Lifetime plan. Thank you!')).toBeOnTheScreen();
    expect(queryButton('Continue')).toBeNull();
    expect(queryButton('Manage subscription')).toBeNull();
  });
});

test('a double tap on Close leaves only the Paywall', async () => {
  await openPaywall();

  await doubleTapButton('Close');

  expect(getHeading('Settings')).toBeOnTheScreen();
});
