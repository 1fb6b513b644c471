import { useNavigation } from '@react-navigation/native';

import { useEntitlement } from '@/hooks/useEntitlement';

import { Banner } from '../ui/Banner';
import { formatFreeUse } from './purchaseText';

export function FreeUseBanner() {
  const navigation = useNavigation();
  const { isUnlocked, freeUseCount } = useEntitlement();
  if (isUnlocked) return null;

  return (
    <Banner
      icon="gift-outline"
      title={formatFreeUse(freeUseCount)}
      action={{ label: 'Unlock', onPress: () => navigation.navigate('Paywall', {}) }}
    />
  );
}
