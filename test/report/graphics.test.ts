import * as fc from 'fast-check';

import { diagramColors } from '@/constants/theme';
import { SKETCH_SYMBOLS } from '@/domain/drawing';
import { renderAnnotationsSvg } from '@/report/graphics/annotationsSvg';
import { layoutLabels } from '@/report/graphics/sketchLabels';
import {
  getSymbolBox,
  measureOverlap,
  SKETCH_HEIGHT,
  SKETCH_WIDTH,
} from '@/report/graphics/sketchLayout';
import { renderSketchSvg } from '@/report/graphics/sketchSvg';
import { renderTankSvg } from '@/report/graphics/tankSvg';

const buildSymbol = (symbol, center, label) => ({ kind: 'symbol', symbol, center, label });

describe('tank', () => {
  const svg = renderTankSvg({ liquidDepthInches: 48, sludgeInches: 9, scumInches: 3 });
  const getLayerHeight = (color) => Number(svg.match(`height="([\\d.]+)" fill="${color}"`)[1]);

  test('layer heights are in proportion to the readings', () => {
    const scumHeight = getLayerHeight(diagramColors.scum);
    expect(getLayerHeight(diagramColors.sludge) / scumHeight).toBe(3);
    expect(getLayerHeight(diagramColors.water) / scumHeight).toBe(12);
  });

  test('each layer is labeled with its depth', () => {
    expect(svg).toMatch(/>Scum<.*>3 in<.*>Clear<.*>36 in<.*>Sludge<.*>9 in</);
  });

  test('there is no drawing without a liquid depth', () => {
    expect(renderTankSvg({ liquidDepthInches: null, sludgeInches: 9, scumInches: 3 })).toBeNull();
  });
});

describe('markup', () => {
  test('is drawn in the coordinates of the photo', () => {
    const annotations = [{ kind: 'circle', start: [0.25, 0.25], end: [0.75, 0.75] }];
    const svg = renderAnnotationsSvg({ width: 1200, height: 1600, annotations });
    expect(svg).toContain('viewBox="0 0 1200 1600"');
    expect(svg).toContain('<ellipse cx="600" cy="800" rx="300" ry="400">');
  });
});

describe('sketch', () => {
  test('is marked not to scale', () => {
    expect(renderSketchSvg([])).toContain('>Not to scale<');
  });

  test('a label is escaped', () => {
    const svg = renderSketchSvg([buildSymbol('tank', [0.5, 0.5], '<b> & "x"')]);
    expect(svg).toContain('>&lt;b&gt; &amp; &quot;x&quot;<');
  });

  test('labels of adjacent symbols do not overlap', () => {
    const [first, second] = layoutLabels([
      buildSymbol('tank', [0.45, 0.5], 'Septic tank 1'),
      buildSymbol('tank', [0.6, 0.5], 'Septic tank 2'),
    ]);
    expect(measureOverlap(first.box, second.box)).toBe(0);
  });

  test('no symbol or label leaves the sketch', () => {
    const coordinate = fc.double({ min: 0, max: 1, noNaN: true });
    const point = fc.tuple(coordinate, coordinate);
    const label = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant('W'.repeat(200)));
    const symbol = fc.constantFrom(...SKETCH_SYMBOLS);
    const element = fc.oneof(
      fc.record({ kind: fc.constant('symbol'), symbol, center: point, label }),
      fc.record({ kind: fc.constant('line'), start: point, end: point, label }),
    );

    fc.assert(
      fc.property(fc.array(element), (elements) => {
        const boxes = [
          ...elements.filter(({ kind }) => kind === 'symbol').map(getSymbolBox),
          ...layoutLabels(elements).map(({ box }) => box),
        ];
        return boxes.every(
          ({ x, y, width, height }) =>
            Math.min(x, SKETCH_WIDTH - x) >= width / 2 &&
            Math.min(y, SKETCH_HEIGHT - y) >= height / 2,
        );
      }),
      { seed: 7 },
    );
  });
});
