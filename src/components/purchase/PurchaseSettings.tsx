import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';

import { useServices, useStores } from '@/contexts/appContexts';
import { useDialogs } from '@/contexts/dialogContext';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useTheme } from '@/hooks/useTheme';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { formatFreeUse, STORE_NAME, STORE_NOTICES } from './purchaseText';

export function PurchaseSettings() {
  const navigation = useNavigation();
  const { colors, statusColors } = useTheme();
  const { billing } = useServices();
  const { entitlement } = useStores();
  const { showMessage } = useDialogs();
  const { isUnlocked, freeUseCount } = useEntitlement();
  const { isRunning, runTask } = useExclusiveTask();

  async function restorePurchase(): Promise<void> {
    const { status } = await entitlement.applyResult(billing.restorePurchase());
    const notice = STORE_NOTICES[status];
    if (notice) void showMessage(notice);
  }

  if (isUnlocked) {
    return (
      <ListGroup>
        <ListRow
          icon="checkmark-circle-outline"
          iconColors={statusColors.pass}
          title="Lifetime unlock"
          subtitle="Purchased. Unlimited inspections."
        />
      </ListGroup>
    );
  }

  return (
    <ListGroup>
      <ListRow
        icon="infinite-outline"
        title="Purchase lifetime unlock"
        subtitle={formatFreeUse(freeUseCount)}
        onPress={() => navigation.navigate('Paywall', {})}
      />
      <ListRow
        icon="refresh-outline"
        title="Restore purchase"
        subtitle={isRunning ? `Checking with ${STORE_NAME}…` : 'If you already bought Tankside'}
        trailing={isRunning ? <ActivityIndicator color={colors.link} /> : undefined}
        onPress={() => void runTask(restorePurchase)}
      />
    </ListGroup>
  );
}
