import {
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_REASON_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
} from '@/constants/limits';
import { editItem } from '@/domain/checklistEdits';
import { editRecord } from '@/domain/inspectionEdits';
import { addPercReading } from '@/domain/percReadings';
import type { ReportInput } from '@/report/reportInput';

import {
  addLidPhoto,
  addLidPhotos,
  addSiteItem,
  answerAllItems,
  answerLidItem,
  createFullInspection,
  createInput,
  createNumberedText,
  createUnansweredInspection,
  LID_ITEM_ID,
} from './reportInputs';

export const MARKUP_TEXT = `<b>bold</b> & "double" 'single' &amp; </style> -> 3x5`;

const MULTILINGUAL_TEXT = [
  'Peña, São Tomé, Łódź, Nguyễn Thị Hằng, Ελληνικά',
  'Крышка септика треснула и требует замены. ',
  '化粪池的盖子已经破裂，需要尽快更换。',
  '정화조 뚜껑이 깨져서 교체가 필요합니다. ',
  'غطاء خزان الصرف الصحي مكسور ويجب استبداله. ',
  'מכסה בור הספיגה שבור ויש להחליפו. ',
  'सेप्टिक टैंक का ढक्कन टूटा हुआ है। ',
  'கழிவுநீர் தொட்டியின் மூடி உடைந்துள்ளது. ',
  'ฝาถังบำบัดน้ำเสียแตกและต้องเปลี่ยน',
  '🚽⚠️👷🏽‍♀️🇺🇸',
]
  .map((sentence) => sentence.repeat(8))
  .join('\n');

/** Puts `text`, cut to each form's limit, in every field that a user types. */
export function fillEveryField(text: string): ReportInput {
  const cutText = (length: number) => text.slice(0, length).replace(/[\ud800-\udbff]$/, '');
  const name = cutText(MAX_NAME_LENGTH);
  const shortText = cutText(MAX_SHORT_TEXT_LENGTH);

  let inspection = addSiteItem(createFullInspection(0), name);
  inspection = editItem(inspection, LID_ITEM_ID, { status: 'fail', note: text });
  inspection = addLidPhotos(inspection, 2, { caption: name });
  inspection = editRecord(inspection, 'details', {
    clientName: name,
    address: cutText(MAX_ADDRESS_LENGTH),
  });
  inspection = editRecord(inspection, 'verdict', {
    override: { result: 'pass', reason: cutText(MAX_REASON_LENGTH) },
  });
  inspection = editRecord(inspection, 'siteNotes', { text });
  inspection = editRecord(inspection, 'system', { weather: shortText, permitNumber: shortText });
  inspection = addPercReading(inspection, 'extra', { holeLabel: shortText, minutes: 9, inches: 1 });
  return createInput(inspection, { name, company: name, licenseNumber: shortText });
}

function createLongNoteInput(): ReportInput {
  const inspection = answerLidItem({ status: 'fail', note: createNumberedText(5000) });
  return createInput(addLidPhotos(inspection, 4));
}

function createManyPhotosInput(): ReportInput {
  let inspection = addLidPhotos(answerLidItem({ status: 'concern', note: 'Cracked.' }), 14);
  inspection = addLidPhotos(inspection, 4, { width: 1200, height: 1600, caption: 'Upright' });
  inspection = addLidPhoto(inspection, { width: 1600, height: 400, caption: 'Panorama' });
  return createInput(addLidPhoto(inspection, { width: 400, height: 1600, caption: 'Narrow' }));
}

function createManyReadingsInput(): ReportInput {
  let inspection = answerLidItem();
  for (let index = 1; index <= 40; index += 1) {
    const reading = { holeLabel: `Hole ${index}`, minutes: 30, inches: index / 8 };
    inspection = addPercReading(inspection, `hole-${index}`, reading);
  }
  return createInput(inspection);
}

/** Inputs that stress the layout, by name. */
export const HARD_CASES: Record<string, () => ReportInput> = {
  'the full sample': () => createInput(createFullInspection()),
  'no answers and no logo': () => createInput(createUnansweredInspection(), { logoPath: null }),
  'a failure on every item': () =>
    createInput(answerAllItems({ status: 'fail', note: createNumberedText(400) })),
  'a 5,000-character note': createLongNoteInput,
  '20 photos on one item': createManyPhotosInput,
  '40 perc readings': createManyReadingsInput,
  'an unbroken string in every field': () => fillEveryField('W'.repeat(1000)),
  'long prose in every field': () =>
    fillEveryField('Hill Country Septic, Aerobic and Wastewater Services of Texas '.repeat(20)),
  'non-Latin text in every field': () => fillEveryField(MULTILINGUAL_TEXT),
  'Chinese in every field': () => fillEveryField('化粪池的盖子已经破裂'.repeat(100)),
  'line breaks in every field': () => fillEveryField('a\n\n\n'.repeat(100)),
  'markup in every field': () => fillEveryField(MARKUP_TEXT),
};
