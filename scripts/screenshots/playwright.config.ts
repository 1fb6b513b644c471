import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { VIEWPORTS } from '../../e2e/tours/tours';
import baseConfig from '../../playwright.config';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const { globalSetup, webServer } = baseConfig;

const variants = Object.entries(VIEWPORTS).flatMap(([deviceName, viewport]) =>
  [1, 2].map((textScale) => ({
    name: `${deviceName}-${textScale * 100}`,
    testMatch: 'tours.spec.ts',
    metadata: { textScale: String(textScale) },
    use: { viewport },
  })),
);

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: path.join(ROOT_DIRECTORY, 'output/screenshot-failures'),
  timeout: 10 * 60_000,
  use: { ...baseConfig.use, actionTimeout: 30_000 },
  globalSetup: globalSetup && path.join(ROOT_DIRECTORY, String(globalSetup)),
  webServer: [webServer ?? []].flat().map((server) => ({ ...server, cwd: ROOT_DIRECTORY })),
  projects: [
    ...variants,
    { name: 'readme', testMatch: 'readme.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
});
