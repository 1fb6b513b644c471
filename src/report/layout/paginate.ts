import { sumHeights, type Box } from './box';

/** The unit of pagination: a page break never falls inside a block. */
export interface Block extends Box {
  /** Dropped at the top of a page. */
  spaceBefore?: number;
  keepsWithNext?: boolean;
  /** Printed above the block when it opens a page, to say what the block continues. */
  continuation?: Box;
  /** Moves the block to page 2 when it would fall on page 1. */
  avoidsFirstPage?: boolean;
  /** The checklist item that starts in this block. */
  itemId?: string;
}

export type Page = Block[];

function measureBlocks(blocks: Block[]): number {
  return sumHeights(blocks) + blocks.reduce((sum, block) => sum + (block.spaceBefore ?? 0), 0);
}

function openPage(block: Block): Page {
  const topBlock = { ...block, spaceBefore: 0 };
  return block.continuation ? [block.continuation, topBlock] : [topBlock];
}

/** The block at `startIndex` and those that must share its page. */
function listKeptBlocks(blocks: Block[], startIndex: number): Block[] {
  let endIndex = startIndex;
  while (blocks[endIndex]?.keepsWithNext) endIndex += 1;
  return blocks.slice(startIndex, endIndex + 1);
}

/** Fills pages in order. Blocks kept together are separated only when no page could hold them. */
export function paginateBlocks(blocks: Block[], pageHeight: number): Page[] {
  const pages: Page[] = [];
  blocks.forEach((block, index) => {
    const page = pages.at(-1);
    const isKeptWithPrevious = blocks[index - 1]?.keepsWithNext;
    const requiredHeight = measureBlocks(
      isKeptWithPrevious ? [block] : listKeptBlocks(blocks, index),
    );
    const isPageAvoided = block.avoidsFirstPage && pages.length === 1;
    if (page && !isPageAvoided && measureBlocks(page) + requiredHeight <= pageHeight) {
      page.push(block);
    } else {
      pages.push(openPage(block));
    }
  });
  return pages;
}

/** Maps each checklist item's id to the number of the page on which it starts. */
export function indexItemPages(pages: Page[]): Map<string, number> {
  return new Map(
    pages.flatMap((page, pageIndex) =>
      page.flatMap(({ itemId }) => (itemId ? [[itemId, pageIndex + 1] as const] : [])),
    ),
  );
}
