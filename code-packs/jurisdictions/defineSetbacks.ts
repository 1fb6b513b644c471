import type { Setback } from '@/domain/codePack';

type Distance = number | Pick<Setback, 'distanceFt' | 'note'>;

/** Marks a distance that no document confirms. The Reference tab shows the note. */
export function markUnconfirmed(distanceFt: number): Distance {
  return { distanceFt, note: 'Unconfirmed' };
}

/** Flattens a table of feature, component and distance in feet. */
export function defineSetbacks(
  table: Record<string, Partial<Record<Setback['component'], Distance>>>,
): Setback[] {
  return Object.entries(table).flatMap(([feature, distances]) =>
    (['tank', 'field', 'spray'] as const).flatMap((component) => {
      const distance = distances[component];
      if (distance === undefined) return [];
      const values = typeof distance === 'number' ? { distanceFt: distance } : distance;
      return { feature, component, ...values };
    }),
  );
}
