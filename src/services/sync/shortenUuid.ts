/** Keeps the last 48 random bits. The cursor holds two such ids for every stored version. */
export function shortenUuid(uuid: string): string {
  return uuid.slice(-12);
}
