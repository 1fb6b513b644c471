import { addCustomItem, editItem, getItemId, type ItemAnswer } from '@/domain/checklistEdits';
import type { Inspection, Photo } from '@/domain/inspection';
import { listImagePaths } from '@/domain/inspectionEdits';
import { addPhoto, editPhoto } from '@/domain/photoEdits';
import { listProfileImagePaths, type Profile } from '@/domain/profile';
import type { ReportImages, ReportInput } from '@/report/reportInput';

import { createSampleInspection, createSampleProfile } from '../../dev/sample/sampleInspection';
import { buildInspection, texasPack } from '../support/builders';

export const LID_ITEM_ID = getItemId('test', 'tank.lids');
export const LID_ITEM_LABEL = 'Lids secure and childproof';

export function createInput(inspection: Inspection, profile: Partial<Profile> = {}): ReportInput {
  return { inspection, profile: { ...createSampleProfile(), ...profile }, pack: texasPack };
}

/** A wide image that names `path`, so that a test can tell which file was printed. */
export function createDataUri(path: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="100" id="${path}"/>`;
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}

export function createImages({ inspection, profile }: ReportInput): ReportImages {
  const paths = [...listImagePaths(inspection), ...listProfileImagePaths(profile)];
  return new Map(paths.map((path) => [path, createDataUri(path)]));
}

export function createUnansweredInspection(): Inspection {
  return buildInspection({
    id: 'test',
    pack: texasPack,
    clientName: 'Ada Byrne',
    clientEmail: '',
    address: '12/B Peña Rd #3, Austin, TX',
    systemType: 'aerobic',
  });
}

export function answerAllItems(answer: Partial<ItemAnswer>): Inspection {
  const inspection = createUnansweredInspection();
  return inspection.items.reduce((edited, item) => editItem(edited, item.id, answer), inspection);
}

/** Every item passes, except that the lid item takes `answer`. */
export function answerLidItem(answer: Partial<ItemAnswer> = {}): Inspection {
  return editItem(answerAllItems({ status: 'pass' }), LID_ITEM_ID, answer);
}

export function addLidPhoto(inspection: Inspection, changes: Partial<Photo> = {}): Inspection {
  const id = `photo-${inspection.photos.length + 1}`;
  const filePath = `inspections/test/${id}.jpg`;
  const photo = { id, itemId: LID_ITEM_ID, filePath, width: 1600, height: 1200 };
  return editPhoto(addPhoto(inspection, photo), id, changes);
}

export function addLidPhotos(inspection: Inspection, count: number, changes: Partial<Photo> = {}) {
  return Array.from({ length: count }).reduce<Inspection>(
    (edited) => addLidPhoto(edited, changes),
    inspection,
  );
}

export function addSiteItem(inspection: Inspection, label: string): Inspection {
  return addCustomItem(inspection, { templateKey: 'custom.extra', section: 'Site', label });
}

export function createFullInspection(photoCount = 6): Inspection {
  const photoSizes = Array.from({ length: photoCount }, () => ({ width: 1600, height: 1200 }));
  return createSampleInspection({ id: 'test', pack: texasPack, photoSizes });
}

/** Numbered words, so that a test can tell when one is lost or printed out of order. */
export function createNumberedText(length: number): string {
  let text = 'word0';
  for (let index = 1; text.length < length; index += 1) text += ` word${index}`;
  return text;
}
