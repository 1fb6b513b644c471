import { expect, test } from '@playwright/test';

import { passRemainingItems } from './support/jobSteps';
import { openApp } from './support/openApp';
import { countJobTaps, passEachItem } from './support/tapCount';

test('"Pass the rest" at least halves the taps of a clean gravity inspection', async ({ page }) => {
  await openApp(page, { sampleData: 'profile' });
  const baselineTapCount = await countJobTaps(page, passEachItem);
  await openApp(page, { sampleData: 'profile' });
  const tapCount = await countJobTaps(page, passRemainingItems);

  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(baselineTapCount / 2);
});
