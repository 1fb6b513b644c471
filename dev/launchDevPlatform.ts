import { Platform } from 'react-native';

import type { DevPlatform } from './devPlatform';
import { addOutcomes } from './outcomes/addOutcomes';
import { replaceAllData } from './seed/replaceAllData';
import { getDevSetting, setDevSettings, useDevSettings } from './settings/devSettings';

export async function launchDevPlatform(): Promise<DevPlatform> {
  await useDevSettings.persist.rehydrate();
  // Each platform's modules throw when the other one evaluates them.
  const { createPlatform } = await (Platform.OS === 'web'
    ? import('./browser/browserPlatform')
    : import('./phone/phonePlatform'));
  const platform = await createPlatform();

  const sampleSet = getDevSetting('sampleData');
  if (sampleSet !== 'keep') {
    await setDevSettings({ sampleData: 'keep' });
    await replaceAllData(platform.services, sampleSet);
  }
  return { ...platform, services: addOutcomes(platform.services) };
}
