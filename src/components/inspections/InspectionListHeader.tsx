import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BackupReminder } from '@/components/backup/BackupReminder';
import { FreeUseBanner } from '@/components/purchase/FreeUseBanner';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/appContexts';
import type { InspectionFilter } from '@/domain/inspectionSearch';
import { INSPECTION_STATUS_LABELS, INSPECTION_STATUSES } from '@/domain/inspectionStatus';
import { formatCount } from '@/domain/text';
import { useLayout } from '@/hooks/useLayout';

import { FilterButton } from './FilterButton';
import { SearchField } from './SearchField';

const FILTER_LABELS = { all: 'All', ...INSPECTION_STATUS_LABELS, due: 'Due' };
const FILTER_OPTIONS = (['all', ...INSPECTION_STATUSES, 'due'] as const).map((value) => ({
  value,
  label: FILTER_LABELS[value],
}));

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
  const { isCompact, isShort } = useLayout();
  const hasFilterRow = !isCompact && !isShort;
  const filterProps = { options: FILTER_OPTIONS, value: filter, onChange: onFilterChange };
  const unreadableCount = useStore(index.state, (state) => state.unreadableIds.length);
  const unreadableNames = [
    ...(unreadableCount > 0 ? [formatCount(unreadableCount, 'inspection')] : []),
    ...(savedNotes.wasUnreadable ? ['your saved notes'] : []),
  ];
  return (
    <View style={styles.header}>
      {hasInspections && (
        <>
          <Row>
            <SearchField query={query} onChange={onQueryChange} />
            {!hasFilterRow && <FilterButton {...filterProps} />}
          </Row>
          {hasFilterRow && <SegmentedControl role="radio" {...filterProps} />}
          {!hasFilterRow && filter !== 'all' && (
            <Row>
              <Chip
                isAccented
                icon="close"
                label={FILTER_LABELS[filter]}
                accessibilityLabel={`Remove filter: ${FILTER_LABELS[filter]}`}
                onPress={() => onFilterChange('all')}
              />
            </Row>
          )}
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
