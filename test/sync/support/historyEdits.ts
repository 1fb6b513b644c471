import { isCustomItem } from '@/domain/checklist';
import { addCustomItem, applyTemplate, deleteItem, editItem } from '@/domain/checklistEdits';
import { editRecord } from '@/domain/inspectionEdits';
import { markReportGenerated, markReportSent } from '@/domain/inspectionStatus';
import { addPercReading, deletePercReading } from '@/domain/percReadings';
import { addPhoto, deletePhoto, editPhoto } from '@/domain/photoEdits';
import { createRecord, createTimestamp, isLiveRecord, markDeletedById } from '@/domain/record';
import { deleteSignature, setSignature } from '@/domain/signatures';
import { SYSTEM_TYPES } from '@/domain/systemType';

import { genericPack } from '../../support/builders';

/** Short templates, which share one item, keep a history fast and make conflicts likely. */
export const smallPack = {
  ...genericPack,
  systemTemplates: Object.fromEntries(
    SYSTEM_TYPES.map((type) => [
      type,
      ['shared', type].map((key) => ({ key, section: 'Tank', label: key })),
    ]),
  ),
};

const selectElement = (elements, seed) => elements[seed % elements.length];
const toDate = (seed) => `2027-02-${10 + (seed % 18)}`;

function editLiveRecord(listRecords, edit) {
  return (inspection, input) => {
    const record = selectElement(listRecords(inspection).filter(isLiveRecord), input.seed);
    return record ? edit(inspection, record, input) : inspection;
  };
}

const editSingleRecord = (key, createChanges) => (inspection, input) =>
  editRecord(inspection, key, createChanges(input));
const listItems = ({ items }) => items;
const listPhotos = ({ photos }) => photos;

/** One edit for each kind of record. `id` is unique, and `seed` is any natural number. */
export const INSPECTION_EDITS = {
  details: editSingleRecord('details', ({ id }) => ({ clientName: id })),
  gps: editSingleRecord('gps', ({ seed }) => ({
    position: { latitude: seed % 90, longitude: -98, accuracyM: null, capturedAt: null },
  })),
  siteNotes: editSingleRecord('siteNotes', ({ id }) => ({ text: id })),
  systemDetails: editSingleRecord('system', ({ id }) => ({ permitNumber: id })),
  sketch: editSingleRecord('sketch', ({ id }) => ({
    elements: [{ kind: 'symbol', symbol: 'tank', center: [0.5, 0.5], label: id }],
  })),
  percOption: (inspection) =>
    editRecord(inspection, 'perc', { isInReport: !inspection.perc.isInReport }),
  verdict: editSingleRecord('verdict', ({ id }) => ({ override: { result: 'fail', reason: id } })),
  nextService: editSingleRecord('nextService', ({ seed }) => ({ date: toDate(seed) })),
  report: (inspection, { id }) => markReportGenerated(inspection, id),
  delivery: (inspection, { id }) => markReportSent(inspection, id),
  systemType: (inspection, { seed }) =>
    applyTemplate(inspection, smallPack, selectElement(SYSTEM_TYPES, seed)),
  answer: editLiveRecord(listItems, (inspection, item, { id }) =>
    editItem(inspection, item.id, { status: 'concern', note: id }),
  ),
  addCustomItem: (inspection, { id }) =>
    addCustomItem(inspection, { templateKey: `custom.${id}`, section: 'Tank', label: id }),
  deleteCustomItem: editLiveRecord(({ items }) => items.filter(isCustomItem), deleteItem),
  addPhoto: editLiveRecord(listItems, (inspection, item, { id }) => {
    const filePath = `inspections/${inspection.id}/${id}.jpg`;
    return addPhoto(inspection, { id, itemId: item.id, filePath, width: 4, height: 3 });
  }),
  photoMarkup: editLiveRecord(listPhotos, (inspection, photo, { id }) =>
    editPhoto(inspection, photo.id, {
      caption: id,
      annotations: [{ kind: 'arrow', start: [0, 0], end: [1, 1] }],
    }),
  ),
  deletePhoto: editLiveRecord(listPhotos, (inspection, photo) => deletePhoto(inspection, photo.id)),
  addPercReading: (inspection, { id }) =>
    addPercReading(inspection, id, { holeLabel: id, minutes: 30, inches: 1 }),
  deletePercReading: editLiveRecord(
    ({ percReadings }) => percReadings,
    (inspection, reading) => deletePercReading(inspection, reading.id),
  ),
  sign: (inspection, { id, seed }) =>
    setSignature(
      inspection,
      selectElement(['inspector', 'client'], seed),
      `inspections/${inspection.id}/${id}.png`,
    ),
  deleteSignature: editLiveRecord(
    ({ signatures }) => signatures,
    (inspection, signature) => deleteSignature(inspection, signature.id),
  ),
};

export const PROFILE_EDITS = {
  company: ({ id }) => ({ company: id }),
  savedSignature: ({ id }) => ({ signaturePath: `profile/${id}.png` }),
  removeSavedSignature: () => ({ signaturePath: null }),
};

export const SAVED_NOTE_EDITS = {
  add: (notes, { id }) => [
    ...notes,
    createRecord({ id, templateKey: 'shared', text: id, createdAt: createTimestamp() }),
  ],
  remove: (notes, { seed }) =>
    markDeletedById(notes, selectElement(notes.filter(isLiveRecord), seed)?.id),
};
