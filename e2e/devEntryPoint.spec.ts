import { expect } from '@playwright/test';

import { FAKE_MODES } from '../dev/fakeModes';
import { SCENARIO_NAMES } from '../dev/scenarios/scenarios';
import { openApp, tapControl } from '../scripts/preview/pageActions';
import { test } from './fixtures';

const PRIMARY_ACTION =
  /^(I understand|Log weight|Reveal the result|Start a new challenge)$/;

for (const name of SCENARIO_NAMES) {
  test(`the ${name} scenario loads`, async ({ page }) => {
    await openApp(`scenario=${name}`)(page);

    await expect(
      page.getByRole('button', { name: PRIMARY_ACTION })
    ).toBeVisible();
  });
}

for (const fakeName of ['health', 'billing']) {
  for (const mode of FAKE_MODES[fakeName]) {
    test(`Home loads with ${fakeName}=${mode}`, async ({ page }) => {
      await openApp(`scenario=mid-challenge&${fakeName}=${mode}`)(page);

      await expect(page.getByText('36 days left')).toBeVisible();
    });
  }
}

test('a loaded scenario is removed from the URL', async ({ page }) => {
  await openApp('scenario=mid-challenge')(page);

  await expect(page).toHaveURL('/');
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the panel’s clock offset survives a reload', async ({ page }) => {
    const app = page.frameLocator('iframe');
    await page.goto('/?scenario=mid-challenge');
    await app.getByText('36 days left').waitFor();
    await tapControl('+1 week')(page);
    await app.getByText('29 days left').waitFor();

    await page.reload();

    await expect(app.getByText('29 days left')).toBeVisible();
  });
});
