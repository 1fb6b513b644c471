import type { InspectionDetails } from '@/domain/inspection';
import { removeAccents } from '@/domain/text';

/** At 4 bytes a character, the whole name stays under the file systems' limit of 255 bytes. */
const MAX_ADDRESS_CHARACTERS = 54;

/** Example: `Septic-Report-12-B-Pena-Rd-3-2027-01-08.pdf`. */
export function createReportFileName({
  address,
  date,
}: Pick<InspectionDetails, 'address' | 'date'>): string {
  const words = removeAccents(address)
    .normalize('NFC')
    .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
  const addressPart = Array.from(words?.join('-') ?? '')
    .slice(0, MAX_ADDRESS_CHARACTERS)
    .join('');
  return `Septic-Report-${addressPart}-${date}.pdf`.replace(/-+/g, '-');
}
