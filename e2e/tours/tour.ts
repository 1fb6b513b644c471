import type { Locator, Page } from '@playwright/test';

import type { DevSettings } from '../../dev/settings/definitions';
import { getButton } from '../support/jobSteps';

/** Called at each state. `anchor` is the part that is new, on a screen that was visited before. */
export type VisitScene = (sceneName: string, anchor?: Locator) => Promise<void>;

/** A path through the app, on one page. The screenshots and the accessibility test both run it. */
export interface Tour {
  name: string;
  settings: Partial<DevSettings>;
  run(page: Page, visitScene: VisitScene): Promise<void>;
}

export const FINISHED_ADDRESS = '418 Cedar Hollow Rd';
export const DRAFT_ADDRESS = '77 Old Mill Ln';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).first().click();
}

export function pressRadio(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).first().click();
}

/** Resolves with the text's locator once it shows. */
export async function findText(page: Page, text: string | RegExp): Promise<Locator> {
  const locator = page.getByText(text).filter({ visible: true }).first();
  await locator.waitFor();
  return locator;
}

/** Visits the dialog that is about to open, then closes it with the button named `answer`. */
export async function visitDialog(
  page: Page,
  visitScene: VisitScene,
  sceneName: string,
  answer = 'Cancel',
): Promise<void> {
  const answerButton = getButton(page.getByRole('alertdialog'), answer);
  await answerButton.waitFor();
  await visitScene(sceneName);
  await answerButton.click();
}

/** Searches first, since the list renders only the cards near the viewport. */
export async function openInspection(page: Page, address: string): Promise<void> {
  await page.getByRole('textbox', { name: /^Search/ }).fill(address);
  await pressButton(page, new RegExp(`^${address}`));
}
