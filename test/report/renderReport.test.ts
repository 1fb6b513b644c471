import { listApplicableItems } from '@/domain/checklist';
import { applyTemplate, editItem, getItemId } from '@/domain/checklistEdits';
import type { Inspection } from '@/domain/inspection';
import { editRecord } from '@/domain/inspectionEdits';
import { DISCLAIMER } from '@/domain/text';
import { CONTENT_HEIGHT } from '@/report/layout/pageGeometry';
import { layoutReport } from '@/report/layoutReport';
import { renderReport } from '@/report/renderReport';
import type { ReportInput } from '@/report/reportInput';
import { texasPack } from '../support/builders';

import { fillEveryField, HARD_CASES } from './hardCases';
import {
  addLidPhoto,
  addLidPhotos,
  answerAllItems,
  answerLidItem,
  createDataUri,
  createFullInspection,
  createImages,
  createInput,
  createNumberedText,
  createUnansweredInspection,
  LID_ITEM_ID,
  LID_ITEM_LABEL,
} from './reportInputs';

function renderHtml(input: ReportInput): string {
  return renderReport(input, createImages(input)).html;
}

function listPageTexts(html: string): string[] {
  return html
    .split('<section class="page">')
    .slice(1)
    .map((page) =>
      page
        .replace(/<[^>]+>/g, ' ')
        .replace(/\s+/g, ' ')
        .trim(),
    );
}

const printPages = (inspection: Inspection) => listPageTexts(renderHtml(createInput(inspection)));
const printText = (inspection: Inspection) => printPages(inspection).join(' ');

function renderLidBlock(inspection: Inspection): string | undefined {
  const input = createInput(inspection);
  const blocks = layoutReport(input, createImages(input)).flat();
  return blocks.find((block) => block.itemId === LID_ITEM_ID)?.content.source;
}

describe('page 1', () => {
  test.each([
    '418 Cedar Hollow Rd Dripping Springs, TX 78620',
    'Overall result Fail',
    'Client Marisol Peña',
    'Inspected January 8, 2027',
    'Inspector Dana Whitfield',
    'GPS position 30.190200, -98.086700 (±4 m)',
    'Code pack Texas 2027.1',
    'Next service due May 8, 2027',
    '42 Pass 2 Concern 1 Fail 1 N/A',
    'Septic tank Fail Treatment unit Pass',
  ])('prints "%s"', (expectedText) => {
    expect(printPages(createFullInspection())[0]).toContain(expectedText);
  });

  test('lists a failure before an earlier concern', () => {
    const motorId = getItemId('test', 'pump.motor');
    const inspection = editItem(answerLidItem({ status: 'concern' }), motorId, { status: 'fail' });

    expect(printPages(inspection)[0]).toMatch(/Fail Pump runs .* Concern Lids secure/);
  });

  test('prints an override with its reason and what the items gave', () => {
    const inspection = editRecord(answerLidItem({ status: 'fail' }), 'verdict', {
      override: { result: 'pass', reason: 'Lid replaced on site.' },
    });

    expect(printPages(inspection)[0]).toContain(
      'Overall result Pass The inspector set the result to Pass. The checklist items gave Fail. Reason: Lid replaced on site.',
    );
  });

  test('counts unanswered items as not inspected', () => {
    expect(printPages(answerLidItem({ status: 'unanswered' }))[0]).toContain('1 Not inspected');
  });

  test('names the right page for every finding when the summary takes several pages', () => {
    const inspection = answerAllItems({ status: 'fail' });
    const pages = printPages(inspection);

    for (const { label } of listApplicableItems(inspection)) {
      const printedLabel = label.replace("'", '&#39;');
      const pageNumber = pages.findLastIndex((text) => text.includes(printedLabel)) + 1;
      expect(pages.join(' ')).toContain(`${printedLabel} Page ${pageNumber} `);
    }
  });
});

describe('checklist', () => {
  test('prints an unanswered item as not inspected', () => {
    expect(printText(createUnansweredInspection())).toContain(`Not inspected ${LID_ITEM_LABEL}`);
  });

  test('prints a value with its unit', () => {
    expect(printText(createFullInspection())).toContain('Measured: 0.4 mg/L');
  });

  test('prints a custom item at the end of its section', () => {
    expect(printText(createFullInspection())).toContain('drains away from the system Septic tank');
  });

  test('leaves out the items of another system type', () => {
    expect(printText(applyTemplate(answerLidItem(), texasPack, 'gravity'))).not.toContain(
      'Aerator',
    );
  });

  test('repeats the item above a note that continues on the next page', () => {
    const text = printText(answerLidItem({ note: createNumberedText(5000) }));

    expect(text).toContain(`Septic tank (continued) Pass ${LID_ITEM_LABEL} (continued)`);
  });
});

