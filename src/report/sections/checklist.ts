import { listSections } from '@/domain/checklist';
import { listPrintedItemPhotos } from '@/domain/findings';
import type { ChecklistItem, Inspection } from '@/domain/inspection';
import { formatNumber } from '@/domain/numberInput';

import {
  arrangeColumns,
  EMPTY_BOX,
  frameBox,
  splitIntoChunks,
  stackBoxes,
  type Box,
  type Column,
} from '../layout/box';
import { CONTENT_WIDTH } from '../layout/pageGeometry';
import type { Block } from '../layout/paginate';
import { createLines, createText, listLines } from '../layout/text';
import { TEXT_STYLES } from '../layout/textStyles';
import { BADGE_WIDTH, createBadge } from '../parts/badge';
import { createPhoto, PHOTO_WIDTH } from '../parts/image';
import { createSection, LINES_PER_BLOCK, ROW_PADDING } from '../parts/section';
import type { ReportImages } from '../reportInput';

// An item is a badge column and three photo-wide columns. Its text takes those that the photos
// beside it leave, and the remaining photos take all three.
const COLUMN_COUNT = 3;
const GAP = (CONTENT_WIDTH - BADGE_WIDTH) / COLUMN_COUNT - PHOTO_WIDTH;
const TEXT_INSET = 6;
const MAX_NARROW_NOTE_LINES = 7;

function getSpanWidth(columnCount: number): number {
  return columnCount * (PHOTO_WIDTH + GAP) - GAP;
}

function getTextWidth(photoCountBeside: number): number {
  return getSpanWidth(COLUMN_COUNT - photoCountBeside) - TEXT_INSET;
}

/** A long note gets two columns and one photo beside it; a short note gets one and two. */
function countPhotosBeside(note: string, photoCount: number): number {
  if (photoCount < 2) return photoCount;
  return listLines(note, 'body', getTextWidth(2)).length > MAX_NARROW_NOTE_LINES ? 1 : 2;
}

function createItemTitle({ label, value, unit }: ChecklistItem, width: number): Box {
  const reading = value === null ? '' : `Measured: ${formatNumber(value)} ${unit ?? ''}`;
  const boxes = [createText(label, 'strong', width), createText(reading, 'panelBody', width)];
  return frameBox(stackBoxes(boxes), { top: 2 });
}

function toPhotoColumn(box: Box): Column {
  return { box, width: PHOTO_WIDTH };
}

/** A short row ends at the right margin, under the photos above it. */
function createPhotoRow(photoColumns: Column[]): Column[] {
  const spacers = Array.from({ length: COLUMN_COUNT - photoColumns.length }, () => EMPTY_BOX);
  const photos = photoColumns.map(({ box }) => frameBox(box, { top: GAP }));
  return [...spacers, ...photos].map(toPhotoColumn);
}

/** Splits the note's lines and the photos into rows. The page can break between any two rows. */
function listItemRows(item: ChecklistItem, photos: Box[]): Column[][] {
  const photoCountBeside = countPhotosBeside(item.note, photos.length);
  const textWidth = getTextWidth(photoCountBeside);
  const remainingLines = listLines(item.note, 'body', textWidth);
  const remainingPhotos = photos.map(toPhotoColumn);

  function takeTextRow(title: Box): Column[] {
    const photoColumns = remainingPhotos.splice(0, photoCountBeside);
    const photoHeight = Math.max(0, ...photoColumns.map((column) => column.box.height));
    // The lines reach past the photos, so the note runs on without a gap in the next row.
    const lineCount = Math.max(
      LINES_PER_BLOCK,
      Math.ceil((photoHeight + GAP - title.height) / TEXT_STYLES.body.lineHeight),
    );
    const leavesOneLine = remainingLines.length === lineCount + 1;
    const lines = remainingLines.splice(0, leavesOneLine ? lineCount + 1 : lineCount);
    const text = stackBoxes([title, createLines(lines, 'body')]);
    return [{ box: text, width: textWidth + TEXT_INSET }, ...photoColumns];
  }

  const rows = [takeTextRow(createItemTitle(item, textWidth))];
  while (remainingLines.length > 0) rows.push(takeTextRow(EMPTY_BOX));
  return [...rows, ...splitIntoChunks(remainingPhotos, COLUMN_COUNT).map(createPhotoRow)];
}

function createItemRow(badge: Box, columns: Column[]): Box {
  return arrangeColumns([{ box: badge, width: BADGE_WIDTH }, ...columns], { gap: GAP });
}

function createContinuation(item: ChecklistItem): Box {
  const width = getTextWidth(0);
  const label = frameBox(createText(`${item.label} (continued)`, 'strong', width), { top: 2 });
  return frameBox(createItemRow(createBadge(item.status), [{ box: label, width }]), {
    top: ROW_PADDING,
  });
}

function createItemBlocks(item: ChecklistItem, photos: Box[]): Block[] {
  const rows = listItemRows(item, photos);
  const continuation = rows.length > 1 ? createContinuation(item) : undefined;
  return rows.map((columns, index) => {
    const isFirst = index === 0;
    const isLast = index === rows.length - 1;
    const box = frameBox(createItemRow(isFirst ? createBadge(item.status) : EMPTY_BOX, columns), {
      top: isFirst ? ROW_PADDING : 0,
      bottom: isLast ? ROW_PADDING + 1 : 0,
      className: isLast ? 'rule' : '',
    });
    return isFirst ? { ...box, itemId: item.id } : { ...box, continuation };
  });
}

export function createChecklistSections(inspection: Inspection, images: ReportImages): Block[] {
  const createPhotos = (item: ChecklistItem) =>
    listPrintedItemPhotos(inspection, item.id).map((photo) => createPhoto(photo, images));

  return listSections(inspection)
    .flatMap(({ title, items }) =>
      createSection(
        title,
        items.flatMap((item) => createItemBlocks(item, createPhotos(item))),
      ),
    )
    .map((block) => ({ ...block, avoidsFirstPage: true }));
}
