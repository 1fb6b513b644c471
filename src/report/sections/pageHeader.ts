import { splitAddress } from '@/domain/address';
import { arrangeColumns, frameBox, stackBoxes, type Box, type Column } from '../layout/box';
import { CONTENT_WIDTH } from '../layout/pageGeometry';
import { createText, listLines } from '../layout/text';
import type { TextStyleName } from '../layout/textStyles';
import { markup } from '../markup';
import { createPlaceholder } from '../parts/image';
import type { ReportImages, ReportInput } from '../reportInput';

export const LOGO_SIZE = { width: 96, height: 40 };
const COLUMN_GAP = 12;
const PAGE_LABEL_WIDTH = 160;
const MAX_COMPANY_LINES = 8;
const MAX_CONTACT_LINES = 4;

function createLogo(logoPath: string, images: ReportImages): Box {
  if (!images.has(logoPath)) return createPlaceholder('Logo', LOGO_SIZE);
  // The style sheet supplies the image, so the document holds its data once and not once a page.
  return { height: LOGO_SIZE.height, content: markup`<img class="logo" alt="">` };
}

function chooseCompanyStyle(company: string, width: number): TextStyleName {
  if (listLines(company, 'company', width).length === 1) return 'company';
  return listLines(company, 'strong', width).length <= 2 ? 'strong' : 'longCompany';
}

/** The text is measured for the widest logo, and moves left when the logo is narrower. */
function createCompanyColumn({ profile }: ReportInput, images: ReportImages): Column {
  const width = CONTENT_WIDTH - PAGE_LABEL_WIDTH - COLUMN_GAP;
  const textWidth = profile.logoPath ? width - LOGO_SIZE.width - COLUMN_GAP : width;
  const contacts = [`License ${profile.licenseNumber}`, profile.phone, profile.email];
  const companyStyle = chooseCompanyStyle(profile.company, textWidth);
  const text = stackBoxes([
    createText(profile.company, companyStyle, textWidth, MAX_COMPANY_LINES),
    createText(contacts.filter(Boolean).join(' · '), 'small', textWidth, MAX_CONTACT_LINES),
  ]);
  if (!profile.logoPath) return { box: text, width };

  const logo = createLogo(profile.logoPath, images);
  const height = Math.max(logo.height, text.height);
  const content = markup`<div class="brand" style="height:${height}px">${logo.content}${text.content}</div>`;
  return { box: { height, content }, width };
}

/** Its height does not depend on `pageNumber` or `pageCount`. */
export function createPageHeader(
  input: ReportInput,
  images: ReportImages,
  { pageNumber, pageCount }: { pageNumber: number; pageCount: number },
): Box {
  const { street } = splitAddress(input.inspection.details.address);
  const pageLabel = stackBoxes([
    createText(`Page ${pageNumber} of ${pageCount}`, 'smallStrong', PAGE_LABEL_WIDTH, 1),
    createText(street, 'small', PAGE_LABEL_WIDTH, 2),
  ]);
  const columns = [
    createCompanyColumn(input, images),
    { box: frameBox(pageLabel, { className: 'align-right' }), width: PAGE_LABEL_WIDTH },
  ];
  const row = arrangeColumns(columns, { gap: COLUMN_GAP, align: 'center' });
  return frameBox(frameBox(row, { bottom: 13, className: 'brand-rule' }), { bottom: 22 });
}
