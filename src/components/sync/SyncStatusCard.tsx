import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { getToneColors } from '@/components/ui/tones';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/appContexts';
import { useTheme } from '@/hooks/useTheme';
import type { SyncState } from '@/stores/sync/syncController';

import { describeLastSync, describeSyncStatus } from './syncText';

export function SyncStatusCard({ state }: { state: SyncState }) {
  const theme = useTheme();
  const status = describeSyncStatus(state, useServices().cloudSync.providerName);
  return (
    <Card>
      <View aria-live="polite" style={styles.content}>
        <IconDisc name={status.icon} size={64} colors={getToneColors(theme, status.tone)} />
        <Text variant="title" role="heading" isCentered>
          {status.title}
        </Text>
        {status.details.length > 0 && (
          <Text variant="bodyStrong" isCentered>
            {status.details.join(' · ')}
          </Text>
        )}
        {status.advice ? <Text isCentered>{status.advice}</Text> : null}
        <Text variant="secondary" color="textSecondary" isCentered>
          {describeLastSync(state.lastSyncAt)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
