import { listApplicableItems } from '@/domain/checklist';
import { addCustomItem, editItem, getItemId } from '@/domain/checklistEdits';
import type { CodePack } from '@/domain/codePack';
import type { Annotation, SketchElement } from '@/domain/drawing';
import { getInspectionDirectory } from '@/domain/filePaths';
import type { ChecklistItem, Inspection } from '@/domain/inspection';
import { createInspection, editRecord } from '@/domain/inspectionEdits';
import { addPercReading } from '@/domain/percReadings';
import { addPhoto, editPhoto } from '@/domain/photoEdits';
import { createProfile, type Profile } from '@/domain/profile';
import { setSignature } from '@/domain/signatures';

interface SampleInspectionOptions {
  id: string;
  pack: CodePack;
  /** One photo record is added for each size. The caller writes the files. */
  photoSizes: { width: number; height: number }[];
  /** Replaces the failed item's note. */
  failureNote?: string;
}

export const SAMPLE_LOGO_PATH = 'profile/sample-logo.png';
const FAILED_ITEM_KEY = 'tank.outlet-baffle';

const ANSWERS: Record<string, Partial<Pick<ChecklistItem, 'status' | 'note' | 'value'>>> = {
  [FAILED_ITEM_KEY]: {
    status: 'fail',
    note: 'The baffle has broken off, so solids can leave the tank. Replace it with a sanitary tee.',
  },
  'tank.solids': {
    status: 'concern',
    note: 'Solids fill 31% of the liquid depth. Have the tank pumped within six months.',
  },
  'spray.heads': {
    status: 'concern',
    note: 'The north head is blocked by grass. Trim around it and check its aim.',
  },
  'tank.lids': { note: 'Both lids are screwed down and sit at grade.' },
  'site.reserve-area': { status: 'na' },
  'treatment.dissolved-oxygen': { value: 2.4 },
  'pump.motor': { value: 9.6 },
  'spray.chlorine-residual': { value: 0.4 },
};

/** In the order of `SAMPLE_SCENES`. Later photos go round all the items. */
const FIRST_PHOTOS: { key: string; caption: string; annotations?: Annotation[] }[] = [
  {
    key: FAILED_ITEM_KEY,
    caption: 'Outlet pipe with no baffle',
    annotations: [{ kind: 'circle', start: [0.5, 0.33], end: [0.76, 0.66] }],
  },
  { key: FAILED_ITEM_KEY, caption: 'Inlet tee, for comparison' },
  { key: 'tank.solids', caption: 'Scum layer at the inlet' },
  { key: 'tank.lids', caption: '' },
  {
    key: 'spray.heads',
    caption: 'North spray head',
    annotations: [{ kind: 'arrow', start: [0.2, 0.5], end: [0.45, 0.7] }],
  },
  { key: 'pump.wiring', caption: 'Control panel and alarm' },
];

const SYSTEM_DETAILS = {
  bedrooms: 3,
  occupants: 4,
  tankGallons: 1000,
  tankMaterial: 'Concrete',
  yearInstalled: 2009,
  lastPumped: 'March 2022',
  permitNumber: '2009-0417',
  weather: 'Dry, 58 °F',
  liquidDepthInches: 48,
  sludgeInches: 11,
  scumInches: 4,
};

const SKETCH: SketchElement[] = [
  { kind: 'line', start: [0.3, 0.3], end: [0.3, 0.56], label: '18 ft' },
  { kind: 'line', start: [0.38, 0.63], end: [0.57, 0.7], label: '' },
  { kind: 'line', start: [0.8, 0.27], end: [0.76, 0.6], label: '120 ft' },
  { kind: 'symbol', symbol: 'house', center: [0.3, 0.2], label: 'House' },
  { kind: 'symbol', symbol: 'tank', center: [0.3, 0.62], label: 'Tank' },
  { kind: 'symbol', symbol: 'field', center: [0.72, 0.72], label: 'Spray field' },
  { kind: 'symbol', symbol: 'well', center: [0.81, 0.14], label: 'Well' },
  { kind: 'symbol', symbol: 'propertyLine', center: [0.06, 0.5], label: 'Property line' },
];

