import { expect } from '@playwright/test';

import { enlargeText } from '../scripts/preview/largeText';
import { runActions } from '../scripts/preview/pageActions';
import { SCREEN_STATES } from '../scripts/preview/screenStates';
import { test } from './fixtures';

test.use({
  viewport: { width: 320, height: 568 },
  contextOptions: { reducedMotion: 'reduce' },
});

/** Runs in the page. */
function findLayoutDefects() {
  const MIN_TARGET_SIZE = 43.5;
  const selectVisible = selector =>
    [...document.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden="true"]')
    );
  const defects = [];
  if (document.body.scrollWidth > window.innerWidth) {
    defects.push('page wider than the window');
  }

  for (const control of selectVisible(
    'input, [role="button"], [role="radio"], [role="switch"], [role="slider"]'
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (!control.ariaLabel) {
      defects.push(`unnamed control: ${control.textContent}`);
    }
    if (Math.min(width, height) < MIN_TARGET_SIZE) {
      defects.push(`small target: ${control.ariaLabel}`);
    }
  }

  for (const text of selectVisible('[dir="auto"]')) {
    const { left, right } = text.getBoundingClientRect();
    const parent = text.parentElement.getBoundingClientRect();
    if (
      left < Math.max(0, parent.left) - 1 ||
      right > Math.min(window.innerWidth, parent.right) + 1
    ) {
      defects.push(`overflowing text: ${text.textContent}`);
    }
    for (const node of text.childNodes) {
      for (const word of node.nodeValue?.matchAll(/[\w.,]+/g) ?? []) {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const lineTops = new Set(
          [...range.getClientRects()].map(rectangle => rectangle.top)
        );
        if (lineTops.size > 1) defects.push(`split word: ${word[0]}`);
      }
    }
  }
  return defects;
}

for (const [stateName, actions] of Object.entries(SCREEN_STATES)) {
  test(`${stateName} has no layout defect on a small phone, at 100% and 200% text size`, async ({
    page,
  }) => {
    await runActions(page, actions);
    await page.waitForTimeout(500);
    expect(await page.evaluate(findLayoutDefects)).toEqual([]);

    await enlargeText(page);
    expect(await page.evaluate(findLayoutDefects)).toEqual([]);
  });
}
