import { expect, test } from '@playwright/test';

import { listLayoutProblems } from './support/listLayoutProblems';
import { openApp } from './support/openApp';
import { waitForRendering } from './support/waitForRendering';
import { TOURS, VIEWPORTS } from './tours/tours';

test.use({ viewport: VIEWPORTS.small });

// Targets are smallest at the normal text size, and text is widest at 200%.
for (const textScale of ['1', '2'] as const) {
  for (const { name, settings, run } of TOURS) {
    test(`${name} has accessible controls and fits 320 pt at text scale ${textScale}`, async ({
      page,
    }) => {
      await openApp(page, { ...settings, textScale });
      await run(page, async (sceneName, anchor) => {
        await anchor?.waitFor();
        await waitForRendering(page);
        expect.soft(await page.evaluate(listLayoutProblems), sceneName).toEqual([]);
      });
    });
  }
}

test('the layout check reports each kind of problem', async ({ page }) => {
  await page.setContent(`<div id="root">
    <div tabindex="0" style="width: 48px; height: 48px">A</div>
    <div tabindex="0" role="radio" aria-label="B" style="width: 48px; height: 47px"></div>
    <div style="position: absolute; left: 0; width: 321px">C</div>
    <div style="width: 20px; overflow-wrap: anywhere">Drainfield</div>
    <div style="width: 20px"><div>Baffle</div></div>
  </div>`);

  expect(await page.evaluate(listLayoutProblems)).toEqual([
    'Control "A" has role ""',
    'Control "A" has no label',
    'Control "B" has no aria-checked',
    'Control "B" is 48x47',
    '"C" spans x = 0 to 321',
    'Word "Drainfield" breaks across lines',
    'Word "Baffle" overflows its container',
  ]);
});
