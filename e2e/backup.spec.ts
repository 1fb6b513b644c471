import { expect, test } from '@playwright/test';

import { chooseBackup, generateReport, getButton, openTab } from './support/jobSteps';
import { openApp } from './support/openApp';
import { downloadFile, listPdfImageEncodings, readPdfText } from './support/pdf';

test('a backup restores on a new phone, which prints the report with its photos', async ({
  page: oldPhone,
  browser,
}) => {
  await openApp(oldPhone, { sampleData: 'count5' });
  await openTab(oldPhone, 'Settings');
  await getButton(oldPhone, /^Backup and restore/).click();
  await getButton(oldPhone, 'Back up now').click();
  const backup = await downloadFile(getButton(oldPhone, 'Share backup'));
  expect(backup.fileName).toMatch(/^Tankside-backup-.+\.zip$/);

  const newPhone = await browser.newPage();
  await openApp(newPhone);
  await getButton(newPhone, 'Restore from a backup').click();
  await chooseBackup(newPhone, backup.path);
  await getButton(newPhone, 'Restore').click();
  await expect(newPhone.getByText('5 inspections restored.')).toBeVisible();
  await getButton(newPhone, 'OK').click();
  await expect(getButton(newPhone, /^12\/B Peña Rd #3.*Sent/)).toBeVisible();

  await newPhone.reload();
  await getButton(newPhone, /^418 Cedar Hollow Rd/).click();
  await openTab(newPhone, 'Report');
  await generateReport(newPhone);
  const report = await downloadFile(getButton(newPhone, 'Save'));
  expect(readPdfText(report.path)).toContain('Hill Country Septic Co.');
  const photoEncodings = listPdfImageEncodings(report.path).filter((name) => name === 'jpeg');
  expect(photoEncodings).toHaveLength(6);
});
