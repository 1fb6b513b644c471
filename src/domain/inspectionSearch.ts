import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import { toCalendarDate } from './dates';
import type { InspectionStatus } from './inspectionStatus';
import type { InspectionSummary } from './inspectionSummary';
import { compareStrings } from './record';
import { normalizeSearchText } from './text';

export type InspectionFilter = 'all' | InspectionStatus | 'due';

export const DUE_WITHIN_DAYS = 30;

/** Every word of `query` must occur in the address or the client's name, in any order. */
export function searchSummaries(
  summaries: InspectionSummary[],
  query: string,
): InspectionSummary[] {
  const words = normalizeSearchText(query).split(' ');
  return summaries.filter(({ searchAddress, searchClient }) =>
    words.every((word) => searchAddress.includes(word) || searchClient.includes(word)),
  );
}

/** `summaries` is newest first. A later visit to the same address supersedes an earlier due date. */
function listDueSummaries(summaries: InspectionSummary[], today: string): InspectionSummary[] {
  const lastDueDate = toCalendarDate(addDays(parseISO(today), DUE_WITHIN_DAYS));
  const latestDates = new Map<string, string>();
  for (const { searchAddress, date } of summaries) {
    if (!latestDates.has(searchAddress)) latestDates.set(searchAddress, date);
  }
  return summaries
    .filter(({ searchAddress, date }) => latestDates.get(searchAddress) === date)
    .filter(({ nextServiceDate }) => nextServiceDate !== null && nextServiceDate <= lastDueDate)
    .sort((left, right) => compareStrings(left.nextServiceDate ?? '', right.nextServiceDate ?? ''));
}

export function filterSummaries(
  summaries: InspectionSummary[],
  filter: InspectionFilter,
  today: string,
): InspectionSummary[] {
  if (filter === 'all') return summaries;
  if (filter === 'due') return listDueSummaries(summaries, today);
  return summaries.filter((summary) => summary.status === filter);
}
