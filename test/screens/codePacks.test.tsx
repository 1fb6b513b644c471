import { act, screen } from '@testing-library/react-native';

import { createRegistry, REGISTRY_TIMEOUT_MS } from '@/services/registry/createRegistry';
import { rejectOnAbort } from '@/services/tasks';

import { buildInspection, genericPack, massachusettsPack, texasPack } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import {
  launchApp,
  pressButton,
  pressTab,
  readStoredInspection,
  renderApp,
} from '../support/renderApp';

const BASE_URL = 'https://registry.example';

let fetchMock;

const respondWith =
  (body, status = 200) =>
  async () =>
    new Response(typeof body === 'string' ? body : JSON.stringify(body), { status });
const failToConnect = () => Promise.reject(new TypeError('Network request failed'));
const waitUntilAborted = (request) => rejectOnAbort(new Promise(() => {}), request.signal);
const listPackKeys = ({ keyValueStore }) =>
  [...keyValueStore.values.keys()].filter((key) => key.startsWith('code-pack/'));

/** Replaces `fetch` with a registry that has published `packs`. */
function servePacks(packs) {
  fetchMock = jest.fn(({ url }) => {
    const pack = packs.find(({ id, version }) => url.endsWith(`/${id}/versions/${version}`));
    return respondWith(pack ?? { codePacks: packs })();
  });
  globalThis.fetch = fetchMock;
}

async function openCodePacks() {
  await pressTab('Settings');
  await pressButton(/^Code packs/);
}

async function renderCodePacks({ packs = [genericPack, massachusettsPack], ...records } = {}) {
  servePacks(packs);
  const services = { ...createTestServices(), registry: createRegistry(BASE_URL) };
  await renderApp({ services, ...records });
  await openCodePacks();
  return services;
}

test('without a server address the screen lists the bundled packs only', async () => {
  await renderApp({ services: { ...createTestServices(), registry: createRegistry(undefined) } });
  await openCodePacks();
  expect(screen.getAllByText('Built in')).toHaveLength(2);
  expect(screen.queryByRole('button', { name: 'Check for updates' })).toBeNull();
});

test('no request is made until the user asks', async () => {
  await renderCodePacks();
  expect(fetchMock).not.toHaveBeenCalled();
});

test('a check sends no header and no query', async () => {
  await renderCodePacks();
  await pressButton('Check for updates');
  const [[{ url, headers }]] = fetchMock.mock.calls;
  expect([url, [...headers]]).toEqual([`${BASE_URL}/v1/code-packs`, []]);
});

test('a check offers only what is not installed, with what changed', async () => {
  await renderCodePacks();
  await pressButton('Check for updates');
  expect(screen.getAllByRole('button', { name: /^Download/ })).toHaveLength(1);
  expect(screen.getByText(massachusettsPack.changeSummary)).toBeOnTheScreen();
});

test('a check that finds only an older version says that the packs are up to date', async () => {
  await renderCodePacks({ packs: [{ ...texasPack, version: '2026.10' }] });
  await pressButton('Check for updates');
  expect(screen.getByText('Your code packs are up to date')).toBeOnTheScreen();
});

test('a downloaded pack is installed on the next launch', async () => {
  const services = await renderCodePacks();
  await pressButton('Check for updates');
  await pressButton('Download Massachusetts');
  screen.unmount();
  await launchApp(services);
  await pressTab('Settings');
  expect(screen.getByText('Generic, Texas, Massachusetts')).toBeOnTheScreen();
});

test('Reference shows the notice of a downloaded pack', async () => {
  await renderCodePacks();
  await pressButton('Check for updates');
  await pressButton('Download Massachusetts');
  await pressButton('Back');
  await pressTab('Reference');
  await pressButton('Code pack, Generic');
  await pressButton('Massachusetts 2027.1');
  expect(screen.getByText(massachusettsPack.notice)).toBeOnTheScreen();
});

test('an update does not change an inspection written under the older version', async () => {
  const inspection = buildInspection({ pack: texasPack });
  const packs = [{ ...texasPack, version: '2027.2' }];
  const services = await renderCodePacks({ packs, inspections: [inspection] });
  await pressButton('Check for updates');
  await pressButton('Download Texas');
  expect(screen.getByText('Texas 2027.2 is installed')).toBeOnTheScreen();
  expect(await readStoredInspection(services, inspection.id)).toEqual(inspection);
});

test('a listed pack in a newer format says to update the app and has no Download', async () => {
  await renderCodePacks({ packs: [{ ...massachusettsPack, formatVersion: 2 }] });
  await pressButton('Check for updates');
  expect(screen.getByText('Update Tankside first')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Download/ })).toBeNull();
});

test.each([
  ['no connection', failToConnect, 'No connection'],
  ['a 503', respondWith({ title: 'Unavailable' }, 503), 'The server had a problem'],
  ['a web page', respondWith('<html>Sign in to Wi-Fi</html>'), 'The server had a problem'],
])('a check that gets %s says so', async (_name, respond, title) => {
  await renderCodePacks();
  fetchMock.mockImplementation(respond);
  await pressButton('Check for updates');
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test.each([
  ['no connection', failToConnect, 'No connection'],
  ['a 404', respondWith({ title: 'Not found' }, 404), 'The server had a problem'],
  ['an invalid pack', respondWith({ ...massachusettsPack, tankTable: [] }), /is not valid/],
  ['another pack', respondWith({ ...massachusettsPack, id: 'maine' }), /is not valid/],
  ['a newer format', respondWith({ formatVersion: 2 }), 'Update Tankside first'],
])('a download that gets %s says so and stores nothing', async (_name, respond, title) => {
  const services = await renderCodePacks();
  await pressButton('Check for updates');
  fetchMock.mockImplementation(respond);
  await pressButton('Download Massachusetts');
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(listPackKeys(services)).toEqual([]);
});

test('a pack that cannot be stored says so and can be downloaded again', async () => {
  const services = await renderCodePacks();
  await pressButton('Check for updates');
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Download Massachusetts');
  expect(screen.getByText('Could not save the pack')).toBeOnTheScreen();
  await pressButton('Download Massachusetts');
  expect(listPackKeys(services)).toEqual(['code-pack/massachusetts/2027.1']);
});

test('a server that does not answer times out', async () => {
  await renderCodePacks();
  fetchMock.mockImplementation(waitUntilAborted);
  await pressButton('Check for updates');
  await act(() => jest.advanceTimersByTimeAsync(REGISTRY_TIMEOUT_MS));
  expect(screen.getByText('The server took too long')).toBeOnTheScreen();
});

test('Cancel aborts a download without an error', async () => {
  await renderCodePacks();
  await pressButton('Check for updates');
  fetchMock.mockImplementation(waitUntilAborted);
  await pressButton('Download Massachusetts');
  await pressButton('Cancel');
  expect(screen.getByRole('button', { name: 'Download Massachusetts' })).toBeEnabled();
  expect(screen.queryByText('The server took too long')).toBeNull();
});
