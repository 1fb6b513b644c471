import { expect, test } from '@playwright/test';

import { getButton, openTab } from './support/jobSteps';
import { openApp } from './support/openApp';
import { DRAFT_ADDRESS, openInspection } from './tours/tour';
import { VIEWPORTS } from './tours/tours';

const FULLY_VISIBLE = { ratio: 1 };

test.describe('at 320 pt and 200% text', () => {
  test.use({ viewport: VIEWPORTS.small });
  test.beforeEach(({ page }) =>
    openApp(page, { sampleData: 'count5', sampleUnlock: 'locked', textScale: '2' }),
  );

  test('the first address shows below the search field and a banner', async ({ page }) => {
    await expect(getButton(page, 'Unlock')).toBeInViewport(FULLY_VISIBLE);
    await expect(page.getByText(DRAFT_ADDRESS)).toBeInViewport(FULLY_VISIBLE);
  });

  test('the filter button filters the list until its chip is pressed', async ({ page }) => {
    await getButton(page, 'Filter').click();
    await getButton(page, 'Completed').click();
    await expect(page.getByText('2950 Ranch Road 12')).toBeVisible();
    await expect(page.getByText(DRAFT_ADDRESS)).toBeHidden();

    await getButton(page, 'Remove filter: Completed').click();
    await expect(page.getByText(DRAFT_ADDRESS)).toBeVisible();
  });

  test('an inline picker scrolls clear of the footer', async ({ page }) => {
    await openInspection(page, DRAFT_ADDRESS);
    await getButton(page, 'Inspection options').click();
    await getButton(page, 'Edit details').click();
    await getButton(page, /^Inspection date/).click();

    await expect(getButton(page, 'Set date')).toBeInViewport(FULLY_VISIBLE);
  });
});

test('in landscape the signature pad gets half the height at 200% text', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.landscape);
  await openApp(page, { sampleData: 'count5', textScale: '2' });
  await openInspection(page, DRAFT_ADDRESS);
  await openTab(page, 'Report');
  await getButton(page, /^Inspector signature/).click();

  const pad = await page.getByTestId('signature-canvas').boundingBox();
  expect(pad?.height).toBeGreaterThanOrEqual(VIEWPORTS.landscape.height / 2);
  await expect(getButton(page, 'Save signature')).toBeInViewport(FULLY_VISIBLE);
});
