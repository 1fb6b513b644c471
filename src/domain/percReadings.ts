import type { Inspection, PercReading } from './inspection';
import {
  compareStrings,
  createRecord,
  createTimestamp,
  isLiveRecord,
  markDeletedById,
  updateRecordById,
} from './record';

export type PercReadingInput = Pick<PercReading, 'holeLabel' | 'minutes' | 'inches'>;

export function listPercReadings({ percReadings }: Pick<Inspection, 'percReadings'>) {
  return percReadings
    .filter(isLiveRecord)
    .sort((left, right) => compareStrings(left.createdAt + left.id, right.createdAt + right.id));
}

export function listPrintedPercReadings(inspection: Inspection): PercReading[] {
  return inspection.perc.isInReport ? listPercReadings(inspection) : [];
}

export function addPercReading(
  inspection: Inspection,
  id: string,
  input: PercReadingInput,
): Inspection {
  const createdAt = createTimestamp(inspection.percReadings.at(-1)?.createdAt);
  const reading = createRecord({ id, ...input, createdAt });
  return { ...inspection, percReadings: [...inspection.percReadings, reading] };
}

export function editPercReading(
  inspection: Inspection,
  id: string,
  input: PercReadingInput,
): Inspection {
  return { ...inspection, percReadings: updateRecordById(inspection.percReadings, id, input) };
}

export function deletePercReading(inspection: Inspection, id: string): Inspection {
  return { ...inspection, percReadings: markDeletedById(inspection.percReadings, id) };
}
