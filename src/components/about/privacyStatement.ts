import { Platform } from 'react-native';

import { STORE_NAME } from '../purchase/purchaseText';
import type { IconName } from '../ui/Icon';

interface PrivacyTopic {
  icon: IconName;
  title: string;
  text: string;
}

const isAndroid = Platform.OS === 'android';

export const PRIVACY_TOPICS: PrivacyTopic[] = [
  {
    icon: 'lock-closed-outline',
    title: 'No account, no tracking',
    text: 'Your inspections, photos and locations are stored on this device. We never receive them. A report or backup file goes only where you send it.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'Device backup',
    text: isAndroid
      ? 'Your records are left out of your Google backup. They can come along when you transfer this device directly to a new one.'
      : 'If you back up this device to iCloud or a computer, that backup includes your records and photos.',
  },
  {
    icon: 'cloud-outline',
    title: 'Cloud sync',
    text: `Off until you turn it on. It copies your records, photos and signatures to your own ${isAndroid ? 'Google Drive' : 'iCloud'}, where we cannot see them.`,
  },
  {
    icon: 'book-outline',
    title: 'Code pack updates',
    text: 'Tankside contacts our server only when you check for or download code packs. It sends no records and no identifier. Like any website, the server sees your internet address.',
  },
  {
    icon: 'card-outline',
    title: 'Purchase',
    text: `You pay through ${STORE_NAME}, so we never see your payment details. When you open Tankside, it asks the store whether you own the unlock.`,
  },
];
