import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ui/ListRow';
import { getToneColors } from '@/components/ui/tones';
import { useServices, useStores } from '@/contexts/appContexts';
import { useTheme } from '@/hooks/useTheme';

import { describeSyncStatus } from './syncText';

export function SyncSettingsRow() {
  const navigation = useNavigation();
  const theme = useTheme();
  const state = useStore(useStores().sync.state);
  const status = describeSyncStatus(state, useServices().cloudSync.providerName);
  return (
    <ListRow
      icon={status.icon}
      iconColors={getToneColors(theme, status.tone)}
      title="Cloud sync"
      subtitle={[status.title, ...status.details].join(' · ')}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
