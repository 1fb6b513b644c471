import { addDays } from 'date-fns/addDays';

import { editItem } from '@/domain/checklistEdits';
import type { CodePack } from '@/domain/codePack';
import { toCalendarDate } from '@/domain/dates';
import type { Inspection, ItemStatus } from '@/domain/inspection';
import { createInspection, editRecord } from '@/domain/inspectionEdits';
import {
  computeReportHash,
  markReportGenerated,
  markReportSent,
  type InspectionStatus,
} from '@/domain/inspectionStatus';
import type { SystemType } from '@/domain/systemType';

interface SampleJob {
  clientName: string;
  address: string;
  systemType: SystemType;
  daysAgo: number;
  status: InspectionStatus;
  /** The number of items, from the first, that have an answer. All of them by default. */
  answeredCount?: number;
  /** The status of one item. The other answered items pass. */
  finding?: ItemStatus;
  nextServiceInDays?: number;
}

const FINDING_ITEM_INDEX = 3;

export const SAMPLE_JOBS: SampleJob[] = [
  {
    clientName: 'Tom Becker',
    address: '77 Old Mill Ln, Wimberley, TX 78676',
    systemType: 'gravity',
    daysAgo: 0,
    status: 'draft',
    answeredCount: 9,
    finding: 'concern',
  },
  {
    clientName: 'Priya Raman',
    address: '2950 Ranch Road 12, San Marcos, TX 78666',
    systemType: 'pump',
    daysAgo: 5,
    status: 'completed',
    finding: 'concern',
  },
  {
    clientName: 'Lakeside Realty',
    address: '12/B Peña Rd #3, Spicewood, TX 78669',
    systemType: 'mound',
    daysAgo: 12,
    status: 'sent',
    finding: 'fail',
  },
  {
    clientName: 'Walter and June Okafor',
    address: '1604 Limestone Ridge Trl, Driftwood, TX 78619',
    systemType: 'aerobic',
    daysAgo: 130,
    status: 'sent',
    nextServiceInDays: -8,
  },
];

const FIRST_NAMES = ['Ana', 'Ben', 'Chloé', 'Dev', 'Erin', 'José', 'Kim', 'Luis', 'Nora'];
const LAST_NAMES = ['Alvarez', 'Brooks', 'Chen', 'Dunn', 'Müller', 'Nguyen', 'Reed'];
const STREETS = ['Live Oak Dr', 'Bluebonnet Ln', 'Caliche Rd', 'Mesquite Trl', 'Pecan Creek Rd'];

/** Varies the sample jobs, one every 12 hours into the past. */
export function createJobHistory(count: number): SampleJob[] {
  return Array.from({ length: Math.ceil(count / SAMPLE_JOBS.length) }, () => SAMPLE_JOBS)
    .flat()
    .slice(0, count)
    .map((job, index) => ({
      ...job,
      clientName: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
      address: `${100 + index} ${STREETS[index % STREETS.length]}, Blanco, TX 78606`,
      daysAgo: Math.floor(index / 2) + 1,
    }));
}

const getDateFromToday = (days: number) => toCalendarDate(addDays(new Date(), days));

export function createJobInspection(id: string, job: SampleJob, pack: CodePack): Inspection {
  const { clientName, address, systemType, finding } = job;
  const date = getDateFromToday(-job.daysAgo);
  const input = { clientName, clientEmail: 'client@example.com', address, systemType, date };
  let inspection = createInspection(id, input, pack);

  for (const [index, item] of inspection.items.slice(0, job.answeredCount).entries()) {
    const note = pack.systemTemplates[systemType][index]?.suggestedNotes[0]?.text ?? '';
    const isFinding = finding !== undefined && index === FINDING_ITEM_INDEX;
    const answer = isFinding ? { status: finding, note } : { status: 'pass' as const };
    inspection = editItem(inspection, item.id, answer);
  }
  if (job.nextServiceInDays !== undefined) {
    const nextService = { date: getDateFromToday(job.nextServiceInDays) };
    inspection = editRecord(inspection, 'nextService', nextService);
  }
  if (job.status === 'draft') return inspection;
  inspection = markReportGenerated(inspection, computeReportHash(inspection));
  return job.status === 'sent' ? markReportSent(inspection) : inspection;
}
