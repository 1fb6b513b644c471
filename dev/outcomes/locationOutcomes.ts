import type { Locator } from '@/services/location/locator';

import { getDevSetting } from '../settings/devSettings';
import { simulateFault, waitForever } from './simulate';

const POOR_ACCURACY_M = 850;

export function addLocationOutcomes(locator: Locator): Locator {
  return {
    async requestAccess() {
      const outcome = getDevSetting('location');
      return outcome === 'denied' || outcome === 'servicesOff' ? outcome : locator.requestAccess();
    },
    async getFix() {
      const outcome = getDevSetting('location');
      if (outcome === 'noFix') return waitForever();
      await simulateFault(outcome);
      const fix = await locator.getFix();
      return outcome === 'poorAccuracy' ? { ...fix, accuracyM: POOR_ACCURACY_M } : fix;
    },
  };
}
