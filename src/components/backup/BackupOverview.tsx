import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/contexts/appContexts';
import { formatDateTime } from '@/domain/dates';
import { formatCount } from '@/domain/text';

export function BackupOverview() {
  const navigation = useNavigation();
  const { index, settings } = useStores();
  const inspectionCount = useStore(index.state, (state) => state.summaries.length);
  const lastBackupAt = useStore(settings, (state) => state.lastBackupAt);
  return (
    <>
      <Card isAccented>
        <IconDisc name={lastBackupAt ? 'shield-checkmark-outline' : 'shield-outline'} />
        <Text variant="heading" role="heading">
          {lastBackupAt ? `Last backup ${formatDateTime(lastBackupAt)}` : 'No backup yet'}
        </Text>
        <Text color="textSecondary">
          A backup is one file that brings your records back if this device is lost or replaced.
        </Text>
      </Card>
      <ListGroup>
        <ListRow
          icon="clipboard-outline"
          title={formatCount(inspectionCount, 'inspection')}
          subtitle="With every photo, note and signature"
        />
        <ListRow
          icon="person-outline"
          title="Your profile"
          subtitle="With your logo, signature and saved notes"
        />
      </ListGroup>

      <SectionHeading title="Restore" />
      <ListGroup>
        <ListRow
          icon="refresh-outline"
          title="Restore from a backup"
          subtitle="See what it holds before anything changes"
          onPress={() => navigation.navigate('Restore')}
        />
      </ListGroup>
    </>
  );
}
