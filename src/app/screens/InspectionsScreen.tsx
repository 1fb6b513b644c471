import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { EmptyList } from '@/components/inspections/EmptyList';
import { InspectionCard } from '@/components/inspections/InspectionCard';
import { InspectionListHeader } from '@/components/inspections/InspectionListHeader';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { sizes, spacing } from '@/constants/theme';
import { useStores } from '@/contexts/appContexts';
import { getToday } from '@/domain/dates';
import { filterSummaries, searchSummaries, type InspectionFilter } from '@/domain/inspectionSearch';
import type { InspectionSummary } from '@/domain/inspectionSummary';
import { useInspectionCreation } from '@/hooks/useInspectionCreation';
import { useLayout } from '@/hooks/useLayout';
import { usePhotoRecovery } from '@/hooks/usePhotoRecovery';

function renderCard({ item }: { item: InspectionSummary }) {
  return (
    <View style={styles.cell}>
      <InspectionCard summary={item} />
    </View>
  );
}

export function InspectionsScreen() {
  const { index, profile } = useStores();
  const summaries = useStore(index.state, (state) => state.summaries);
  const company = useStore(profile, (state) => state?.company);
  const { openNewInspection } = useInspectionCreation();
  const { isWide } = useLayout();
  usePhotoRecovery();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<InspectionFilter>('all');
  // The typed letter shows at once, and a quick typist skips the results in between.
  const deferredQuery = useDeferredValue(query);
  const filteredSummaries = filterSummaries(summaries, filter, getToday());
  const listState = { hasInspections: summaries.length > 0, query, filter };

  function showAllInspections(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          kind="root"
          title="Inspections"
          subtitle={company}
          leading={<BrandMark size={44} />}
        />
      }
      footer={<Button label="New inspection" icon="add" onPress={() => openNewInspection()} />}
    >
      <View style={styles.column}>
        <FlashList
          data={searchSummaries(filteredSummaries, deferredQuery)}
          renderItem={renderCard}
          keyExtractor={(summary) => summary.id}
          numColumns={isWide ? 2 : 1}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <InspectionListHeader
              {...listState}
              onQueryChange={setQuery}
              onFilterChange={setFilter}
            />
          }
          ListEmptyComponent={<EmptyList {...listState} onShowAll={showAllInspections} />}
        />
      </View>
    </Screen>
  );
}

const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.gridWidth, alignSelf: 'center' },
  content: { flexGrow: 1, padding: spacing.lg - CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
