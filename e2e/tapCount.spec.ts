import { expect, test, type Page } from '@playwright/test';

import {
  createInspection,
  generateReport,
  openMailComposer,
  openTab,
  passRemainingItems,
  signInspection,
} from './support/jobSteps';
import { openApp } from './support/openApp';

async function passEachItem(page: Page): Promise<void> {
  for (const button of await page.getByRole('radio', { name: /^Pass: / }).all()) {
    await button.click();
  }
}

/** Counts every press that the page receives, including those on fields and the signature pad. */
async function countTaps(page: Page, answerItems: (page: Page) => Promise<void>): Promise<number> {
  await openApp(page, { sampleData: 'profile' });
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

test('"Pass the rest" at least halves the taps of a clean gravity inspection', async ({ page }) => {
  const baselineTapCount = await countTaps(page, passEachItem);
  const tapCount = await countTaps(page, passRemainingItems);

  console.log(`New to mail composer: ${tapCount} taps, or ${baselineTapCount} with one per item`);
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(baselineTapCount / 2);
});
