import type { CodePack } from './codePack';

export type PumpingRow = CodePack['pumping'][number];

/**
 * Returns the table row for `occupants` and the largest listed tank that does not exceed
 * `tankGallons`, so an unlisted size gets the shorter interval. `null` outside the table.
 */
export function findPumpingInterval(
  pack: CodePack,
  { tankGallons, occupants }: { tankGallons: number; occupants: number },
): PumpingRow | null {
  const rows = pack.pumping
    .filter((row) => row.occupants === occupants && row.tankGallons <= tankGallons)
    .sort((first, second) => second.tankGallons - first.tankGallons);
  return rows[0] ?? null;
}

/** The distinct values of one column of the pumping table, in ascending order. */
export function listPumpingValues(pack: CodePack, column: 'tankGallons' | 'occupants'): number[] {
  const values = new Set(pack.pumping.map((row) => row[column]));
  return [...values].sort((first, second) => first - second);
}
