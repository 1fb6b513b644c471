import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

import { downloadFile } from './pdf';

export const INSPECTOR = {
  name: 'Dana Whitfield',
  company: 'Hill Country Septic Co.',
  licenseNumber: 'OS0012345',
};

export const PROPERTY = {
  address: '12/B Peña Rd #3',
  clientName: 'Marisol Peña',
  clientEmail: 'marisol@example.com',
};

export const BAFFLE_LABEL = 'Outlet baffle in place and sound';

type NewInspection = typeof PROPERTY & { systemType: string; codePack: string };

export function getButton(parent: Page | Locator, name: string | RegExp): Locator {
  return parent.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Taps the field first, as a user must. */
export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await getField(page, name).click();
  await getField(page, name).fill(text);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function completeFirstRun(page: Page): Promise<void> {
  await fillField(page, 'Your name', INSPECTOR.name);
  await fillField(page, 'Company', INSPECTOR.company);
  await fillField(page, 'License number', INSPECTOR.licenseNumber);
  await getButton(page, 'Get started').click();
}

/** Goes from the list to the new checklist. `systemType` and `codePack` are the pickers' labels. */
export async function createInspection(page: Page, changes: Partial<NewInspection> = {}) {
  const { address, clientName, clientEmail, systemType, codePack } = { ...PROPERTY, ...changes };
  await getButton(page, 'New inspection').click();
  await fillField(page, 'Property address', address);
  await fillField(page, 'Client name', clientName);
  await fillField(page, 'Client email', clientEmail);
  for (const [name, label] of Object.entries({
    'System type': systemType,
    'Code pack': codePack,
  })) {
    if (label) await page.getByRole('combobox', { name }).selectOption({ label });
  }
  await getButton(page, 'Create').click();
  await getButton(page, 'Next unanswered').waitFor();
}

export async function passRemainingItems(page: Page): Promise<void> {
  const buttons = getButton(page, /^Pass the rest/);
  for (let remainingCount = await buttons.count(); remainingCount > 0; remainingCount--) {
    await buttons.first().click();
    await expect(buttons).toHaveCount(remainingCount - 1);
  }
}

export async function drawSignature(page: Page): Promise<void> {
  const canvas = page.getByTestId('signature-canvas');
  await canvas.hover({ position: { x: 40, y: 120 } });
  await page.mouse.down();
  for (let step = 1; step <= 8; step++) {
    await canvas.hover({ position: { x: 40 + step * 28, y: step % 2 ? 60 : 120 } });
  }
  await page.mouse.up();
}

/** Starts and ends on the Report tab. */
export async function signInspection(page: Page, signer: 'Inspector' | 'Client'): Promise<void> {
  await getButton(page, new RegExp(`^${signer} signature`)).click();
  await drawSignature(page);
  await getButton(page, 'Save signature').click();
  await getButton(page, new RegExp(`^${signer} signature, Signed`)).waitFor();
}

/** Goes from the Report tab of a complete, signed inspection to the preview. */
export async function generateReport(page: Page): Promise<void> {
  await getButton(page, 'Generate PDF').click();
  await page.getByTitle('Report preview').waitFor();
}

/** Takes a checklist to its PDF: passes what is unanswered, signs, generates and saves. */
export async function finishAndSaveReport(page: Page) {
  await passRemainingItems(page);
  await openTab(page, 'Report');
  await signInspection(page, 'Inspector');
  await generateReport(page);
  return downloadFile(getButton(page, 'Save'));
}

/** Goes from the preview to the stand-in for the mail composer, and resolves with it. */
export async function openMailComposer(page: Page): Promise<Locator> {
  await getButton(page, 'Email').click();
  const composer = page.getByRole('dialog', { name: 'New message' });
  await composer.waitFor();
  return composer;
}

export async function chooseBackup(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose backup file').click(),
  ]);
  await chooser.setFiles(file);
}
