import type { Block, Page } from './layout/paginate';
import { layoutReport } from './layoutReport';
import { markup, trustMarkup, type Markup } from './markup';
import type { ReportImages, ReportInput } from './reportInput';
import { REPORT_TITLE } from './sections/overview';
import { createStyleSheet, PREVIEW_WIDTH } from './styleSheet';

interface RenderedReport {
  html: string;
  pageCount: number;
}

function renderBlock({ height, spaceBefore = 0, content }: Block): Markup {
  const style = `height:${height}px;margin-top:${spaceBefore}px`;
  return markup`<div class="block" style="${style}">${content}</div>\n`;
}

function renderPage(page: Page): Markup {
  return markup`<section class="page"><div class="blocks">\n${page.map(renderBlock)}</div></section>\n`;
}

/** A self-contained document without scripts, for both the printer and the preview. */
export function renderReport(input: ReportInput, images: ReportImages): RenderedReport {
  const { inspection, profile } = input;
  const pages = layoutReport(input, images);
  const styleSheet = createStyleSheet(profile.logoPath ? images.get(profile.logoPath) : undefined);
  const document = markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${PREVIEW_WIDTH}">
<meta name="color-scheme" content="only light">
<meta name="format-detection" content="telephone=no,email=no,address=no,date=no">
<title>${REPORT_TITLE}: ${inspection.details.address}</title>
<style>${trustMarkup(styleSheet)}</style>
</head>
<body>
${pages.map(renderPage)}</body>
</html>
`;
  return { html: document.source, pageCount: pages.length };
}
