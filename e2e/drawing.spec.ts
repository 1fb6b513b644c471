import { expect, test, type Page } from '@playwright/test';

import { fillField, getButton, openTab } from './support/jobSteps';
import { openApp } from './support/openApp';
import { downloadFile, readPdfText } from './support/pdf';

const getSurface = (page: Page) => page.getByRole('img', { name: /^Drawing area/ });

/** `points` are fractions of the drawing's width and height. */
async function dragMouse(page: Page, ...points: [number, number][]) {
  const box = await getSurface(page).locator('svg').boundingBox();
  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 5 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

async function openDraftInspection(page: Page) {
  await page
    .getByRole('button', { name: /77 Old Mill Ln/ })
    .first()
    .click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { sampleData: 'count5' });
  await openDraftInspection(page);
});

test('a sketch drawn with the mouse prints with its labels as typed', async ({ page }) => {
  await openTab(page, 'Site');
  await getButton(page, 'Draw sketch').click();
  await getButton(page, 'Add Tank').click();
  await dragMouse(page, [0.45, 0.43], [0.7, 0.6]);
  await fillField(page, 'Label', '<b> & "x"');
  await page.getByRole('radio', { name: 'Line' }).click();
  await dragMouse(page, [0.1, 0.6], [0.7, 0.6]);
  await fillField(page, 'Distance', '42');
  await expect(getSurface(page)).toContainText('<b> & "x"');
  await getButton(page, 'Done').click();

  await openTab(page, 'Report');
  await getButton(page, 'Generate PDF').click();
  await getButton(page, 'Generate anyway').click();
  const pdfText = readPdfText((await downloadFile(getButton(page, 'Save'))).path);

  expect(pdfText).toContain('<b> & "x"');
  expect(pdfText).toContain('42 ft');
  expect(pdfText).toContain('Not to scale');
});

test('a circle lands where it was dragged and is there after a restart', async ({ page }) => {
  const openMarkup = async () => {
    await getButton(page, /^Photo 1: /)
      .first()
      .click();
    await getButton(page, 'Mark up').click();
  };
  await getButton(page, /^Take photo/)
    .first()
    .click();
  await openMarkup();
  await page.getByRole('radio', { name: 'Circle' }).click();
  await dragMouse(page, [0.2, 0.3], [0.6, 0.9]);
  await getButton(page, 'Done').click();

  await page.reload();
  await openDraftInspection(page);
  await openMarkup();

  const drawing = await getSurface(page).locator('svg').boundingBox();
  const circle = await getSurface(page).locator('ellipse').last().boundingBox();
  expect((circle.x + circle.width / 2 - drawing.x) / drawing.width).toBeCloseTo(0.4, 1);
  expect((circle.y + circle.height / 2 - drawing.y) / drawing.height).toBeCloseTo(0.6, 1);
});
