import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { listApplicableItems, listOrphanedItems } from '@/domain/checklist';
import { formatPosition } from '@/domain/coordinates';
import type { Inspection } from '@/domain/inspection';
import { countStatuses, formatProgress } from '@/domain/result';
import { formatCount } from '@/domain/text';
import { useTheme } from '@/hooks/useTheme';

/** What is done and what is still missing, each leading to where it is fixed. */
export function ReadinessList({ inspection }: { inspection: Inspection }) {
  const navigation = useNavigation();
  const { statusColors } = useTheme();
  const { id: inspectionId, gps, details } = inspection;
  const counts = countStatuses(listApplicableItems(inspection));
  const orphanCount = listOrphanedItems(inspection).length;
  const isComplete = counts.unanswered === 0;
  const openTab = (screen: 'Checklist' | 'Site') =>
    navigation.navigate('Inspection', { inspectionId, screen });
  const getIconProps = (isDone: boolean) =>
    isDone
      ? ({ icon: 'checkmark', iconColors: statusColors.pass } as const)
      : ({ icon: 'alert', iconColors: statusColors.concern } as const);
  return (
    <ListGroup>
      <ListRow
        {...getIconProps(isComplete)}
        title={isComplete ? 'Checklist complete' : 'Checklist not finished'}
        subtitle={formatProgress(counts)}
        onPress={() => openTab('Checklist')}
      />
      {orphanCount > 0 && (
        <ListRow
          {...getIconProps(false)}
          title={`${formatCount(orphanCount, 'item')} not applicable to this system`}
          subtitle="Not counted and not printed"
          onPress={() => openTab('Checklist')}
        />
      )}
      <ListRow
        {...getIconProps(gps.position !== null)}
        title={gps.position ? 'GPS position recorded' : 'No GPS position yet'}
        subtitle={gps.position ? formatPosition(gps.position) : 'Capture it before you leave'}
        onPress={() => openTab('Site')}
      />
      {details.clientEmail === '' && (
        <ListRow
          {...getIconProps(false)}
          title="No client email yet"
          subtitle="Add it, or type it when you send"
          onPress={() => navigation.navigate('EditDetails', { inspectionId })}
        />
      )}
    </ListGroup>
  );
}
