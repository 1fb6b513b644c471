import type { Page } from '@playwright/test';

const QUIET_FRAME_COUNT = 3;

/** Resolves once the DOM has stopped changing, finite animations have ended and images are loaded. */
export function waitForRendering(page: Page): Promise<void> {
  return page.evaluate(async (requiredFrameCount) => {
    // A lazy image outside the viewport never starts to load.
    const isLoading = (image: HTMLImageElement) => {
      const { x, y } = image.getBoundingClientRect();
      return !image.complete && document.elementsFromPoint(x + 8, y + 8).includes(image);
    };
    const isBusy = () =>
      [...document.images].some(isLoading) ||
      document
        .getAnimations()
        .some(
          ({ playState, effect }) =>
            playState === 'running' && effect?.getTiming().iterations !== Infinity,
        );
    let quietFrameCount = 0;
    const observer = new MutationObserver(() => (quietFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (quietFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      // A deferred render changes no DOM until it commits, but it keeps the thread from idling.
      await new Promise((resolve) => requestIdleCallback(resolve));
      quietFrameCount = isBusy() ? 0 : quietFrameCount + 1;
    }
    observer.disconnect();
  }, QUIET_FRAME_COUNT);
}
