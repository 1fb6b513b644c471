import { PaywallActions } from '@/components/purchase/PaywallActions';
import { PaywallLayout } from '@/components/purchase/PaywallLayout';
import { PaywallOffer } from '@/components/purchase/PaywallOffer';
import { PurchaseSuccess } from '@/components/purchase/PurchaseSuccess';
import { Button } from '@/components/ui/Button';
import { useEntitlement } from '@/hooks/useEntitlement';

import type { ScreenProps } from '../navigation/routes';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { isUnlocked, freeUseCount } = useEntitlement();
  const { newInspection } = route.params;

  if (isUnlocked) {
    const nextButton = newInspection ? (
      <Button label="Continue" onPress={() => navigation.replace('NewInspection', newInspection)} />
    ) : (
      <Button label="Done" onPress={navigation.goBack} />
    );
    return (
      <PaywallLayout actions={nextButton}>
        <PurchaseSuccess />
      </PaywallLayout>
    );
  }

  return (
    <PaywallLayout
      closeButton={<Button variant="link" label="Cancel" onPress={navigation.goBack} />}
      actions={<PaywallActions onClose={navigation.goBack} />}
    >
      <PaywallOffer freeUseCount={freeUseCount} />
    </PaywallLayout>
  );
}
