import { CONTENT_HEIGHT } from './layout/pageGeometry';
import { indexItemPages, paginateBlocks, type Page } from './layout/paginate';
import type { ReportImages, ReportInput } from './reportInput';
import { createAttentionSection } from './sections/attention';
import { createChecklistSections } from './sections/checklist';
import { createClosingSection } from './sections/closing';
import { createGlanceSection } from './sections/glance';
import { createOverview } from './sections/overview';
import { createPageHeader } from './sections/pageHeader';
import { createPercSection } from './sections/perc';
import { createSiteNotesSection, createSketchSection } from './sections/site';
import { createSystemSection } from './sections/system';

/** Lists the report's pages, each starting with its header. */
export function layoutReport(input: ReportInput, images: ReportImages): Page[] {
  const { inspection } = input;
  const headerHeight = createPageHeader(input, images, { pageNumber: 1, pageCount: 1 }).height;
  const overviewBlocks = createOverview(input);
  const laterBlocks = [
    ...createGlanceSection(inspection),
    ...createChecklistSections(inspection, images),
    ...createSystemSection(input),
    ...createPercSection(inspection),
    ...createSiteNotesSection(inspection),
    ...createSketchSection(inspection),
    ...createClosingSection(input, images),
  ];
  const paginateReport = (itemPages: ReadonlyMap<string, number>) =>
    paginateBlocks(
      [...overviewBlocks, ...createAttentionSection(inspection, itemPages), ...laterBlocks],
      CONTENT_HEIGHT - headerHeight,
    );

  // The first pass finds each item's page, and the second prints those numbers in the summary.
  const pages = paginateReport(indexItemPages(paginateReport(new Map())));
  return pages.map((blocks, index) => [
    createPageHeader(input, images, { pageNumber: index + 1, pageCount: pages.length }),
    ...blocks,
  ]);
}
