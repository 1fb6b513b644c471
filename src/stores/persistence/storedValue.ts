import { z } from 'zod';

import type { KeyValueStore } from '@/services/keyValue/keyValueStore';

const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  formatVersion: z.literal(STORAGE_FORMAT_VERSION),
  value: z.unknown(),
});

export type ReadResult<T> =
  { status: 'valid'; value: T } | { status: 'missing' } | { status: 'invalid' };

export function encodeStoredValue(value: unknown): string {
  return JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value });
}

export function decodeStoredValue<T>(text: string | null, schema: z.ZodType<T>): ReadResult<T> {
  if (text === null) return { status: 'missing' };
  try {
    return { status: 'valid', value: schema.parse(envelopeSchema.parse(JSON.parse(text)).value) };
  } catch {
    return { status: 'invalid' };
  }
}

/** Rejects when the read itself fails, so that a caller never mistakes that for `missing`. */
export async function readStoredValue<T>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: z.ZodType<T>,
): Promise<ReadResult<T>> {
  return decodeStoredValue(await keyValueStore.getItem(key), schema);
}
