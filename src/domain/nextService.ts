import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';

import type { CodePack } from './codePack';
import { toCalendarDate } from './dates';
import type { InspectionDetails } from './inspection';
import { formatCount } from './text';

const USUAL_INTERVALS_IN_MONTHS = [12, 36];

interface ServiceDateSuggestion {
  label: string;
  date: string;
}

/** The pack's interval for this system type, or else the usual ones. */
export function listServiceDateSuggestions(
  { date, systemType }: InspectionDetails,
  pack: CodePack | undefined,
): ServiceDateSuggestion[] {
  const packMonths = pack?.serviceIntervalMonths?.[systemType];
  return (packMonths ? [packMonths] : USUAL_INTERVALS_IN_MONTHS).map((months) => ({
    label: `In ${months % 12 === 0 ? formatCount(months / 12, 'year') : formatCount(months, 'month')}`,
    date: toCalendarDate(addMonths(parseISO(date), months)),
  }));
}
