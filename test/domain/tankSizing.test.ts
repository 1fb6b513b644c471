import * as fc from 'fast-check';

import { computeTankSize } from '@/domain/tankSizing';

import { GENERIC_PACK } from '../../code-packs/jurisdictions/generic';
import { TEXAS_PACK } from '../../code-packs/jurisdictions/texas';
import { PACK_FILES } from '../../code-packs/packFiles';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 1000 };

test.each([
  [{ bedrooms: 2 }, 1000, 1000, 'Table minimum for 2 bedrooms'],
  [{ bedrooms: 7 }, 2100, 2500, '7 bedrooms × 150 gal/day × 2 days'],
  [{ bedrooms: 11 }, 3300, null, '11 bedrooms × 150 gal/day × 2 days'],
  [{ dailyFlowGpd: 100 }, 1000, 1000, 'Smallest size in the table'],
  [{ bedrooms: 3, dailyFlowGpd: 1200 }, 2400, 2500, '1,200 gal/day × 2 days'],
])('Generic, %j, requires %d gallons', (input, requiredGallons, catalogueGallons, explanation) => {
  expect(computeTankSize(GENERIC_PACK, input)).toMatchObject({
    requiredGallons,
    catalogueGallons,
    governingTerm: { explanation },
  });
});

test.each([
  [{ bedrooms: 1 }, 750],
  [{ bedrooms: 6 }, 1312.5],
  [{ dailyFlowGpd: 250 }, 750],
  [{ dailyFlowGpd: 251 }, 1000],
  [{ dailyFlowGpd: 500 }, 1250],
  [{ dailyFlowGpd: 501 }, 1252.5],
  [{ dailyFlowGpd: 1200 }, 2650],
  [{ dailyFlowGpd: 1000.01 }, 2500.0075],
])('Texas, %j, requires %d gallons', (input, expected) => {
  expect(computeTankSize(TEXAS_PACK, input).requiredGallons).toBe(expected);
});

describe.each(PACK_FILES)('$pack.name', ({ pack }) => {
  const bedroomsArbitrary = fc.integer({ min: 1, max: 30 });
  const flowArbitrary = fc.integer({ min: 1, max: 200_000 }).map((hundredths) => hundredths / 100);
  const computeGallons = (bedrooms: number | null, dailyFlowGpd: number | null) =>
    computeTankSize(pack, { bedrooms, dailyFlowGpd }).requiredGallons;

  test('the requirement never falls as bedrooms rise', () => {
    fc.assert(
      fc.property(bedroomsArbitrary, fc.option(flowArbitrary), (bedrooms, flow) => {
        expect(computeGallons(bedrooms + 1, flow)).toBeGreaterThanOrEqual(
          computeGallons(bedrooms, flow),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the requirement never falls as flow rises', () => {
    fc.assert(
      fc.property(
        fc.option(bedroomsArbitrary),
        flowArbitrary,
        flowArbitrary,
        (bedrooms, flow, increase) => {
          expect(computeGallons(bedrooms, flow + increase)).toBeGreaterThanOrEqual(
            computeGallons(bedrooms, flow),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('the catalogue size is the first that holds the requirement', () => {
    fc.assert(
      fc.property(flowArbitrary, (dailyFlowGpd) => {
        const { requiredGallons, catalogueGallons } = computeTankSize(pack, { dailyFlowGpd });
        expect(catalogueGallons).toBe(
          pack.catalogueSizes.find((size) => size >= requiredGallons) ?? null,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
