import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { test } from '@playwright/test';
import { z } from 'zod';

import { openApp } from '../../e2e/support/openApp';
import { TOURS } from '../../e2e/tours/tours';
import { captureScene } from './captureScene';
import { writeContactSheets, type Frame } from './writeContactSheets';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../output/screenshots');

const colorSchemeSchema = z.enum(['light', 'dark'], 'COLOR_SCHEME must be light or dark');
const COLOR_SCHEME = process.env.COLOR_SCHEME;
const SCENE = process.env.SCENE ?? '';
const colorSchemes = COLOR_SCHEME
  ? [colorSchemeSchema.parse(COLOR_SCHEME)]
  : colorSchemeSchema.options;

async function writeFrames(frames: Frame[], directory: string): Promise<void> {
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  for (const { name, image } of frames) await writeFile(path.join(directory, `${name}.jpg`), image);
  await writeContactSheets(frames, path.join(directory, '_sheet'));
}

for (const { name: tourName, settings, run } of TOURS) {
  test(`@${tourName}`, async ({ page }, { project }) => {
    const framesByScheme = new Map(colorSchemes.map((scheme) => [scheme, [] as Frame[]]));
    await openApp(page, { ...settings, textScale: project.metadata.textScale });

    await run(page, async (sceneName, anchor) => {
      if (!sceneName.includes(SCENE)) return;
      for (const [colorScheme, frames] of framesByScheme) {
        await page.emulateMedia({ colorScheme });
        const images = await captureScene(page, anchor);
        frames.push(
          ...images.map((image, index) => ({ name: `${sceneName}-${index + 1}`, image })),
        );
      }
    });

    for (const [colorScheme, frames] of framesByScheme) {
      const variantName = `${project.name}-${colorScheme}`;
      await writeFrames(frames, path.join(OUTPUT_DIRECTORY, variantName, tourName));
    }
  });
}
