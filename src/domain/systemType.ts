import { z } from 'zod';

export const SYSTEM_TYPES = [
  'gravity',
  'pump',
  'aerobic',
  'mound',
  'drip',
  'lowPressure',
  'other',
] as const;

export const systemTypeSchema = z.enum(SYSTEM_TYPES);
export type SystemType = z.infer<typeof systemTypeSchema>;

export const SYSTEM_TYPE_LABELS: Record<SystemType, string> = {
  gravity: 'Gravity',
  pump: 'Pump',
  aerobic: 'Aerobic',
  mound: 'Mound',
  drip: 'Drip',
  lowPressure: 'Low pressure',
  other: 'Other',
};
