/** Lists those of `keys` that start with `prefix`, without it. */
export function listKeySuffixes(keys: readonly string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
