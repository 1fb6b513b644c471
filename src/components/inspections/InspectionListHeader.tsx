import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BackupReminder } from '@/components/backup/BackupReminder';
import { FreeUseBanner } from '@/components/purchase/FreeUseBanner';
import { Banner } from '@/components/ui/Banner';
import { SegmentedControl, type Option } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/appContexts';
import type { InspectionFilter } from '@/domain/inspectionSearch';
import { INSPECTION_STATUS_LABELS, INSPECTION_STATUSES } from '@/domain/inspectionStatus';
import { formatCount } from '@/domain/text';

import { SearchField } from './SearchField';

const FILTER_OPTIONS: Option<InspectionFilter>[] = [
  { value: 'all', label: 'All' },
  ...INSPECTION_STATUSES.map((value) => ({ value, label: INSPECTION_STATUS_LABELS[value] })),
  { value: 'due', label: 'Due' },
];

interface InspectionListHeaderProps {
  hasInspections: boolean;
  query: string;
  filter: InspectionFilter;
  onQueryChange(query: string): void;
  onFilterChange(filter: InspectionFilter): void;
}

export function InspectionListHeader({
  hasInspections,
  query,
  filter,
  onQueryChange,
  onFilterChange,
}: InspectionListHeaderProps) {
  const { index, savedNotes } = useStores();
  const unreadableCount = useStore(index.state, (state) => state.unreadableIds.length);
  const unreadableNames = [
    ...(unreadableCount > 0 ? [formatCount(unreadableCount, 'inspection')] : []),
    ...(savedNotes.wasUnreadable ? ['your saved notes'] : []),
  ];
  return (
    <View style={styles.header}>
      {hasInspections && (
        <>
          <SearchField query={query} onChange={onQueryChange} />
          <SegmentedControl
            role="radio"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={onFilterChange}
          />
        </>
      )}
      {unreadableNames.length > 0 && (
        <Banner
          tone="warning"
          title={`Could not open ${unreadableNames.join(' and ')}`}
          message="Nothing was deleted. Update Tankside, or restore from a backup in Settings."
        />
      )}
      <FreeUseBanner />
      <BackupReminder />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.md / 2 },
});
