import type { Page } from '@playwright/test';

import type { DevSettings } from '../../dev/settings/definitions';
import { APP_URL, PORTS } from './servers';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const LAUNCH_TIMEOUT_MS = 180_000;

/** Resolves once the app shows its first screen. Without `sampleData` that is the first run. */
export async function openApp(page: Page, settings: Partial<DevSettings> = {}): Promise<void> {
  // Against `npm run dev`, an edit would otherwise reload the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});
  const parameters = new URLSearchParams({ panelHandle: 'hidden', safeArea: 'notch', ...settings });
  await page.goto(`${APP_URL}/?${parameters}`, { timeout: LAUNCH_TIMEOUT_MS });
  await page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

/** Changes outcomes while the app runs. */
export async function setDevSettings(page: Page, settings: Partial<DevSettings>): Promise<void> {
  await page.evaluate(`setDevSettings(${JSON.stringify(settings)})`);
}

/** Cuts off the registry. `setOffline` would also cut off what stands in for the phone itself. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(
    (url) => Number(url.port) === PORTS.registry,
    (route) => route.abort('internetdisconnected'),
  );
}
