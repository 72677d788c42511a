import { expect } from '@playwright/test';

import {
  COMPLETE_ONBOARDING,
  enterMeasurements,
  fillField,
  openApp,
  runActions,
  tapControl,
  waitForText,
} from '../scripts/preview/pageActions';
import { test } from './fixtures';

const REACH_BUDDY_STEP = [
  openApp(''),
  ...COMPLETE_ONBOARDING,
  ...enterMeasurements('170', '70', '85'),
  fillField('Goal weight', '65'),
  tapControl('Choose a buddy'),
];

async function readHome(page) {
  await page.locator('[aria-modal]').waitFor({ state: 'detached' });
  await page.getByText(/Final at midnight/).waitFor();
  return {
    line: await page.getByTestId('buddy-line').textContent(),
    figures: await page.getByRole('group').allTextContents(),
  };
}

test('a first day of use is identical after a reload', async ({ page }) => {
  await runActions(page, [
    ...REACH_BUDDY_STEP,
    tapControl('Start with Mochi'),
    waitForText('60 days left'),
    tapControl('Log weight'),
    fillField('Weight', '67,5'),
    tapControl('Save'),
    tapControl('Replace'),
    tapControl('Continue'),
  ]);
  await expect(page.getByRole('img', { name: 'You, stage 2' })).toBeVisible();
  const homeBeforeReload = await readHome(page);

  await page.reload();

  expect(await readHome(page)).toEqual(homeBeforeReload);
});

test('a tap, a drag on the ruler and a tap save a weight', async ({ page }) => {
  await runActions(page, [
    openApp('scenario=mid-challenge'),
    tapControl('Log weight'),
  ]);

  const ruler = page.getByRole('slider', { name: 'Weight ruler' });
  await ruler.hover();
  const { x, y, width, height } = await ruler.boundingBox();
  await page.mouse.down();
  // Slow enough not to count as a fling.
  for (let distance = 4; distance <= 40; distance += 4) {
    await page.mouse.move(x + width / 2 + distance, y + height / 2);
    await page.waitForTimeout(30);
  }
  await page.mouse.up();
  await expect(ruler).toHaveAttribute('aria-valuetext', '67.1 kg');
  await tapControl('Save')(page);

  await expect(
    page.getByRole('group', { name: /^You: 67\.1 kg/ })
  ).toBeVisible();
});

test('a purchase unlocks Dash and survives a reload', async ({ page }) => {
  await runActions(page, [
    ...REACH_BUDDY_STEP,
    tapControl(/^Dash/, 'radio'),
    tapControl(/^Yearly/, 'radio'),
    tapControl('Continue'),
    tapControl('Start with Dash'),
    waitForText('60 days left'),
  ]);

  await page.reload();
  await expect(page.getByRole('img', { name: 'Dash, stage 0' })).toBeVisible();
  await tapControl('Settings')(page);

  await expect(page.getByRole('button', { name: 'Premium' })).toContainText(
    'Yearly'
  );
});

test('the final result is revealed and then kept in History', async ({
  page,
}) => {
  await runActions(page, [
    openApp('scenario=deadline-day'),
    tapControl('Reveal the result'),
  ]);
  await expect(page.getByRole('heading', { name: 'You win!' })).toBeVisible();

  await page.reload();
  await tapControl('History')(page);

  await expect(
    page.getByRole('button', { name: /^60 days with Mochi.*Win$/ })
  ).toBeVisible();
});

test('a weight logged while offline reaches the graph', async ({
  page,
  context,
}) => {
  // A phone has the app's images on disk, so they stay available.
  await context.route('**/*.webp', route =>
    route.fulfill({
      path: `dev/dist${new URL(route.request().url()).pathname}`,
    })
  );
  await openApp('scenario=mid-challenge&billing=timeout')(page);
  await context.setOffline(true);

  await runActions(page, [
    tapControl('Log weight'),
    fillField('Weight', '67.2'),
    tapControl('Save'),
    tapControl('Graphs'),
  ]);

  await expect(page.getByTestId('chart-readout')).toContainText('67.2 kgYou');
});

test('deleted data stays deleted after a reload', async ({ page }) => {
  await runActions(page, [
    openApp('scenario=premium-history'),
    tapControl('Settings'),
    tapControl('Delete all data'),
    fillField('Type DELETE to confirm', 'delete'),
    tapControl('Delete everything'),
    waitForText('I understand'),
  ]);

  await page.reload();
  await runActions(page, COMPLETE_ONBOARDING);

  await expect(page.getByRole('textbox', { name: 'Height' })).toBeEmpty();
});
