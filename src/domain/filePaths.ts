import { z } from 'zod';

/** Every path is relative to the documents directory, whose absolute path changes on iOS. */
export const INSPECTIONS_DIRECTORY = 'inspections';
export const PROFILE_DIRECTORY = 'profile';
/** PDFs can be generated again, so backup and sync leave this directory out. */
export const REPORTS_DIRECTORY = 'reports';

/** An image that a record refers to. Images are immutable: new content gets a new path. */
export const imagePathSchema = z
  .string()
  .regex(/^(inspections\/[A-Za-z0-9-]+|profile)\/[A-Za-z0-9-]+\.(jpg|png)$/);

export function getInspectionDirectory(inspectionId: string): string {
  return `${INSPECTIONS_DIRECTORY}/${inspectionId}`;
}

export function getReportDirectory(inspectionId: string): string {
  return `${REPORTS_DIRECTORY}/${inspectionId}`;
}
