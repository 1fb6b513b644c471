import { defineConfig } from '@playwright/test';

import { getExpoEnv } from './dev/host/devPorts';
import { findChromium } from './dev/node/findChromium';
import { PHONE_VIEWPORT } from './e2e/support/openApp';
import { APP_URL, EXTERNAL_APP_URL, PORTS } from './e2e/support/servers';

const EXPORT_DIRECTORY = '.expo/e2e-export';

const ownServers = {
  globalSetup: './e2e/support/globalSetup.ts',
  webServer: {
    command: [
      `npx expo export --platform web --no-minify --output-dir ${EXPORT_DIRECTORY} dev`,
      `npx expo serve dev/${EXPORT_DIRECTORY} --port ${PORTS.app}`,
    ].join(' && '),
    env: getExpoEnv(PORTS, '127.0.0.1'),
    url: APP_URL,
    timeout: 15 * 60_000,
  },
};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 5 * 60_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  ...(EXTERNAL_APP_URL ? {} : ownServers),
});
