import { randomUUID } from 'node:crypto';

import { listApplicableItems } from '@/domain/checklist';
import { editItem } from '@/domain/checklistEdits';
import { codePackSchema } from '@/domain/codePack';
import { getInspectionDirectory } from '@/domain/filePaths';
import { createInspection, listImagePaths } from '@/domain/inspectionEdits';
import { addPhoto } from '@/domain/photoEdits';
import { createProfile } from '@/domain/profile';
import { setSignature } from '@/domain/signatures';
import { loadAppStores } from '@/stores/loadAppStores';

import genericJson from '../../assets/code-packs/generic-2027.1.json';
import texasJson from '../../assets/code-packs/texas-2027.1.json';
import massachusettsJson from '../../code-packs/registry/massachusetts-2027.1.json';

export const genericPack = codePackSchema.parse(genericJson);
export const texasPack = codePackSchema.parse(texasJson);
export const massachusettsPack = codePackSchema.parse(massachusettsJson);

export const BAFFLE_KEY = 'tank.outlet-baffle';
export const BAFFLE_LABEL = 'Outlet baffle in place and sound';

export function buildProfile(fields = {}) {
  return createProfile({
    name: 'Sample Inspector',
    company: 'Sample Septic Co.',
    licenseNumber: 'OS0000000',
    phone: '',
    email: '',
    logoPath: null,
    signaturePath: null,
    ...fields,
  });
}

export function buildInspection({ id = randomUUID(), pack = genericPack, ...details } = {}) {
  const input = {
    address: '418 Cedar Hollow Rd',
    clientName: 'Sample Client',
    clientEmail: 'client@example.com',
    date: '2027-01-08',
    systemType: 'gravity',
    ...details,
  };
  return createInspection(id, input, pack);
}

export function findItem(inspection, templateKey = BAFFLE_KEY) {
  return inspection.items.find((item) => item.templateKey === templateKey);
}

export function answerItem(inspection, changes, templateKey = BAFFLE_KEY) {
  return editItem(inspection, findItem(inspection, templateKey).id, changes);
}

export function passAllItems(inspection) {
  return listApplicableItems(inspection).reduce(
    (current, item) => editItem(current, item.id, { status: 'pass' }),
    inspection,
  );
}

export function attachPhoto(inspection, templateKey = BAFFLE_KEY) {
  const id = randomUUID();
  return addPhoto(inspection, {
    id,
    itemId: findItem(inspection, templateKey).id,
    filePath: `${getInspectionDirectory(inspection.id)}/${id}.jpg`,
    width: 1600,
    height: 1200,
  });
}

/** Fully answered and signed, so that generating its report raises no warning. */
export function buildSignedInspection(details = {}) {
  const inspection = passAllItems(buildInspection(details));
  const filePath = `${getInspectionDirectory(inspection.id)}/signature.png`;
  return setSignature(inspection, 'inspector', filePath);
}

/** Stores the records as the app does, with a file for each image, and returns the stores. */
export async function seedRecords(services, { profile = buildProfile(), inspections = [] } = {}) {
  const stores = await loadAppStores(services);
  if (profile) stores.profile.setValue(profile);
  for (const inspection of inspections) {
    for (const path of listImagePaths(inspection)) await services.files.writeText(path, path);
    await stores.inspections.replaceInspection(inspection.id, () => inspection);
  }
  await stores.index.saveIndex();
  await stores.storage.flushWrites();
  return stores;
}
