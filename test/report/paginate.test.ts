import * as fc from 'fast-check';

import { indexItemPages, paginateBlocks, type Block, type Page } from '@/report/layout/paginate';
import { markup } from '@/report/markup';

const PAGE_HEIGHT = 100;

function createBlock(name: string, height: number, options: Partial<Block> = {}): Block {
  return { height, content: markup`${name}`, ...options };
}

function listPageNames(blocks: Block[]): string[] {
  return paginateBlocks(blocks, PAGE_HEIGHT).map((page) =>
    page.map((block) => block.content.source).join(' '),
  );
}

function measurePage(page: Page): number {
  return page.reduce((sum, block) => sum + block.height + (block.spaceBefore ?? 0), 0);
}

test('fills a page exactly before it starts the next', () => {
  const blocks = [createBlock('a', 60), createBlock('b', 40), createBlock('c', 1)];

  expect(listPageNames(blocks)).toEqual(['a b', 'c']);
});

test('drops the space before a block that opens a page', () => {
  const blocks = [createBlock('a', 60), createBlock('b', 40, { spaceBefore: 1 })];

  expect(paginateBlocks(blocks, PAGE_HEIGHT).map(measurePage)).toEqual([60, 40]);
});

test('moves a heading to the page of the block that it heads', () => {
  const heading = createBlock('heading', 10, { keepsWithNext: true });

  expect(listPageNames([createBlock('a', 80), heading, createBlock('b', 20)])).toEqual([
    'a',
    'heading b',
  ]);
});

test('separates kept blocks that no page can hold together', () => {
  const blocks = [createBlock('a', 70, { keepsWithNext: true }), createBlock('b', 70)];

  expect(listPageNames(blocks)).toEqual(['a', 'b']);
});

test('prints a continuation only above a block that opens a page', () => {
  const continuation = createBlock('continued', 10);
  const blocks = [
    createBlock('a', 40),
    createBlock('b', 40, { continuation }),
    createBlock('c', 40, { continuation }),
  ];

  expect(listPageNames(blocks)).toEqual(['a b', 'continued c']);
});

test('starts page 2 for a block that avoids the first page', () => {
  const options = { avoidsFirstPage: true };
  const blocks = [
    createBlock('a', 10),
    createBlock('b', 10, options),
    createBlock('c', 10, options),
  ];

  expect(listPageNames(blocks)).toEqual(['a', 'b c']);
});

test('indexes items by page number', () => {
  const blocks = [createBlock('a', 90), createBlock('b', 90, { itemId: 'lid' })];

  expect(indexItemPages(paginateBlocks(blocks, PAGE_HEIGHT))).toEqual(new Map([['lid', 2]]));
});

test('never overfills a page', () => {
  const anyBlock = fc.record({
    height: fc.integer({ min: 1, max: 90 }),
    spaceBefore: fc.nat(20),
    keepsWithNext: fc.boolean(),
    content: fc.constant(markup``),
    continuation: fc.constant(createBlock('continued', 10)),
  });
  fc.assert(
    fc.property(fc.array(anyBlock, { maxLength: 40 }), (blocks) =>
      paginateBlocks(blocks, PAGE_HEIGHT).every((page) => measurePage(page) <= PAGE_HEIGHT),
    ),
    { seed: 20270108 },
  );
});
