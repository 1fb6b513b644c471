import { findNextUnanswered, listApplicableItems, listOrphanedItems } from '@/domain/checklist';
import { applyTemplate } from '@/domain/checklistEdits';
import { editDetails, editRecord } from '@/domain/inspectionEdits';
import { computeOverallResult } from '@/domain/result';

import {
  answerItem,
  attachPhoto,
  buildInspection,
  findItem,
  genericPack,
  passAllItems,
  texasPack,
} from '../support/builders';

const TOE_KEY = 'mound.toe';
const mound = buildInspection({ systemType: 'mound' });
const changeToGravity = (inspection) => applyTemplate(inspection, genericPack, 'gravity');

describe('overall result', () => {
  const passed = passAllItems(buildInspection());

  test.each([
    ['concern', 'pass'],
    ['na', 'pass'],
    ['unanswered', 'incomplete'],
    ['fail', 'fail'],
  ])('one %s item among passes gives %s', (status, expectedResult) => {
    expect(computeOverallResult(answerItem(passed, { status }))).toBe(expectedResult);
  });

  test('a Fail outranks unanswered items', () => {
    expect(computeOverallResult(answerItem(buildInspection(), { status: 'fail' }))).toBe('fail');
  });

  test('an override replaces it', () => {
    const override = { result: 'fail', reason: 'No permit' };
    expect(computeOverallResult(editRecord(passed, 'verdict', { override }))).toBe('fail');
  });
});

describe('changing the system type', () => {
  test.each([
    ['a status', answerItem(mound, { status: 'na' }, TOE_KEY)],
    ['only a note', answerItem(mound, { note: 'Damp' }, TOE_KEY)],
    ['only a photo', attachPhoto(mound, TOE_KEY)],
  ])('keeps an item with %s as not applicable', (_name, inspection) => {
    const orphanedItems = listOrphanedItems(changeToGravity(inspection));
    expect(orphanedItems.map((item) => item.templateKey)).toEqual([TOE_KEY]);
  });

  test('gives the same items as starting with that type', () => {
    const gravity = buildInspection({ id: mound.id });
    expect(listApplicableItems(changeToGravity(mound))).toEqual(listApplicableItems(gravity));
  });

  test('keeps the answer of an item that both types have', () => {
    expect(findItem(changeToGravity(answerItem(mound, { status: 'fail' }))).status).toBe('fail');
  });
});

describe('editing details', () => {
  test('keeps the recorded version when the pack has a newer one', () => {
    const input = { ...mound.details, systemType: 'drip' };
    const edited = editDetails(mound, input, { ...genericPack, version: '2028.1' });
    expect(edited.details.codePackVersion).toBe('2027.1');
  });

  test('records another jurisdiction’s pack', () => {
    expect(editDetails(mound, mound.details, texasPack).details.codePackName).toBe('Texas');
  });
});

describe('next unanswered', () => {
  const [first, second] = listApplicableItems(mound);

  test('moves on from an item that is still unanswered', () => {
    expect(findNextUnanswered(mound, first.id)).toBe(second);
  });

  test('wraps around to an item that was skipped', () => {
    const inspection = answerItem(passAllItems(mound), { status: 'unanswered' }, first.templateKey);
    expect(findNextUnanswered(inspection, second.id).id).toBe(first.id);
  });
});
