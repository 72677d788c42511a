// User actions that the browser tests, screenshots and benchmark share.
import type { Page } from '@playwright/test';

import type { DevCommand } from '../../dev/commands';

export type PageAction = (page: Page) => Promise<unknown>;

type ControlRole = 'button' | 'radio' | 'switch';

export function tapControl(
  name: string | RegExp,
  role: ControlRole = 'button'
): PageAction {
  return page => page.getByRole(role, { name, exact: true }).click();
}

export function fillField(name: string, text: string): PageAction {
  return page => page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function waitForText(text: string | RegExp): PageAction {
  return page =>
    page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function sendCommand(devCommand: DevCommand): PageAction {
  return page =>
    page.evaluate(message => window.postMessage(message), { devCommand });
}

/** Opens the preview and waits for the app's first screen. */
export function openApp(query: string): PageAction {
  return async page => {
    await page.goto(`/?${query}`);
    await page.getByRole('button').first().waitFor();
  };
}

export async function runActions(
  page: Page,
  actions: PageAction[]
): Promise<void> {
  for (const action of actions) await action(page);
}

export const COMPLETE_ONBOARDING = [
  tapControl('I understand'),
  tapControl('Continue'),
];

export function enterMeasurements(
  height: string,
  weight: string,
  waist: string
): PageAction[] {
  return [
    fillField('Height', height),
    fillField('Start weight', weight),
    fillField('Start waist', waist),
    tapControl('Continue'),
  ];
}
