import { expect, test } from '@playwright/test';

import {
  completeFirstRun,
  createInspection,
  generateReport,
  getButton,
  openMailComposer,
  openTab,
  passRemainingItems,
  signInspection,
} from './support/jobSteps';
import { openApp } from './support/openApp';
import { PORTS } from './support/servers';

/** These two stand in for the phone itself: its bundled assets and its PDF printer. */
const DEVICE_PORTS = [PORTS.app, PORTS.print].map(String);

test('with sync off and no pack check, the whole job makes no network request', async ({
  page,
}) => {
  const requestUrls: URL[] = [];
  page.on('request', (request) => requestUrls.push(new URL(request.url())));

  await openApp(page);
  await completeFirstRun(page);
  await createInspection(page);
  await getButton(page, /^Take photo:/)
    .first()
    .click();
  await getButton(page, /^Photo 1:/).waitFor();
  await passRemainingItems(page);
  await openTab(page, 'Site');
  await getButton(page, 'Capture GPS').click();
  await getButton(page, 'Capture again').waitFor();
  await openTab(page, 'Report');
  await signInspection(page, 'Inspector');
  await generateReport(page);
  await getButton(await openMailComposer(page), 'Send').click();

  const networkUrls = requestUrls.filter(
    ({ protocol, port }) => protocol.startsWith('http') && !DEVICE_PORTS.includes(port),
  );
  expect(networkUrls.map(String)).toEqual([]);
});
