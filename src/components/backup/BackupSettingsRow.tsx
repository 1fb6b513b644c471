import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ui/ListRow';
import { useStores } from '@/contexts/appContexts';
import { formatShortDate } from '@/domain/dates';

export function BackupSettingsRow() {
  const navigation = useNavigation();
  const lastBackupAt = useStore(useStores().settings, (settings) => settings.lastBackupAt);
  return (
    <ListRow
      icon="archive-outline"
      title="Backup and restore"
      subtitle={lastBackupAt ? `Last backup ${formatShortDate(lastBackupAt)}` : 'No backup yet'}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
