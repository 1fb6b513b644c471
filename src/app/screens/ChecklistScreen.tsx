import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ChecklistProgress } from '@/components/checklist/ChecklistProgress';
import { ChecklistSection } from '@/components/checklist/ChecklistSection';
import { OrphanedItems } from '@/components/checklist/OrphanedItems';
import { Screen } from '@/components/ui/Screen';
import type { ScrollHandle } from '@/components/ui/ScreenScrollView';
import { UndoBar } from '@/components/ui/UndoBar';
import { spacing } from '@/constants/theme';
import { findNextUnanswered, listSections } from '@/domain/checklist';
import { formatCount } from '@/domain/text';
import { useGetInspection, useInspectionSelector } from '@/hooks/useInspection';
import { usePassRest } from '@/hooks/usePassRest';

export function ChecklistScreen() {
  const sectionTitles = useInspectionSelector((inspection) =>
    listSections(inspection).map((section) => section.title),
  );
  const getInspection = useGetInspection();
  const { passedItemIds, passRest, undoPassRest, dismissUndo } = usePassRest();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollHandle>(null);
  const contentRef = useRef<View>(null);
  const rowViewsRef = useRef(new Map<string, View | null>());
  const shownItemIdRef = useRef<string>(undefined);
  const pendingItemIdRef = useRef<string>(undefined);

  /** Later sections mount in the background, so the row may have to be waited for. */
  function scrollToPendingRow(): void {
    const view = pendingItemIdRef.current && rowViewsRef.current.get(pendingItemIdRef.current);
    if (!view || !contentRef.current) return;
    pendingItemIdRef.current = undefined;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: y - spacing.sm, animated: !isMotionReduced }),
    );
  }

  function registerRow(itemId: string, view: View | null): void {
    rowViewsRef.current.set(itemId, view);
    scrollToPendingRow();
  }

  function showNextUnanswered(): void {
    const itemId = findNextUnanswered(getInspection(), shownItemIdRef.current)?.id;
    shownItemIdRef.current = itemId;
    pendingItemIdRef.current = itemId;
    scrollToPendingRow();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ChecklistProgress onNextUnanswered={showNextUnanswered} />}
      footer={
        passedItemIds.length > 0 && (
          <UndoBar
            message={`${formatCount(passedItemIds.length, 'item')} passed`}
            onUndo={undoPassRest}
            onDismiss={dismissUndo}
          />
        )
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {sectionTitles.map((title, index) => (
          <ChecklistSection
            key={title}
            title={title}
            isInitiallyVisible={index === 0}
            onPassRest={passRest}
            onRowRef={registerRow}
          />
        ))}
        <OrphanedItems />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, marginTop: -spacing.md },
});
