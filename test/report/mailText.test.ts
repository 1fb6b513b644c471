import { editRecord } from '@/domain/inspectionEdits';
import { createReportMail } from '@/report/mailText';

import { createSampleProfile } from '../../dev/sample/sampleInspection';
import { answerLidItem, createFullInspection } from './reportInputs';

const profile = createSampleProfile();

test('gives the address on one line and the date in the subject', () => {
  const inspection = editRecord(answerLidItem(), 'details', { address: '5 Elm St,\r\nAustin' });

  expect(createReportMail(inspection, profile).subject).toBe(
    'Septic inspection report: 5 Elm St, Austin (January 8, 2027)',
  );
});

test('states the result and how many items need attention', () => {
  expect(createReportMail(createFullInspection(), profile).body).toContain(
    'Overall result: Fail. The report opens with 3 items needing attention.',
  );
});

test('states the next service date', () => {
  expect(createReportMail(createFullInspection(), profile).body).toContain('due on May 8, 2027');
});

test('leaves empty contact details out of the sign-off', () => {
  const { body } = createReportMail(answerLidItem(), { ...profile, phone: '' });

  expect(body).toMatch(/Hill Country Septic Co\.\nLicense OS0000000\noffice@example\.com$/);
});

test('keeps markup characters as typed', () => {
  const inspection = editRecord(answerLidItem(), 'details', { clientName: '<Ann> & Bo' });

  expect(createReportMail(inspection, profile).body).toContain('Hello <Ann> & Bo,');
});
