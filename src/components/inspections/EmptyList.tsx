import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { DUE_WITHIN_DAYS, type InspectionFilter } from '@/domain/inspectionSearch';

interface EmptyListProps {
  hasInspections: boolean;
  query: string;
  filter: InspectionFilter;
  onShowAll(): void;
}

function describeNoMatch(query: string, filter: InspectionFilter) {
  if (query.trim() !== '') {
    return { title: 'No matches', message: `No address or client matches “${query.trim()}”.` };
  }
  if (filter === 'due') {
    const message = `No next-service date has passed or falls in the next ${DUE_WITHIN_DAYS} days.`;
    return { title: 'Nothing due', message };
  }
  return { title: 'No matches', message: `You have no ${filter} inspections.` };
}

export function EmptyList({ hasInspections, query, filter, onShowAll }: EmptyListProps) {
  if (!hasInspections) {
    return (
      <EmptyState
        icon="clipboard-outline"
        title="No inspections yet"
        message="Tap New inspection to start your first. It all works without a signal."
      />
    );
  }
  return (
    <EmptyState icon="search-outline" {...describeNoMatch(query, filter)}>
      <Button variant="link" label="Show all inspections" onPress={onShowAll} />
    </EmptyState>
  );
}