const PERC_READINGS = [
  { holeLabel: 'A', minutes: 30, inches: 6 },
  { holeLabel: 'B', minutes: 27.5, inches: 5 },
  { holeLabel: 'C', minutes: 30, inches: 2.875 },
];

export function createSampleProfile(): Profile {
  return createProfile({
    name: 'Dana Whitfield',
    company: 'Hill Country Septic Co.',
    licenseNumber: 'OS0000000',
    phone: '(555) 010-0142',
    email: 'office@example.com',
    logoPath: SAMPLE_LOGO_PATH,
    signaturePath: null,
  });
}

function answerItems(inspection: Inspection, failureNote: string | undefined): Inspection {
  const answered = inspection.items.reduce(
    (edited, item) => editItem(edited, item.id, { status: 'pass', ...ANSWERS[item.templateKey] }),
    inspection,
  );
  if (failureNote === undefined) return answered;
  return editItem(answered, getItemId(inspection.id, FAILED_ITEM_KEY), { note: failureNote });
}

function addPhotos(inspection: Inspection, sizes: SampleInspectionOptions['photoSizes']) {
  const keys = listApplicableItems(inspection).map((item) => item.templateKey);
  return sizes.reduce((edited, { width, height }, index) => {
    const {
      key = keys[index % keys.length] ?? FAILED_ITEM_KEY,
      caption = '',
      annotations = [],
    } = FIRST_PHOTOS[index] ?? {};
    const id = `photo-${index + 1}`;
    const filePath = `${getInspectionDirectory(inspection.id)}/${id}.jpg`;
    const itemId = getItemId(inspection.id, key);
    const withPhoto = addPhoto(edited, { id, itemId, filePath, width, height });
    return editPhoto(withPhoto, id, { caption, annotations });
  }, inspection);
}

function addSiteRecords(inspection: Inspection): Inspection {
  const capturedAt = inspection.details.createdAt;
  let edited = editRecord(inspection, 'gps', {
    position: { latitude: 30.1902, longitude: -98.0867, accuracyM: 4, capturedAt },
  });
  edited = editRecord(edited, 'siteNotes', {
    text: 'The tank is 18 ft south of the kitchen wall, under two green risers. The house was occupied, and about 150 gallons were run during the inspection.',
  });
  edited = editRecord(edited, 'system', SYSTEM_DETAILS);
  edited = editRecord(edited, 'sketch', { elements: SKETCH });
  edited = editRecord(edited, 'nextService', { date: '2027-05-08' });
  return PERC_READINGS.reduce(
    (withReadings, reading) => addPercReading(withReadings, `hole-${reading.holeLabel}`, reading),
    edited,
  );
}

/** A signed inspection of an aerobic system that uses every part of the report. */
export function createSampleInspection(options: SampleInspectionOptions): Inspection {
  const { id, pack, photoSizes, failureNote } = options;
  const input = {
    clientName: 'Marisol Peña',
    clientEmail: 'marisol@example.com',
    address: '418 Cedar Hollow Rd, Dripping Springs, TX 78620',
    date: '2027-01-08',
    systemType: 'aerobic',
  } as const;
  let inspection = addCustomItem(createInspection(id, input, pack), {
    templateKey: 'custom.softener',
    section: 'Site',
    label: 'Water softener drains away from the system',
  });
  inspection = addSiteRecords(addPhotos(answerItems(inspection, failureNote), photoSizes));

  const directory = getInspectionDirectory(id);
  inspection = setSignature(inspection, 'inspector', `${directory}/inspector-signature.png`);
  return setSignature(inspection, 'client', `${directory}/client-signature.png`);
}
