import type { Locator, Page } from '@playwright/test';

import { waitForRendering } from '../../e2e/support/waitForRendering';

/** A longer screen is sampled at even intervals, always with its end. */
const MAX_FRAME_COUNT = 8;
const FRAME_OVERLAP = 24;

/** Runs in the page. Of several scroll views the last is on top, as a dialog's is. */
function findScroller(): Element {
  const scrollers = [...document.querySelectorAll('#root div')].filter(
    (element) =>
      element.checkVisibility() &&
      !element.closest('[aria-hidden="true"]') &&
      getComputedStyle(element).overflowY === 'auto',
  );
  return scrollers.at(-1) ?? document.documentElement;
}

function listScrollOffsets(contentHeight: number, viewportHeight: number): number[] {
  const maxOffset = contentHeight - viewportHeight;
  if (maxOffset <= FRAME_OVERLAP) return [0];
  const requiredStepCount = Math.ceil(maxOffset / (viewportHeight - FRAME_OVERLAP));
  const stepCount = Math.min(requiredStepCount, MAX_FRAME_COUNT - 1);
  return Array.from({ length: stepCount + 1 }, (_value, step) => (maxOffset * step) / stepCount);
}

async function captureFrame(page: Page): Promise<Buffer> {
  await waitForRendering(page);
  return page.screenshot({ type: 'jpeg', quality: 90 });
}

/** Returns one frame around `anchor`, or without one, the whole screen from top to bottom. */
export async function captureScene(page: Page, anchor?: Locator): Promise<Buffer[]> {
  await anchor?.waitFor();
  await waitForRendering(page);
  if (anchor) {
    await anchor.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    return [await captureFrame(page)];
  }
  const scroller = await page.evaluateHandle(findScroller);
  const scrollTo = (top: number) => scroller.evaluate((view, y) => (view.scrollTop = y), top);
  const { scrollHeight, clientHeight } = await scroller.evaluate((view) => ({
    scrollHeight: view.scrollHeight,
    clientHeight: view.clientHeight,
  }));
  const frames: Buffer[] = [];
  for (const offset of listScrollOffsets(scrollHeight, clientHeight)) {
    await scrollTo(offset);
    frames.push(await captureFrame(page));
  }
  await scrollTo(0);
  return frames;
}
