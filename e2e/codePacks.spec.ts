import { expect, test, type Page } from '@playwright/test';

import {
  createInspection,
  finishAndSaveReport,
  generateReport,
  getButton,
  openTab,
  PROPERTY,
} from './support/jobSteps';
import { goOffline, openApp } from './support/openApp';
import { downloadFile, readPdfText } from './support/pdf';

async function returnToListFromPreview(page: Page): Promise<void> {
  for (const name of ['OK', 'Close', 'Back']) await getButton(page, name).click();
}

test('a downloaded pack prints offline, and an earlier inspection is unchanged', async ({
  page,
}) => {
  await openApp(page, { sampleData: 'profile' });
  await createInspection(page, { codePack: 'Texas 2027.1' });
  const earlierText = readPdfText((await finishAndSaveReport(page)).path);
  await returnToListFromPreview(page);

  await test.step('download Massachusetts from the registry', async () => {
    await openTab(page, 'Settings');
    await getButton(page, /^Code packs/).click();
    await getButton(page, 'Check for updates').click();
    await getButton(page, 'Download Massachusetts').click();
    await expect(page.getByText('Massachusetts 2027.1 is installed')).toBeVisible();
  });

  await test.step('go offline and launch again', async () => {
    await goOffline(page);
    await getButton(page, 'Check for updates').click();
    await expect(page.getByText('No connection')).toBeVisible();
    await page.reload();
  });

  await test.step('read its reference tables', async () => {
    await openTab(page, 'Reference');
    await getButton(page, /^Code pack,/).click();
    await getButton(page, 'Massachusetts 2027.1').click();
    await expect(page.getByText('Massachusetts notice')).toBeVisible();
    await openTab(page, 'Inspections');
  });

  await test.step('print an inspection under it', async () => {
    await createInspection(page, { address: '9 Harbor St', codePack: 'Massachusetts 2027.1' });
    const text = readPdfText((await finishAndSaveReport(page)).path);
    expect(text).toContain('Massachusetts 2027.1');
    await returnToListFromPreview(page);
  });

  await test.step('print the earlier inspection again', async () => {
    await getButton(page, new RegExp(`^${PROPERTY.address}.*Completed`)).click();
    await openTab(page, 'Report');
    await generateReport(page);
    const report = await downloadFile(getButton(page, 'Save'));
    expect(readPdfText(report.path)).toBe(earlierText);
  });
});
