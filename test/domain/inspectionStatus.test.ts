import { computeFindingsHash } from '@/domain/findings';
import { inspectionSchema } from '@/domain/inspection';
import { editRecord } from '@/domain/inspectionEdits';
import {
  computeReportHash,
  getInspectionStatus,
  markReportGenerated,
  markReportSent,
} from '@/domain/inspectionStatus';
import { addPercReading } from '@/domain/percReadings';
import { deleteSignature } from '@/domain/signatures';

import { answerItem, attachPhoto, buildSignedInspection } from '../support/builders';

const generateReport = (inspection) =>
  markReportGenerated(inspection, computeReportHash(inspection));
const sent = markReportSent(generateReport(buildSignedInspection()));

test.each([
  ['a note', answerItem(sent, { note: 'Cracked' })],
  ['a photo', attachPhoto(sent)],
  ['a perc reading', addPercReading(sent, 'a', { holeLabel: 'A', minutes: 30, inches: 6 })],
  ['the site notes', editRecord(sent, 'siteNotes', { text: 'Dog in yard' })],
  ['the client’s email', editRecord(sent, 'details', { clientEmail: 'other@example.com' })],
  ['the system details', editRecord(sent, 'system', { bedrooms: 3 })],
  ['the next service', editRecord(sent, 'nextService', { date: '2028-01-08' })],
  ['a signature', deleteSignature(sent, 'inspector')],
])('editing %s returns a Sent inspection to Draft', (_name, inspection) => {
  expect(getInspectionStatus(inspection)).toBe('draft');
});

test('generating after an edit gives Completed, not Sent', () => {
  expect(getInspectionStatus(generateReport(answerItem(sent, { note: 'x' })))).toBe('completed');
});

test('undoing an edit gives Sent again, since the content is what the client received', () => {
  const undone = answerItem(answerItem(sent, { status: 'fail' }), { status: 'pass' });
  expect(getInspectionStatus(undone)).toBe('sent');
});

test('storing and reading an inspection keeps its status', () => {
  expect(getInspectionStatus(inspectionSchema.parse(JSON.parse(JSON.stringify(sent))))).toBe(
    'sent',
  );
});

test('the order in which records are stored does not change the findings hash', () => {
  const inspection = attachPhoto(attachPhoto(sent));
  const { items, photos } = inspection;
  const reordered = { ...inspection, items: items.toReversed(), photos: photos.toReversed() };
  expect(computeFindingsHash(reordered)).toBe(computeFindingsHash(inspection));
});
