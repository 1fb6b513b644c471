import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is `yyyy-MM-dd`. `parseISO` reads it as local midnight, so it never shifts.

export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

/** Takes a calendar date or a timestamp. Example: `Jan 8, 2027`. */
export function formatShortDate(isoText: string): string {
  return format(parseISO(isoText), 'MMM d, yyyy');
}

/** Takes a calendar date or a timestamp. Example: `January 8, 2027`. */
export function formatLongDate(isoText: string): string {
  return format(parseISO(isoText), 'MMMM d, yyyy');
}

/** Example: `Jan 8, 2027, 2:14 PM`. */
export function formatDateTime(timestamp: string): string {
  return format(parseISO(timestamp), 'MMM d, yyyy, h:mm a');
}
