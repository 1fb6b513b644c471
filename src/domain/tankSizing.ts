import type { CodePack, TankFlowBand } from './codePack';
import { formatNumber, type NumberRules } from './numberInput';
import { formatCount } from './text';

export const BEDROOM_RULES: NumberRules = { maxDecimalPlaces: 0, min: 0, max: 99 };
export const DAILY_FLOW_RULES: NumberRules = {
  maxDecimalPlaces: 2,
  max: 100_000,
  allowsThousands: true,
};

interface TankSizeInput {
  bedrooms?: number | null;
  dailyFlowGpd?: number | null;
}

/** One lower bound on the capacity, with its arithmetic in the user's words. */
export interface SizingTerm {
  basis: 'bedrooms' | 'dailyFlow' | 'table';
  gallons: number;
  explanation: string;
}

export interface TankSize {
  requiredGallons: number;
  /** The smallest catalogue size that holds `requiredGallons`, or `null` when none does. */
  catalogueGallons: number | null;
  /** The largest of `terms`. */
  governingTerm: SizingTerm;
  terms: SizingTerm[];
}

/** Removes binary floating-point error, which could otherwise skip a catalogue size. */
function roundGallons(gallons: number): number {
  return Number(gallons.toFixed(6));
}

export function computeBandCapacity(band: TankFlowBand, flowGpd: number): number {
  return band.baseGallons + band.gallonsPerGpd * flowGpd;
}

function computeCapacity(pack: CodePack, flowGpd: number, flowText: string) {
  const band = pack.tankFlowBands?.find(({ maxFlowGpd }) => flowGpd <= (maxFlowGpd ?? Infinity));
  if (!band) {
    return {
      gallons: roundGallons(flowGpd * pack.retentionDays),
      explanation: `${flowText} × ${formatCount(pack.retentionDays, 'day')}`,
    };
  }

  const gallons = roundGallons(computeBandCapacity(band, flowGpd));
  if (band.gallonsPerGpd === 0) return { gallons, explanation: `Flow band for ${flowText}` };

  const baseText = band.baseGallons === 0 ? '' : `${formatNumber(band.baseGallons)} gal + `;
  return { gallons, explanation: `${baseText}${formatNumber(band.gallonsPerGpd)} × ${flowText}` };
}

function createBedroomsTerm(pack: CodePack, bedrooms: number): SizingTerm {
  const { baseFlowGpd = 0, flowPerBedroomGpd } = pack;
  const flowGpd = baseFlowGpd + bedrooms * flowPerBedroomGpd;
  const product = `${formatCount(bedrooms, 'bedroom')} × ${formatNumber(flowPerBedroomGpd)}`;
  const flowText =
    baseFlowGpd === 0
      ? `${product} gal/day`
      : `${formatNumber(flowGpd)} gal/day (${formatNumber(baseFlowGpd)} + ${product})`;
  return { basis: 'bedrooms', ...computeCapacity(pack, flowGpd, flowText) };
}

function createDailyFlowTerm(pack: CodePack, flowGpd: number): SizingTerm {
  const flowText = `${formatNumber(flowGpd)} gal/day`;
  return { basis: 'dailyFlow', ...computeCapacity(pack, flowGpd, flowText) };
}

/** Above the table its largest row still applies, so the requirement never falls. */
function createTableTerm(pack: CodePack, bedrooms: number | null): SizingTerm {
  const rows = [...pack.tankTable].sort((first, second) => first.bedrooms - second.bedrooms);
  const row = rows.find((candidate) => candidate.bedrooms >= (bedrooms ?? 0));
  if (!row) {
    const gallons = Math.max(...rows.map(({ minGallons }) => minGallons));
    return { basis: 'table', gallons, explanation: 'Largest size in the table' };
  }

  const explanation =
    bedrooms === null
      ? 'Smallest size in the table'
      : `Table minimum for ${formatCount(bedrooms, 'bedroom')}`;
  return { basis: 'table', gallons: row.minGallons, explanation };
}

export function computeTankSize(pack: CodePack, input: TankSizeInput): TankSize {
  const { bedrooms = null, dailyFlowGpd = null } = input;
  const terms = [createTableTerm(pack, bedrooms)];
  if (bedrooms !== null) terms.push(createBedroomsTerm(pack, bedrooms));
  if (dailyFlowGpd !== null) terms.push(createDailyFlowTerm(pack, dailyFlowGpd));

  const governingTerm = terms.reduce((largest, term) =>
    term.gallons > largest.gallons ? term : largest,
  );
  const adequateSizes = pack.catalogueSizes.filter((size) => size >= governingTerm.gallons);

  return {
    requiredGallons: governingTerm.gallons,
    catalogueGallons: adequateSizes.length === 0 ? null : Math.min(...adequateSizes),
    governingTerm,
    terms,
  };
}
