import * as fc from 'fast-check';

import { computeSolids } from '@/domain/solids';
import { getInsightCaveat, listSystemFacts, listSystemInsights } from '@/domain/systemSummary';

import { buildInspection, genericPack } from '../support/builders';

const buildSystem = (values = {}) => ({ ...buildInspection().system, ...values });
const buildReadings = (liquidDepthInches, sludgeInches, scumInches) =>
  buildSystem({ liquidDepthInches, sludgeInches, scumInches });

describe('solids', () => {
  test('12 in of solids in 48 in is 25%, which does not raise the flag', () => {
    expect(computeSolids(buildReadings(48, 9, 3))).toMatchObject({
      percent: 25,
      isPumpingDue: false,
    });
  });

  test('a share that would round down to 25% shows as 25.1% with the flag', () => {
    expect(computeSolids(buildReadings(48, 9.01, 3))).toMatchObject({
      percent: 25.1,
      isPumpingDue: true,
    });
  });

  test('floating-point error does not raise the flag', () => {
    expect(computeSolids(buildReadings(1.2, 0.1, 0.2)).isPumpingDue).toBe(false);
  });

  test('the percentage shown exceeds 25 exactly when the flag is raised', () => {
    const depth = fc.integer({ min: 2000, max: 24_000 });
    fc.assert(
      fc.property(depth, fc.integer({ min: -20, max: 20 }), (depthHundredths, offset) => {
        const sludgeInches = (Math.round(depthHundredths / 4) + offset) / 100;
        const solids = computeSolids(buildReadings(depthHundredths / 100, sludgeInches, 0));
        expect(solids.percent > 25).toBe(solids.isPumpingDue);
      }),
      { seed: 7 },
    );
  });

  test.each([
    ['no liquid depth', buildReadings(null, 9, 3)],
    ['no layer', buildReadings(48, null, null)],
    ['solids deeper than the liquid', buildReadings(48, 40, 9)],
  ])('there is no percentage with %s', (_, readings) => {
    expect(computeSolids(readings)).toBeNull();
  });
});

describe('facts', () => {
  test('only entered values are listed, including zero', () => {
    expect(listSystemFacts(buildSystem({ tankGallons: 1250, scumInches: 0 }))).toEqual([
      { label: 'Tank capacity', value: '1,250 gal' },
      { label: 'Scum', value: '0 in' },
    ]);
  });
});

describe('insights', () => {
  test('solids above 25% warn that pumping is due', () => {
    expect(listSystemInsights(buildReadings(48, 12, 3), undefined)).toMatchObject([
      { title: '31.3% solids: pumping is due', isWarning: true },
    ]);
  });

  test('low solids say that pumping can still be due', () => {
    const [insight] = listSystemInsights(buildReadings(48, 2, 1), undefined);
    expect(insight.text).toContain('or sooner if either layer is close to the outlet');
  });

  test('a percentage from one layer names the layer that was not measured', () => {
    const [insight] = listSystemInsights(buildReadings(48, 20, null), undefined);
    expect(insight.text).toContain('scum not measured');
  });

  test('a tank below the requirement warns with the shortfall', () => {
    const system = buildSystem({ bedrooms: 4, tankGallons: 1000 });
    expect(listSystemInsights(system, genericPack)).toMatchObject([
      { title: 'Tank is 200 gal under the required size', isWarning: true },
    ]);
  });

  test('a tank of exactly the required size does not warn', () => {
    const system = buildSystem({ bedrooms: 4, tankGallons: 1200 });
    expect(listSystemInsights(system, genericPack)).toMatchObject([{ isWarning: false }]);
  });

  test('the pumping interval comes from the table', () => {
    const system = buildSystem({ occupants: 4, tankGallons: 1000 });
    expect(listSystemInsights(system, genericPack)).toMatchObject([
      { title: 'Estimated pumping interval: 2.6 years' },
    ]);
  });

  test('a household outside the table gets no interval', () => {
    const system = buildSystem({ occupants: 12, tankGallons: 1000 });
    expect(listSystemInsights(system, genericPack)).toMatchObject([
      { title: 'No pumping interval listed' },
    ]);
  });

  test('a figure from an unverified table gets the caveat', () => {
    const system = buildSystem({ bedrooms: 4, tankGallons: 1000 });
    expect(getInsightCaveat(listSystemInsights(system, genericPack))).toContain('not been checked');
  });

  test('measured depths alone get no caveat', () => {
    expect(getInsightCaveat(listSystemInsights(buildReadings(48, 9, 3), genericPack))).toBe('');
  });

  test('without the pack, capacity and interval are left out', () => {
    const system = buildSystem({ bedrooms: 4, occupants: 4, tankGallons: 1000 });
    expect(listSystemInsights(system, undefined)).toEqual([]);
  });
});
