const SLOW_RESPONSE_MS = 5000;

/** Handles the outcomes that many services share: `slow`, `hangs` and `fails`. */
export async function simulateFault(outcome: string): Promise<void> {
  if (outcome === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  if (outcome === 'hangs') await waitForever();
  if (outcome === 'fails') throw new Error('Simulated failure, selected in the dev panel.');
}

export function waitForever(): Promise<never> {
  return new Promise(() => {});
}
