import { formatAddressLine } from '@/domain/address';
import { listApplicableItems } from '@/domain/checklist';
import { formatLongDate } from '@/domain/dates';
import type { Inspection } from '@/domain/inspection';
import type { Profile } from '@/domain/profile';
import { computeOverallResult, countStatuses, STATUS_LABELS } from '@/domain/result';
import { formatCount } from '@/domain/text';

interface ReportMail {
  subject: string;
  /** Plain text. */
  body: string;
}

function describeResult(inspection: Inspection): string {
  const { fail, concern } = countStatuses(listApplicableItems(inspection));
  const result = `Overall result: ${STATUS_LABELS[computeOverallResult(inspection)]}.`;
  if (fail + concern === 0) return result;
  return `${result} The report opens with ${formatCount(fail + concern, 'item')} needing attention.`;
}

export function createReportMail(inspection: Inspection, profile: Profile): ReportMail {
  const { details, nextService } = inspection;
  const address = formatAddressLine(details.address);
  const date = formatLongDate(details.date);
  const contactLines = [
    profile.name,
    profile.company,
    `License ${profile.licenseNumber}`,
    profile.phone,
    profile.email,
  ];
  const paragraphs = [
    `Hello ${details.clientName},`,
    `Attached is the septic system inspection report for ${address}, inspected on ${date}.`,
    describeResult(inspection),
    nextService.date && `The next service is due on ${formatLongDate(nextService.date)}.`,
    'Please get in touch if you have any questions.',
    contactLines.filter(Boolean).join('\n'),
  ];
  return {
    subject: `Septic inspection report: ${address} (${date})`,
    body: paragraphs.filter(Boolean).join('\n\n'),
  };
}
