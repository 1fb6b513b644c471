import { listApplicableItems } from '@/domain/checklist';
import { addCustomItem, applyTemplate, deleteItem } from '@/domain/checklistEdits';
import {
  computeReportHash,
  getInspectionStatus,
  markReportGenerated,
  markReportSent,
} from '@/domain/inspectionStatus';
import { mergeInspections, mergeProfiles } from '@/domain/merge';
import { editProfile } from '@/domain/profile';

import {
  answerItem,
  attachPhoto,
  BAFFLE_KEY,
  buildInspection,
  buildProfile,
  findItem,
  genericPack,
} from '../support/builders';
import { installFakeClock, shiftClock } from '../support/fakeClock';

installFakeClock();

/** Edits `base` on two devices, a second apart, and merges the copies. */
function mergeEdits(base, earlierEdit, laterEdit, merge = mergeInspections) {
  shiftClock(1000);
  const earlierCopy = earlierEdit(base);
  shiftClock(1000);
  return merge(earlierCopy, laterEdit(base));
}

describe('a pack that words an item differently', () => {
  const gravity = [{ key: BAFFLE_KEY, section: 'Tank', label: 'Outlet tee' }];
  const changePack = (inspection) =>
    applyTemplate(inspection, { ...genericPack, systemTemplates: { gravity } }, 'gravity');
  const failItem = (inspection) => answerItem(inspection, { status: 'fail', note: 'Missing' });

  test.each([
    ['an unanswered item', (inspection) => inspection],
    ['an item that had passed', (inspection) => answerItem(inspection, { status: 'pass' })],
  ])('does not discard another device’s answer to %s', (_name, prepare) => {
    const merged = mergeEdits(prepare(buildInspection()), failItem, changePack);
    expect(findItem(merged)).toMatchObject({ status: 'fail', note: 'Missing' });
  });

  test('rewords the item on a device that has not edited it', () => {
    const base = buildInspection();
    expect(findItem(mergeInspections(base, changePack(base))).label).toBe('Outlet tee');
  });
});

describe('a deleted custom item', () => {
  const templateKey = 'custom.softener';
  const fields = { templateKey, section: 'Tank', label: 'Softener' };
  const base = attachPhoto(addCustomItem(buildInspection(), fields), templateKey);
  const addPhoto = (inspection) => attachPhoto(inspection, templateKey);
  const deleteCustomItem = (inspection) =>
    deleteItem(inspection, findItem(inspection, templateKey));
  const isListed = (inspection) =>
    listApplicableItems(inspection).some((item) => item.templateKey === templateKey);

  test('returns with a photo that another device added to it', () => {
    expect(isListed(mergeEdits(base, addPhoto, deleteCustomItem))).toBe(true);
  });

  test('can be deleted again after it has returned', () => {
    expect(isListed(deleteCustomItem(mergeEdits(base, addPhoto, deleteCustomItem)))).toBe(false);
  });
});

test('generating the same report on another device leaves it Sent', () => {
  const generateReport = (current) => markReportGenerated(current, computeReportHash(current));
  const sendReport = (current) => markReportSent(generateReport(current));
  const merged = mergeEdits(buildInspection(), sendReport, generateReport);
  expect(getInspectionStatus(merged)).toBe('sent');
});

test('edits to different profile fields are both kept', () => {
  const merged = mergeEdits(
    buildProfile(),
    (profile) => editProfile(profile, { licenseNumber: 'OS0000001' }),
    (profile) => editProfile(profile, { phone: '512-555-0100' }),
    mergeProfiles,
  );
  expect(merged).toMatchObject({ licenseNumber: 'OS0000001', phone: '512-555-0100' });
});
