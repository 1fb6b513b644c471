import { expect, test } from '@playwright/test';

import { typography } from '../src/constants/theme';
import { getButton } from './support/jobSteps';
import { openApp } from './support/openApp';

const SAMPLE_ADDRESS = '418 Cedar Hollow Rd';

test('the dev panel loads the sample data', async ({ page }) => {
  await openApp(page, { panelHandle: 'visible' });

  await getButton(page, 'Open the dev panel').click();
  await page.getByRole('radio', { name: 'count5' }).click();

  await expect(page.getByText(SAMPLE_ADDRESS)).toBeVisible();
});

test('the dev panel resets the app to its first run', async ({ page }) => {
  await openApp(page, { panelHandle: 'visible', sampleData: 'count5' });

  await getButton(page, 'Open the dev panel').click();
  await page.getByRole('radio', { name: 'empty' }).click();

  await expect(getButton(page, 'Get started')).toBeVisible();
});

test('the simulated text size scales the text', async ({ page }) => {
  await openApp(page, { textScale: '2' });

  const expectedSize = `${typography.heading.fontSize * 2}px`;
  await expect(page.getByText('Set up your reports')).toHaveCSS('font-size', expectedSize);
});

test('the simulated text size stops at 150% in a footer', async ({ page }) => {
  await openApp(page, { textScale: '2' });

  const expectedSize = `${typography.cardTitle.fontSize * 1.5}px`;
  await expect(page.getByText('Get started')).toHaveCSS('font-size', expectedSize);
});
