// Usage: npm run screenshots [-- <state name pattern>]
import { type Browser, chromium, type Page } from '@playwright/test';
import { Semaphore } from 'async-mutex';

import { findChromiumPath } from '../preview/chromium';
import { enlargeText } from '../preview/largeText';
import { type PageAction, runActions } from '../preview/pageActions';
import { startPreviewServer } from '../preview/previewServer';
import { SCREEN_STATES } from '../preview/screenStates';

const OUTPUT_DIRECTORY = 'screenshots';
const CONCURRENT_PAGE_COUNT = 4;
const ANIMATION_WAIT_MS = 1100;
const RENDER_WAIT_MS = 150;
const DEVICES = [
  {
    name: '390x844',
    viewport: { width: 390, height: 844 },
    hasLargeText: true,
  },
  {
    name: '320x568',
    viewport: { width: 320, height: 568 },
    hasLargeText: false,
  },
];

/** Scrolls to the start or the end, and returns whether anything moved. */
function scrollContent(
  page: Page,
  position: 'start' | 'end'
): Promise<boolean> {
  return page.evaluate(target => {
    const root = document.querySelector('[aria-modal]') ?? document;
    const distances = [...root.querySelectorAll('div')]
      .filter(element => getComputedStyle(element).overflowY === 'auto')
      .map(element => {
        const initialTop = element.scrollTop;
        element.scrollTop = target === 'end' ? element.scrollHeight : 0;
        return element.scrollTop - initialTop;
      });
    return distances.some(distance => distance !== 0);
  }, position);
}

async function saveScreenshots(page: Page, pathPrefix: string): Promise<void> {
  await page.waitForTimeout(RENDER_WAIT_MS);
  await scrollContent(page, 'start');
  await page.screenshot({ path: `${pathPrefix}.png` });
  if (await scrollContent(page, 'end')) {
    await page.screenshot({ path: `${pathPrefix}.end.png` });
  }
}

async function captureState(
  browser: Browser,
  baseURL: string,
  stateName: string,
  actions: PageAction[]
): Promise<void> {
  for (const { name, viewport, hasLargeText } of DEVICES) {
    const page = await browser.newPage({
      baseURL,
      viewport,
      deviceScaleFactor: 2,
    });
    await runActions(page, actions);
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshots(
        page,
        `${OUTPUT_DIRECTORY}/${name}-${colorScheme}/${stateName}`
      );
    }
    if (hasLargeText) {
      await enlargeText(page);
      await saveScreenshots(
        page,
        `${OUTPUT_DIRECTORY}/${name}-large-text/${stateName}`
      );
    }
    await page.close();
  }
  console.log(stateName);
}

async function captureScreenshots(namePattern: RegExp): Promise<void> {
  const { url, stopServer } = await startPreviewServer();
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const semaphore = new Semaphore(CONCURRENT_PAGE_COUNT);
  await Promise.all(
    Object.entries(SCREEN_STATES)
      .filter(([stateName]) => namePattern.test(stateName))
      .map(([stateName, actions]) =>
        semaphore.runExclusive(() =>
          captureState(browser, url, stateName, actions)
        )
      )
  );
  await browser.close();
  stopServer();
}

void captureScreenshots(new RegExp(process.argv[2] ?? ''));
