export const DISCLAIMER =
  'Tankside is a documentation and reference tool only. It does not replace licensing or local ' +
  'requirements. Sizing values are typical guidance, and local code governs.';

/** Example: `1 photo`, `2 photos`. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatFileSize(byteCount: number): string {
  if (byteCount < 999_500) return `${Math.max(1, Math.round(byteCount / 1e3))} KB`;
  if (byteCount < 999_950_000) return `${(byteCount / 1e6).toFixed(1)} MB`;
  return `${(byteCount / 1e9).toFixed(1)} GB`;
}

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Drops case, accents and apostrophes, and turns other punctuation into single spaces. */
export function normalizeSearchText(text: string): string {
  return removeAccents(text)
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[\s.,#-]+/g, ' ')
    .trim();
}

/** Splits `418 Cedar Hollow Rd, Dripping Springs, TX` at its first comma or line break. */
export function splitAddress(address: string): { street: string; locality: string } {
  const separatorIndex = address.search(/[,\n]/);
  if (separatorIndex <= 0) return { street: address, locality: '' };
  return {
    street: address.slice(0, separatorIndex).trim(),
    locality: address.slice(separatorIndex + 1).trim(),
  };
}
