import { expect, type Page } from '@playwright/test';

import {
  createInspection,
  generateReport,
  getButton,
  openMailComposer,
  openTab,
  signInspection,
} from './jobSteps';

export async function passEachItem(page: Page): Promise<void> {
  const buttons = page.getByRole('radio', { name: /^Pass: /, checked: false });
  while (await getButton(page, 'Next unanswered').isVisible()) await buttons.first().click();
}

/**
 * Goes from an empty list to the mail composer. Counts every press that the page receives,
 * including those on fields and the signature pad.
 */
export async function countJobTaps(
  page: Page,
  answerItems: (page: Page) => Promise<void>,
): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });

  await createInspection(page);
  await answerItems(page);
  await openTab(page, 'Report');
  await signInspection(page, 'Inspector');
  await generateReport(page);
  await expect(await openMailComposer(page)).toContainText('Overall result: Pass.');

  return (await counter.jsonValue()).tapCount;
}
