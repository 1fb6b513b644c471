import type { Position } from '@/domain/inspection';

import type { LocationFix, Locator } from './locator';

export const CAPTURE_TIMEOUT_MS = 20_000;
/** Tolerates a receiver clock that is slightly behind the phone's. */
const MAX_FIX_AGE_MS = 15_000;
const RETRY_DELAY_MS = 1000;

export type CaptureFailure = 'denied' | 'servicesOff' | 'timeout' | 'error';
export type CaptureOutcome = { position: Position } | { failure: CaptureFailure };

function convertToPosition({ timestampMs, ...coordinates }: LocationFix): Position {
  return { ...coordinates, capturedAt: new Date(timestampMs).toISOString() };
}

/**
 * Requests access and then a fresh fix. Calls `onOutcome` at most once, and never after the
 * returned cancel function was called. The timeout excludes the permission prompt.
 */
export function capturePosition(
  locator: Locator,
  onOutcome: (outcome: CaptureOutcome) => void,
): () => void {
  let isActive = true;
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelCapture() {
    isActive = false;
    clearTimeout(timeoutTimer);
  }

  function finishCapture(outcome: CaptureOutcome) {
    if (!isActive) return;
    cancelCapture();
    onOutcome(outcome);
  }

  async function runCapture() {
    const access = await locator.requestAccess();
    if (access !== 'granted') return finishCapture({ failure: access });
    if (!isActive) return;

    timeoutTimer = setTimeout(() => finishCapture({ failure: 'timeout' }), CAPTURE_TIMEOUT_MS);
    const oldestTimestampMs = Date.now() - MAX_FIX_AGE_MS;
    while (isActive) {
      const fix = await locator.getFix();
      if (fix.timestampMs >= oldestTimestampMs) {
        return finishCapture({ position: convertToPosition(fix) });
      }
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }

  runCapture().catch(() => finishCapture({ failure: 'error' }));
  return cancelCapture;
}
