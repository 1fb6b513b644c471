import { expect, test, type Page } from '@playwright/test';

import {
  BAFFLE_LABEL,
  completeFirstRun,
  createInspection,
  fillField,
  finishAndSaveReport,
  generateReport,
  getButton,
  getField,
  INSPECTOR,
  openMailComposer,
  openTab,
  passRemainingItems,
  PROPERTY,
  signInspection,
} from './support/jobSteps';
import { openApp, setDevSettings } from './support/openApp';
import { downloadFile, listPdfImageEncodings, readPdfPages, readPdfText } from './support/pdf';

const NOTE = 'Baffle is <b>gone</b> & the "tee" is cracked.';
/** The app promises to store typed text within this time. */
const TEXT_FLUSH_MS = 500;

async function recordFailureWithTwoPhotos(page: Page): Promise<void> {
  await page.getByRole('radio', { name: `Fail: ${BAFFLE_LABEL}` }).click();
  await fillField(page, `Note: ${BAFFLE_LABEL}`, NOTE);
  for (const photoNumber of [1, 2]) {
    await getButton(page, `Take photo: ${BAFFLE_LABEL}`).click();
    await getButton(page, `Photo ${photoNumber}: ${BAFFLE_LABEL}`).waitFor();
  }
}

async function reopenInspectionAfterReload(page: Page): Promise<void> {
  await page.waitForTimeout(TEXT_FLUSH_MS);
  await page.reload();
  await getButton(page, new RegExp(`^${PROPERTY.address}`)).click();
}

test('the whole job, from first launch to a signed PDF sent to the client', async ({ page }) => {
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  await test.step('inspect the site', async () => {
    await openApp(page);
    await completeFirstRun(page);
    await createInspection(page);
    await recordFailureWithTwoPhotos(page);
    await passRemainingItems(page);
    await openTab(page, 'Site');
    await getButton(page, 'Capture GPS').click();
    await getButton(page, 'Capture again').waitFor();
  });

  await test.step('sign and generate', async () => {
    await openTab(page, 'Report');
    await signInspection(page, 'Inspector');
    await signInspection(page, 'Client');
    await generateReport(page);
    await expect(page.getByTitle('Report preview').contentFrame().locator('body')).toContainText(
      NOTE,
    );
  });

  const composer = await openMailComposer(page);

  await test.step('read the attachment', async () => {
    const { fileName, path } = await downloadFile(getButton(composer, /\.pdf$/));
    const pages = readPdfPages(path);

    expect(fileName).toMatch(/^[^/#]*Rd[^/#]*\d{4}-\d{2}-\d{2}\.pdf$/);
    for (const text of [PROPERTY.address, PROPERTY.clientName, '30.190207', '-98.086678', NOTE]) {
      expect(pages[0]).toContain(text);
    }
    expect(pages[0]).toMatch(/Overall result Fail/i);
    for (const [index, pageText] of pages.entries()) {
      expect(pageText).toContain(INSPECTOR.company);
      expect(pageText).toContain(INSPECTOR.licenseNumber);
      expect(pageText).toContain(`Page ${index + 1} of ${pages.length}`);
    }
    // Two photos, then two signatures.
    expect(listPdfImageEncodings(path)).toEqual(['jpeg', 'jpeg', 'image', 'image']);
  });

  await test.step('send it', async () => {
    await expect(composer).toContainText(`To: ${PROPERTY.clientEmail}`);
    await getButton(composer, 'Send').click();
    await expect(page.getByText('Sent', { exact: true }).filter({ visible: true })).toBeVisible();
  });

  expect(pageErrors).toEqual([]);
});

test.describe('with a new inspection', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { sampleData: 'profile' });
    await createInspection(page);
  });

  test('a note that is still being typed survives a reload', async ({ page }) => {
    await getField(page, `Note: ${BAFFLE_LABEL}`).pressSequentially(NOTE);

    await reopenInspectionAfterReload(page);

    await expect(getField(page, `Note: ${BAFFLE_LABEL}`)).toHaveValue(NOTE);
  });

  test('photos taken before a reload print after it', async ({ page }) => {
    await recordFailureWithTwoPhotos(page);

    await reopenInspectionAfterReload(page);
    await getButton(page, 'Next unanswered').waitFor();
    const { path } = await finishAndSaveReport(page);

    expect(listPdfImageEncodings(path).filter((encoding) => encoding === 'jpeg')).toHaveLength(2);
  });

  test('Next unanswered scrolls to the first item without a status', async ({ page }) => {
    await getButton(page, 'Pass the rest: Records and building').click();
    await getButton(page, 'Pass the rest: Site').click();
    const firstTankItem = page.getByText('Access openings and risers in good condition');
    await expect(firstTankItem).not.toBeInViewport();

    await getButton(page, 'Next unanswered').click();

    await expect(firstTankItem).toBeInViewport();
  });

  test('a failed print succeeds on the next try', async ({ page }) => {
    await setDevSettings(page, { printer: 'fails' });
    await openTab(page, 'Report');
    await getButton(page, 'Generate PDF').click();
    await getButton(page, 'Generate anyway').click();
    await page.getByText('Could not generate the PDF').waitFor();

    await setDevSettings(page, { printer: 'works' });
    await getButton(page, 'Try again').click();
    const { path } = await downloadFile(getButton(page, 'Save'));

    expect(readPdfText(path)).toContain(PROPERTY.address);
  });
});
