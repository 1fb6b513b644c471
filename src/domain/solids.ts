import type { SystemDetails } from './inspection';

/** Pumping is due when sludge plus scum exceed this share of the liquid depth. */
export const PUMPING_THRESHOLD_PERCENT = 25;

const SMALLEST_PERCENT_ABOVE_THRESHOLD = PUMPING_THRESHOLD_PERCENT + 0.1;

export type TankReadings = Pick<SystemDetails, 'liquidDepthInches' | 'sludgeInches' | 'scumInches'>;

export interface Solids {
  liquidDepthInches: number;
  solidsInches: number;
  /** The liquid depth that the measured layers leave. */
  remainingInches: number;
  /** Rounded to one decimal, and above the threshold exactly when `isPumpingDue`. */
  percent: number;
  /** `false` does not mean that pumping is not due: the outlet clearances are not measured. */
  isPumpingDue: boolean;
}

/** Integers keep a sum such as 0.1 + 0.2 from crossing the threshold by floating-point error. */
function toThousandths(inches: number | null): number {
  return Math.round((inches ?? 0) * 1000);
}

export function hasSolidsAboveLiquid(readings: TankReadings): boolean {
  const { liquidDepthInches, sludgeInches, scumInches } = readings;
  if (liquidDepthInches === null) return false;
  return toThousandths(sludgeInches) + toThousandths(scumInches) > toThousandths(liquidDepthInches);
}

/** Returns `null` without a liquid depth and at least one layer, or for impossible readings. */
export function computeSolids(readings: TankReadings): Solids | null {
  const { liquidDepthInches, sludgeInches, scumInches } = readings;
  if (liquidDepthInches === null || liquidDepthInches <= 0) return null;
  if ((sludgeInches === null && scumInches === null) || hasSolidsAboveLiquid(readings)) return null;

  const depth = toThousandths(liquidDepthInches);
  const solids = toThousandths(sludgeInches) + toThousandths(scumInches);
  const isPumpingDue = solids * 100 > depth * PUMPING_THRESHOLD_PERCENT;
  const percent = Math.round((solids * 1000) / depth) / 10;

  return {
    liquidDepthInches,
    solidsInches: solids / 1000,
    remainingInches: (depth - solids) / 1000,
    percent: isPumpingDue ? Math.max(percent, SMALLEST_PERCENT_ABOVE_THRESHOLD) : percent,
    isPumpingDue,
  };
}
