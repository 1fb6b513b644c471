import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { sizes, spacing } from '@/constants/theme';
import { useInspectionId } from '@/contexts/appContexts';
import { listSectionItems } from '@/domain/checklist';
import { countAnswered, countStatuses } from '@/domain/result';
import { useInspectionSelector } from '@/hooks/useInspection';

import { ChecklistRow } from './ChecklistRow';

interface ChecklistSectionProps {
  title: string;
  /** The rows of a section below the first screenful mount in the background, after it shows. */
  isInitiallyVisible: boolean;
  onPassRest(section: string): void;
  onRowRef(itemId: string, view: View | null): void;
}

function SectionProgress({
  title,
  onPassRest,
}: Pick<ChecklistSectionProps, 'title' | 'onPassRest'>) {
  const counts = useInspectionSelector((inspection) =>
    countStatuses(listSectionItems(inspection, title)),
  );
  const answeredCount = countAnswered(counts);
  return (
    <View style={styles.heading}>
      <SectionHeading
        title={title}
        detail={`${answeredCount} of ${answeredCount + counts.unanswered}`}
        trailing={
          counts.unanswered > 0 && (
            <Chip
              isAccented
              label="Pass the rest"
              accessibilityLabel={`Pass the rest: ${title}`}
              onPress={() => onPassRest(title)}
            />
          )
        }
      />
    </View>
  );
}

export function ChecklistSection({
  title,
  isInitiallyVisible,
  onPassRest,
  onRowRef,
}: ChecklistSectionProps) {
  const navigation = useNavigation();
  const inspectionId = useInspectionId();
  const itemIds = useInspectionSelector((inspection) =>
    listSectionItems(inspection, title).map((item) => item.id),
  );
  const mountedItemIds = useDeferredValue(true, isInitiallyVisible) ? itemIds : [];
  return (
    <>
      <SectionProgress title={title} onPassRest={onPassRest} />
      {mountedItemIds.map((itemId) => (
        <View key={itemId} collapsable={false} ref={(view) => onRowRef(itemId, view)}>
          <ChecklistRow itemId={itemId} />
        </View>
      ))}
      <Button
        variant="link"
        icon="add"
        label="Add item"
        accessibilityLabel={`Add item: ${title}`}
        onPress={() => navigation.navigate('CustomItem', { inspectionId, section: title })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The rows below must not move when "Pass the rest" goes.
  heading: { minHeight: sizes.touchTarget + spacing.sm, justifyContent: 'center' },
});
