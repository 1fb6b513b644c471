import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { compareStrings } from './record';

const HASH_LENGTH = 32;

function sortObjectKeys(_key: string, value: unknown): unknown {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([left], [right]) => compareStrings(left, right)),
  );
}

/** JSON with sorted keys: equal values give equal text on every device. */
export function serializeCanonically(value: unknown): string {
  return JSON.stringify(value, sortObjectKeys);
}

export function computeHash(value: unknown): string {
  const digest = sha256(utf8ToBytes(serializeCanonically(value)));
  return bytesToHex(digest).slice(0, HASH_LENGTH);
}
