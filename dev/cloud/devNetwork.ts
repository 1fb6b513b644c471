import type { Network } from '@/services/network/network';

import { getDevSetting, useDevSettings } from '../settings/devSettings';

const isOnline = () => getDevSetting('network') === 'online';

export const devNetwork: Network = {
  isOnline: async () => isOnline(),
  subscribe: (listener) => useDevSettings.subscribe(() => listener(isOnline())),
};
