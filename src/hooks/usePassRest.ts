import { useState } from 'react';

import { useServices } from '@/contexts/appContexts';
import { listUnansweredItemIds, replaceStatuses } from '@/domain/checklistEdits';

import { useEditInspection, useGetInspection } from './useInspection';

interface PassRest {
  /** The items that the latest "Pass the rest" changed, while it can be undone. */
  passedItemIds: string[];
  passRest(section: string): void;
  undoPassRest(): void;
  dismissUndo(): void;
}

export function usePassRest(): PassRest {
  const getInspection = useGetInspection();
  const editInspection = useEditInspection();
  const { haptics } = useServices();
  const [passedItemIds, setPassedItemIds] = useState<string[]>([]);

  function passRest(section: string): void {
    const itemIds = listUnansweredItemIds(getInspection(), section);
    if (itemIds.length === 0) return;
    haptics.playSuccess();
    editInspection((current) =>
      replaceStatuses(current, itemIds, { from: 'unanswered', to: 'pass' }),
    );
    setPassedItemIds(itemIds);
  }

  function undoPassRest(): void {
    editInspection((current) =>
      replaceStatuses(current, passedItemIds, { from: 'pass', to: 'unanswered' }),
    );
    setPassedItemIds([]);
  }

  return { passedItemIds, passRest, undoPassRest, dismissUndo: () => setPassedItemIds([]) };
}
