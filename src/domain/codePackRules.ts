import type { CodePack, TankFlowBand } from './codePack';
import { SYSTEM_TYPES } from './systemType';
import { computeBandCapacity } from './tankSizing';

// server/internal/codepack/rules.go has the same rules. Both run on server/testdata.

/** Reserved for the checklist items that an inspector adds. */
export const CUSTOM_KEY_PREFIX = 'custom.';

/** Absorbs floating-point error where two flow bands meet at the same capacity. */
const CAPACITY_TOLERANCE_GALLONS = 0.001;

interface RuleViolation {
  path: (string | number)[];
  message: string;
}

/** Checks the rules that span several fields. */
export function findRuleViolations(pack: CodePack): RuleViolation[] {
  return [
    ...checkTemplates(pack),
    ...checkTableRows(pack),
    ...checkTankTable(pack),
    ...checkFlowBands(pack.tankFlowBands ?? []),
  ];
}

function checkTemplates(pack: CodePack): RuleViolation[] {
  return SYSTEM_TYPES.flatMap((systemType) => {
    const keys = pack.systemTemplates[systemType].map((item) => item.key);
    const getPath = (index: number) => ['systemTemplates', systemType, index, 'key'];
    return [
      ...findDuplicateIndexes(keys).map((index) => ({
        path: getPath(index),
        message: 'must be unique within the template',
      })),
      ...findIndexes(keys, (key) => key.startsWith(CUSTOM_KEY_PREFIX)).map((index) => ({
        path: getPath(index),
        message: `must not start with the reserved prefix "${CUSTOM_KEY_PREFIX}"`,
      })),
    ];
  });
}

function checkTableRows({ setbacks, pumping, catalogueSizes }: CodePack): RuleViolation[] {
  const setbackKeys = setbacks.map((row) => `${row.component}:${row.feature}`);
  const pumpingKeys = pumping.map((row) => `${row.tankGallons}:${row.occupants}`);
  return [
    ...findDuplicateIndexes(setbackKeys).map((index) => ({
      path: ['setbacks', index],
      message: 'duplicates the feature and component of an earlier row',
    })),
    ...findDuplicateIndexes(pumpingKeys).map((index) => ({
      path: ['pumping', index],
      message: 'duplicates the tankGallons and occupants of an earlier row',
    })),
    ...findPairIndexes(catalogueSizes, (previous, size) => size <= previous).map((index) => ({
      path: ['catalogueSizes', index],
      message: 'must be greater than the previous size',
    })),
  ];
}

function checkTankTable({ tankTable }: CodePack): RuleViolation[] {
  return [
    ...findPairIndexes(tankTable, (previous, row) => row.bedrooms <= previous.bedrooms).map(
      (index) => ({
        path: ['tankTable', index, 'bedrooms'],
        message: 'must be greater than in the previous row',
      }),
    ),
    ...findPairIndexes(tankTable, (previous, row) => row.minGallons < previous.minGallons).map(
      (index) => ({
        path: ['tankTable', index, 'minGallons'],
        message: 'must not be less than in the previous row',
      }),
    ),
  ];
}

function checkFlowBands(bands: TankFlowBand[]): RuleViolation[] {
  return bands.flatMap((band, index) => {
    const violations: RuleViolation[] = [];
    const path = ['tankFlowBands', index];
    const limitPath = [...path, 'maxFlowGpd'];
    const isLast = index === bands.length - 1;
    if (isLast !== (band.maxFlowGpd === undefined)) {
      violations.push({ path: limitPath, message: 'must be set on every band except the last' });
    }
    if (band.baseGallons === 0 && band.gallonsPerGpd === 0) {
      violations.push({ path, message: 'baseGallons or gallonsPerGpd must be greater than 0' });
    }

    const previous = bands[index - 1];
    if (previous?.maxFlowGpd === undefined) return violations;
    const boundaryGpd = previous.maxFlowGpd;
    if (band.maxFlowGpd !== undefined && band.maxFlowGpd <= boundaryGpd) {
      violations.push({ path: limitPath, message: 'must be greater than in the previous band' });
    }
    const decreaseGallons =
      computeBandCapacity(previous, boundaryGpd) - computeBandCapacity(band, boundaryGpd);
    if (decreaseGallons > CAPACITY_TOLERANCE_GALLONS) {
      violations.push({ path, message: 'capacity must not be less than in the previous band' });
    }
    return violations;
  });
}

function findIndexes<T>(items: T[], matches: (item: T, index: number) => boolean): number[] {
  return items.flatMap((item, index) => (matches(item, index) ? [index] : []));
}

function findDuplicateIndexes(keys: string[]): number[] {
  return findIndexes(keys, (key, index) => keys.indexOf(key) < index);
}

/** Returns the index of the second item in each adjacent pair that matches. */
function findPairIndexes<T>(items: T[], matches: (previous: T, item: T) => boolean): number[] {
  return findIndexes(items, (item, index) => {
    const previous = items[index - 1];
    return previous !== undefined && matches(previous, item);
  });
}
