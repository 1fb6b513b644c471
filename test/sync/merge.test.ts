import { createDeletionMarker, editRecord, getLatestTimestamp } from '@/domain/inspectionEdits';
import { mergeInspections, mergeProfiles, mergeSavedNotes } from '@/domain/merge';
import { editProfile } from '@/domain/profile';
import { createRecord, markDeleted } from '@/domain/record';

import {
  answerItem,
  attachPhoto,
  buildInspection,
  buildProfile,
  findItem,
} from '../support/builders';
import { installFakeClock, shiftClock } from '../support/fakeClock';

installFakeClock();

const setNotes = (inspection, text) => editRecord(inspection, 'siteNotes', { text });

/** Both argument orders must agree, so each test gets the one result. */
function mergeBothWays(left, right, merge = mergeInspections) {
  expect(merge(left, right)).toEqual(merge(right, left));
  return merge(left, right);
}

test('edits to different records are both kept', () => {
  const base = buildInspection();
  const merged = mergeBothWays(
    setNotes(base, 'Gate code 12'),
    answerItem(base, { status: 'fail' }),
  );
  expect([merged.siteNotes.text, findItem(merged).status]).toEqual(['Gate code 12', 'fail']);
});

test('the later edit to one record wins', () => {
  const base = buildInspection();
  const earlier = setNotes(base, 'z earlier');
  shiftClock(1);
  expect(mergeBothWays(earlier, setNotes(base, 'a later')).siteNotes.text).toBe('a later');
});

test('a tie has the same winner in either order', () => {
  const base = buildInspection();
  expect(mergeBothWays(setNotes(base, 'a'), setNotes(base, 'b')).siteNotes.text).toBe('b');
});

test('photos added to each copy are all kept', () => {
  const base = buildInspection();
  expect(mergeInspections(attachPhoto(base), attachPhoto(base)).photos).toHaveLength(2);
});

test('returns the left copy itself when the right adds nothing', () => {
  const base = buildInspection();
  const edited = attachPhoto(setNotes(base, 'edited'));
  expect(mergeInspections(edited, JSON.parse(JSON.stringify(base)))).toBe(edited);
});

test('a marker later than every record wins', () => {
  const inspection = buildInspection();
  const marker = createDeletionMarker(inspection);
  expect(mergeBothWays(inspection, marker)).toBe(marker);
});

test('a copy with one record later than the marker survives whole', () => {
  const base = attachPhoto(buildInspection());
  const marker = createDeletionMarker(base);
  shiftClock(1000);
  const edited = setNotes(base, 'edited');
  expect(mergeBothWays(marker, edited)).toBe(edited);
});

test('a copy that ties with the marker survives', () => {
  const inspection = buildInspection();
  const marker = { id: inspection.id, deletedAt: getLatestTimestamp(inspection) };
  expect(mergeBothWays(marker, inspection)).toBe(inspection);
});

test('the later of two markers wins', () => {
  const marker = createDeletionMarker(buildInspection());
  const laterMarker = createDeletionMarker(marker);
  expect(mergeBothWays(marker, laterMarker)).toBe(laterMarker);
});

test('the later value of a profile field wins', () => {
  const profile = buildProfile();
  const edited = editProfile(profile, { company: 'Another Co.' });
  expect(mergeBothWays(profile, edited, mergeProfiles)).toEqual(edited);
});

test('a tie in a profile field has the same winner in either order', () => {
  const profile = buildProfile();
  const [left, right] = ['a', 'b'].map((company) => editProfile(profile, { company }));
  expect(mergeBothWays(left, right, mergeProfiles).company).toBe('b');
});

test('a deleted saved note stays deleted', () => {
  const note = createRecord({ id: 'note', text: 'Roots in the outlet' });
  const deletedNote = markDeleted(note);
  expect(mergeBothWays([note], [deletedNote], mergeSavedNotes)).toEqual([deletedNote]);
});
