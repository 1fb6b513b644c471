import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useStores } from '@/contexts/appContexts';
import { isBackupOverdue } from '@/domain/backupReminder';
import { formatShortDate } from '@/domain/dates';

export function BackupReminder() {
  const navigation = useNavigation();
  const { index, settings } = useStores();
  const summaries = useStore(index.state, (state) => state.summaries);
  const lastBackupAt = useStore(settings, (state) => state.lastBackupAt);
  if (!isBackupOverdue(summaries, lastBackupAt)) return null;
  return (
    <Banner
      icon="archive-outline"
      title={lastBackupAt ? `No backup since ${formatShortDate(lastBackupAt)}` : 'No backup yet'}
      action={{ label: 'Back up', onPress: () => navigation.navigate('Backup') }}
    />
  );
}
