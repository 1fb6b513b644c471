import type { CodePack } from './codePack';
import type { SystemDetails } from './inspection';
import { formatNumber } from './numberInput';
import { findPumpingInterval } from './pumping';
import type { SyncedRecord } from './record';
import { computeSolids, PUMPING_THRESHOLD_PERCENT, type TankReadings } from './solids';
import { computeTankSize } from './tankSizing';
import { formatCount } from './text';

export type SystemValues = Omit<SystemDetails, keyof SyncedRecord>;

interface SystemFact {
  label: string;
  value: string;
}

/** Informs the inspector and the client. It never sets an item's status. */
export interface SystemInsight {
  title: string;
  text: string;
  isWarning: boolean;
  /** True when the text quotes a pack table whose `isVerified` is false. */
  hasUnverifiedFigure?: boolean;
}

function formatQuantity(value: number | null, unit: string): string {
  return value === null ? '' : `${formatNumber(value)} ${unit}`;
}

/** Lists only the values that were entered. */
export function listSystemFacts(system: SystemValues): SystemFact[] {
  return [
    { label: 'Bedrooms', value: String(system.bedrooms ?? '') },
    { label: 'Occupants', value: String(system.occupants ?? '') },
    { label: 'Tank capacity', value: formatQuantity(system.tankGallons, 'gal') },
    { label: 'Tank material', value: system.tankMaterial },
    { label: 'Year installed', value: String(system.yearInstalled ?? '') },
    { label: 'Last pumped', value: system.lastPumped },
    { label: 'Permit number', value: system.permitNumber },
    { label: 'Weather', value: system.weather },
    { label: 'Liquid depth', value: formatQuantity(system.liquidDepthInches, 'in') },
    { label: 'Sludge', value: formatQuantity(system.sludgeInches, 'in') },
    { label: 'Scum', value: formatQuantity(system.scumInches, 'in') },
  ].filter((fact) => fact.value.trim() !== '');
}

function describeMeasuredLayers({ sludgeInches, scumInches }: TankReadings): string {
  if (scumInches === null) return 'Sludge alone (scum not measured) fills';
  if (sludgeInches === null) return 'Scum alone (sludge not measured) fills';
  return 'Sludge and scum fill';
}

export function createSolidsInsight(readings: TankReadings): SystemInsight | null {
  const solids = computeSolids(readings);
  if (!solids) return null;

  const share = `${solids.percent}% solids`;
  const measurement =
    `${describeMeasuredLayers(readings)} ${formatNumber(solids.solidsInches)} in of the ` +
    `${formatNumber(solids.liquidDepthInches)} in liquid depth.`;
  const rule = `Pumping is due above ${PUMPING_THRESHOLD_PERCENT}%`;

  return solids.isPumpingDue
    ? { title: `${share}: pumping is due`, text: `${measurement} ${rule}.`, isWarning: true }
    : {
        title: share,
        text: `${measurement} ${rule}, or sooner if either layer is close to the outlet.`,
        isWarning: false,
      };
}

function createCapacityInsight(system: SystemValues, pack: CodePack): SystemInsight | null {
  const { bedrooms, tankGallons } = system;
  if (bedrooms === null || tankGallons === null) return null;

  const { requiredGallons } = computeTankSize(pack, { bedrooms });
  const isUndersized = tankGallons < requiredGallons;
  return {
    title: isUndersized
      ? `Tank is ${formatNumber(requiredGallons - tankGallons)} gal under the required size`
      : 'Tank meets the required size',
    text:
      `The ${pack.name} code pack calls for a ${formatNumber(requiredGallons)} gal septic tank for ` +
      `${formatCount(bedrooms, 'bedroom')}, and this one holds ${formatNumber(tankGallons)} gal.`,
    isWarning: isUndersized,
    hasUnverifiedFigure: !pack.sources.tankSizing.isVerified,
  };
}

function createIntervalInsight(system: SystemValues, pack: CodePack): SystemInsight | null {
  const { occupants, tankGallons } = system;
  if (occupants === null || tankGallons === null) return null;

  const row = findPumpingInterval(pack, { tankGallons, occupants });
  if (!row) {
    return {
      title: 'No pumping interval listed',
      text: `The table does not cover ${formatCount(occupants, 'occupant')} on a ${formatNumber(tankGallons)} gal tank.`,
      isWarning: false,
    };
  }

  const sizeNote = row.tankGallons === tankGallons ? '' : ' (the next smaller listed size)';
  return {
    title: `Estimated pumping interval: ${formatCount(row.yearsInterval, 'year')}`,
    text:
      `For ${formatCount(occupants, 'occupant')} on a ${formatNumber(row.tankGallons)} gal tank` +
      `${sizeNote}, with no garbage disposal. General advice is to pump at least every 3 to 5 years.`,
    isWarning: false,
    hasUnverifiedFigure: !pack.sources.pumping.isVerified,
  };
}

/** Without `pack`, only the solids insight is available. */
export function listSystemInsights(
  system: SystemValues,
  pack: CodePack | undefined,
): SystemInsight[] {
  const packInsights = pack
    ? [createCapacityInsight(system, pack), createIntervalInsight(system, pack)]
    : [];
  return [createSolidsInsight(system), ...packInsights].filter((insight) => insight !== null);
}

/** The one sentence that follows `insights` on screen and in the report, or '' when none applies. */
export function getInsightCaveat(insights: SystemInsight[]): string {
  return insights.some((insight) => insight.hasUnverifiedFigure)
    ? 'Required sizes and pumping intervals are guidance that has not been checked against the ' +
        'published rules. Confirm them with the local permitting office before acting on them.'
    : '';
}
