import type { Page } from '@playwright/test';

import { getMaxFontScale, TEXT_STYLES } from '../../src/theme/typography';

const RENDER_WAIT_MS = 300;
const SCALES_BY_FONT_SIZE = Object.fromEntries(
  Object.values(TEXT_STYLES).map(({ fontSize }) => [
    `${fontSize}px`,
    getMaxFontScale(fontSize),
  ])
);

/**
 * Emulates a phone's 200% text size on what is currently rendered. A browser has
 * no such setting, so each text is enlarged by the app's own rule.
 */
export async function enlargeText(page: Page): Promise<void> {
  await page.evaluate(() => {
    document.documentElement.dataset.fontScale = '2';
    window.visualViewport?.dispatchEvent(new Event('resize'));
  });
  await page.waitForTimeout(RENDER_WAIT_MS);
  await page.evaluate(scalesByFontSize => {
    const texts = [
      ...document.querySelectorAll<HTMLElement>(
        '[dir="auto"], [dir="auto"] span'
      ),
    ]
      .map(element => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      })
      .filter(({ fontFamily }) => fontFamily.includes('Nunito'));

    for (const { element, fontSize, lineHeight } of texts) {
      const scale = scalesByFontSize[fontSize] ?? 1;
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, SCALES_BY_FONT_SIZE);
}
