import type { Asset } from 'expo-asset';

import { PHOTO_OPTIONS } from '@/constants/limits';
import type { CodePack } from '@/domain/codePack';
import { INSPECTIONS_DIRECTORY, PROFILE_DIRECTORY, REPORTS_DIRECTORY } from '@/domain/filePaths';
import type { Inspection } from '@/domain/inspection';
import type { Services } from '@/services/services';
import { loadAppStores, type AppStores } from '@/stores/loadAppStores';

import { setSampleEntitlement } from '../billing/setSampleEntitlement';
import { SAMPLE_SCENES } from '../sample/sampleImages';
import {
  createSampleInspection,
  createSampleProfile,
  SAMPLE_LOGO_PATH,
} from '../sample/sampleInspection';
import type { DevSettings } from '../settings/definitions';
import { DEV_SETTINGS_KEY } from '../settings/devSettings';
import { LOGO_ASSET, PHOTO_ASSETS, SIGNATURE_ASSETS } from './sampleAssets';
import { createJobHistory, createJobInspection, SAMPLE_JOBS } from './sampleJobs';

type SampleSet = Exclude<DevSettings['sampleData'], 'keep'>;

const INSPECTION_COUNTS = { count5: SAMPLE_JOBS.length + 1, count200: 200, count2000: 2000 };

async function deleteAllData({ keyValueStore, files }: Services): Promise<void> {
  const keys = await keyValueStore.getAllKeys();
  await keyValueStore.multiRemove(keys.filter((key) => key !== DEV_SETTINGS_KEY));
  for (const directory of [INSPECTIONS_DIRECTORY, PROFILE_DIRECTORY, REPORTS_DIRECTORY]) {
    await files.deleteDirectory(directory);
  }
}

async function storeAsset({ images, files }: Services, asset: Asset, path: string): Promise<void> {
  const { localUri, uri } = await asset.downloadAsync();
  const format = path.endsWith('.png') ? 'png' : 'jpeg';
  const image = await images.resizeImage(localUri ?? uri, { ...PHOTO_OPTIONS, format });
  await files.importFile(image.uri, path);
}

async function createIllustratedInspection(services: Services, pack: CodePack) {
  const id = services.createId();
  const inspection = createSampleInspection({ id, pack, photoSizes: SAMPLE_SCENES });
  for (const [index, { filePath }] of inspection.photos.entries()) {
    const asset = PHOTO_ASSETS[index];
    if (asset) await storeAsset(services, asset, filePath);
  }
  for (const { id: signer, filePath } of inspection.signatures) {
    await storeAsset(services, SIGNATURE_ASSETS[signer], filePath);
  }
  return inspection;
}

function getPack({ codePacks }: AppStores, id: string): CodePack {
  const pack = codePacks.packs.getState().find((candidate) => candidate.id === id);
  if (!pack) throw new Error(`The sample data needs the bundled code pack "${id}".`);
  return pack;
}

async function addInspections(services: Services, stores: AppStores, count: number) {
  const addInspection = (inspection: Inspection) =>
    stores.inspections.replaceInspection(inspection.id, () => inspection);

  await addInspection(await createIllustratedInspection(services, getPack(stores, 'texas')));
  for (const job of [...SAMPLE_JOBS, ...createJobHistory(count - INSPECTION_COUNTS.count5)]) {
    const pack = getPack(stores, job.systemType === 'aerobic' ? 'texas' : 'generic');
    await addInspection(createJobInspection(services.createId(), job, pack));
  }
  await stores.index.saveIndex();
  await setSampleEntitlement(stores.entitlement);
}

/** Call it before the app starts, because it writes through stores of its own. */
export async function replaceAllData(services: Services, sampleSet: SampleSet): Promise<void> {
  await deleteAllData(services);
  if (sampleSet === 'empty') return;

  const stores = await loadAppStores(services);
  await storeAsset(services, LOGO_ASSET, SAMPLE_LOGO_PATH);
  stores.profile.setValue(createSampleProfile());
  if (sampleSet !== 'profile') await addInspections(services, stores, INSPECTION_COUNTS[sampleSet]);
  if (!(await stores.storage.flushWrites())) throw new Error('Writing the sample data failed.');
}
