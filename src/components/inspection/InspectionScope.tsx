import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { brandColors } from '@/constants/theme';
import { InspectionIdContext, useStores } from '@/contexts/appContexts';

interface InspectionScopeProps {
  inspectionId: string;
  children: ReactNode;
}

/** Keeps an inspection open, and renders `children` only while it is there to read. */
export function InspectionScope({ inspectionId, children }: InspectionScopeProps) {
  const navigation = useNavigation();
  const { inspections } = useStores();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const state = useStore(inspections.openInspections, (openInspections) => {
    const inspection = openInspections[inspectionId];
    if (inspection === undefined) return 'loading';
    return inspection?.deletedAt === null ? 'open' : 'deleted';
  });

  useEffect(() => {
    inspections.openInspection(inspectionId).catch(() => setIsUnreadable(true));
    // React unsubscribes the children after this cleanup. Closing first would make each one throw.
    return () => queueMicrotask(() => inspections.closeInspection(inspectionId));
  }, [inspections, inspectionId]);

  if (state === 'open') {
    return <InspectionIdContext value={inspectionId}>{children}</InspectionIdContext>;
  }
  const isOpening = state === 'loading' && !isUnreadable;
  return (
    <Screen
      header={<Header kind="pushed" title="Inspection" />}
      footer={!isOpening && <Button label="Go back" onPress={navigation.goBack} />}
    >
      {state === 'deleted' && (
        <EmptyState
          icon="trash-outline"
          title="This inspection was deleted"
          message="If you still need it, restore it from a backup in Settings."
        />
      )}
      {state === 'loading' && isUnreadable && (
        <EmptyState
          icon="alert-circle-outline"
          title="Could not open this inspection"
          message="It is kept exactly as it was. Update Tankside and try again, or restore it from a backup in Settings."
        />
      )}
      {isOpening && (
        <ActivityIndicator aria-label="Opening" color={brandColors.orange} style={styles.spinner} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
