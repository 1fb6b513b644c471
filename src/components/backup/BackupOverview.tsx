import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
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
      <Card isAccented style={styles.status}>
        <ListRow
          icon={lastBackupAt ? 'shield-checkmark-outline' : 'shield-outline'}
          title={lastBackupAt ? 'Last backup' : 'No backup yet'}
          subtitle={lastBackupAt ? formatDateTime(lastBackupAt) : undefined}
        />
        <Text color="textSecondary">
          A backup is one file that brings your records back if this device is lost or replaced.
        </Text>
      </Card>

      <SectionHeading title="In a backup" />
      <ListGroup>
        <ListRow
          icon="clipboard-outline"
          title={formatCount(inspectionCount, 'inspection')}
          subtitle="Every photo, note and signature"
        />
        <ListRow
          icon="person-outline"
          title="Your profile"
          subtitle="Logo, signature and saved notes"
        />
      </ListGroup>

      <SectionHeading title="Restore" />
      <ListGroup>
        <ListRow
          icon="refresh-outline"
          title="Restore from a backup"
          subtitle="See what it holds first"
          onPress={() => navigation.navigate('Restore')}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingTop: spacing.xs, gap: 0 },
});