describe('photos', () => {
  test('prints two photos in the row of their item', () => {
    const block = renderLidBlock(addLidPhotos(answerLidItem(), 2));

    expect(block).toContain(createDataUri('inspections/test/photo-1.jpg'));
    expect(block).toContain(createDataUri('inspections/test/photo-2.jpg'));
  });

  test('prints each of 20 photos once', () => {
    const html = renderHtml(createInput(addLidPhotos(answerLidItem(), 20)));

    expect(html.match(/<figure class="photo"/g)).toHaveLength(20);
  });

  test('keeps the proportions of a tall photo', () => {
    const inspection = addLidPhoto(answerLidItem(), { width: 400, height: 1600 });

    expect(renderLidBlock(inspection)).toContain('width:65px;height:259px');
  });

  test('prints the caption', () => {
    expect(printText(addLidPhoto(answerLidItem(), { caption: 'East lid' }))).toContain('East lid');
  });

  test('lays markup over the photo as vectors', () => {
    const inspection = addLidPhoto(answerLidItem(), {
      annotations: [{ kind: 'circle', start: [0.2, 0.2], end: [0.6, 0.6] }],
    });

    expect(renderLidBlock(inspection)).toMatch(/<img [^>]+><svg .*<ellipse/);
  });

  test('leaves out a photo that is not in the report', () => {
    expect(renderLidBlock(addLidPhoto(answerLidItem(), { isInReport: false }))).not.toContain(
      '<img',
    );
  });

  test.each(['Photo', 'Signature', 'Logo'])('prints a placeholder for a missing %s', (subject) => {
    const { html } = renderReport(createInput(createFullInspection()), new Map());

    expect(html).toContain(`${subject} not available`);
  });
});

describe('optional sections', () => {
  test.each([
    'Average 7.0 minutes per inch Slowest 10.4 minutes per inch',
    'C 30 2 7/8 10.4',
    'Site notes The tank is 18 ft south',
    'Tank capacity 1,000 gal',
    'pumping is due',
    'Site sketch (not to scale)',
  ])('prints "%s"', (expectedText) => {
    expect(printText(createFullInspection())).toContain(expectedText);
  });

  test('prints none of them for an inspection without their data', () => {
    expect(printText(answerLidItem())).not.toMatch(/Percolation|Site notes|Site sketch|System det/);
  });

  test('leaves out perc readings that are not in the report', () => {
    const inspection = editRecord(createFullInspection(), 'perc', { isInReport: false });

    expect(printText(inspection)).not.toContain('Percolation');
  });
});

describe('last page', () => {
  const clientSignature = createDataUri('inspections/test/client-signature.png');

  test('prints a signature given for the current findings', () => {
    expect(renderHtml(createInput(createFullInspection()))).toContain(clientSignature);
  });

  test("leaves out a client's signature given before the findings changed", () => {
    const inspection = editItem(createFullInspection(), LID_ITEM_ID, { status: 'fail' });

    expect(renderHtml(createInput(inspection))).not.toContain(clientSignature);
  });

  test('ends with the pack, its notice and the disclaimer', () => {
    const input = {
      ...createInput(answerLidItem()),
      pack: { ...texasPack, notice: 'Draft values.' },
    };

    expect(listPageTexts(renderHtml(input)).at(-1)?.split('Written under ')[1]).toBe(
      `the Texas code pack, version 2027.1. Draft values. ${DISCLAIMER}`,
    );
  });

  test('prints the recorded pack version when the pack is not on the device', () => {
    const inspection = editRecord(answerLidItem(), 'details', { codePackVersion: '2031.4' });

    expect(renderHtml({ ...createInput(inspection), pack: undefined })).toContain('version 2031.4');
  });
});

describe('document', () => {
  test("never turns users' text into an element or an attribute", () => {
    const html = renderHtml(fillEveryField('"><script onload="run()">'));

    expect(html).not.toMatch(/<script|onload="/);
  });

  test('holds the logo once, whatever the page count', () => {
    const html = renderHtml(createInput(createFullInspection()));

    expect(html.split(createDataUri('profile/sample-logo.png'))).toHaveLength(2);
  });

  test.each(Object.entries(HARD_CASES))('overfills no page with %s', (_name, createCaseInput) => {
    const input = createCaseInput();
    const pageHeights = layoutReport(input, createImages(input)).map((page) =>
      page.reduce((sum, block) => sum + block.height + (block.spaceBefore ?? 0), 0),
    );

    expect(Math.max(...pageHeights)).toBeLessThanOrEqual(CONTENT_HEIGHT);
  });
});
