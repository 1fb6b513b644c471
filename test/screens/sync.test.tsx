import { Buffer } from 'node:buffer';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { attachPhoto, BAFFLE_LABEL, buildInspection, seedRecords } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import {
  fillNewInspection,
  flushPromises,
  launchApp,
  openInspection,
  pressButton,
  pressControl,
  pressTab,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import { createCloudAccount } from '../support/simulatedCloud';

const SWITCH_NAME = /^Sync with /;
const ADDRESS = buildInspection().details.address;

function createServices(account = createCloudAccount()) {
  const services = createTestServices();
  services.cloudSync.connection.account = account;
  return services;
}

async function openSyncScreen() {
  await pressTab('Settings');
  await pressButton(/^Cloud sync/);
}

async function turnSyncOn() {
  await openSyncScreen();
  await pressControl('switch', SWITCH_NAME);
}

async function returnToList() {
  await pressButton('Back');
  await pressTab('Inspections');
}

/** Stores `inspections` with sync on and finished, without mounting the app. */
async function createSyncedServices(inspections = [], account = createCloudAccount()) {
  const services = createServices(account);
  const { sync, storage } = await seedRecords(services, { inspections });
  await sync.enableSync();
  await sync.syncNow();
  await storage.flushWrites();
  return { services, account, connection: services.cloudSync.connection };
}

async function launchWithOfflineEdit() {
  const device = await createSyncedServices([buildInspection()]);
  device.services.network.setOnline(false);
  await launchApp(device.services);
  await openInspection(ADDRESS);
  await pressControl('radio', `Fail: ${BAFFLE_LABEL}`);
  await pressButton('Back');
  return device;
}

async function passRemainingItems() {
  const findButton = () => screen.queryAllByRole('button', { name: /^Pass the rest/ })[0];
  while (findButton()) fireEvent.press(findButton());
  await flushPromises();
}

const findStatus = (name) => screen.findByRole('heading', { name });

test('an inspection started in one app instance is finished in another', async () => {
  const account = createCloudAccount();
  const { services: phone } = await renderApp({ services: createServices(account) });
  await turnSyncOn();
  await returnToList();
  await fillNewInspection(ADDRESS);
  await pressButton('Create');
  await pressControl('radio', `Fail: ${BAFFLE_LABEL}`);
  await pressButton(`Take photo: ${BAFFLE_LABEL}`);
  await pressButton('Back');
  screen.unmount();

  const { services: tablet } = await renderApp({ services: createServices(account) });
  await turnSyncOn();
  await returnToList();
  await openInspection(ADDRESS);
  expect(screen.getByRole('radio', { name: `Fail: ${BAFFLE_LABEL}` })).toBeChecked();
  await passRemainingItems();
  await pressTab('Report');
  await pressButton(/^Inspector signature/);
  fireEvent.press(screen.getByTestId('signature-pad'));
  await pressButton('Save signature');
  await pressButton('Generate PDF');
  const [photoPath] = await phone.files.listFiles('inspections');
  const [html] = tablet.printer.printToPdf.mock.lastCall;
  expect(html).toContain(await phone.files.readBase64(photoPath));
  await pressButton(/^(Back|Close)$/);
  await pressButton('Back');
  await relaunchApp(phone);
  expect(await screen.findByRole('button', { name: /Completed, Fail$/ })).toBeOnTheScreen();
});

describe('turning it on', () => {
  test('is off at first and makes no request', async () => {
    const { services } = await renderApp({ inspections: [buildInspection()] });
    await openSyncScreen();
    expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
    expect(services.cloudSync.connection.loadCount).toBe(0);
  });

  test('syncs at once', async () => {
    await renderApp();
    await openSyncScreen();
    await pressButton('Turn on sync');
    expect(await findStatus('Synced')).toBeOnTheScreen();
  });

  test('stays off when the sign-in is cancelled', async () => {
    const { services } = await renderApp();
    services.cloudSync.connection.signInResult = 'cancelled';
    await turnSyncOn();
    expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
  });

  test('says what to do without an account', async () => {
    const { services } = await renderApp();
    services.cloudSync.connection.signInResult = 'unavailable';
    await turnSyncOn();
    expect(screen.getByText(/turn on iCloud Drive for Tankside/)).toBeOnTheScreen();
  });
});

describe('status', () => {
  test('Settings shows Not synced with the cause and the pending count', async () => {
    await launchWithOfflineEdit();
    await pressTab('Settings');
    expect(screen.getByText('Not synced · Offline · 1 change waiting')).toBeOnTheScreen();
  });

  test.each([
    ['Signed out of iCloud', ({ connection }) => (connection.isSignedIn = false)],
    ['iCloud storage is full', ({ account }) => (account.isFull = true)],
  ])('names the cause: %s', async (cause, causeFailure) => {
    const device = await launchWithOfflineEdit();
    causeFailure(device);
    await act(async () => device.services.network.setOnline(true));
    await openSyncScreen();
    expect(screen.getByText(`${cause} · 1 change waiting`)).toBeOnTheScreen();
  });

  test('offers to sign in to Google again', async () => {
    const { services, connection } = await createSyncedServices();
    connection.isSignedIn = false;
    services.cloudSync.providerName = 'Google Drive';
    await launchApp(services);
    await openSyncScreen();
    connection.isSignedIn = true;
    await pressButton('Sign in to Google');
    expect(await findStatus('Synced')).toBeOnTheScreen();
  });

  test.each([
    ['{', '1 cloud file could not be read'],
    ['{"formatVersion":2}', '1 change from a newer Tankside'],
  ])('reports the cloud file %s', async (text, expectedNotice) => {
    const { services, account } = await createSyncedServices();
    account.contents.set('inspection_0.other.1.json', Buffer.from(text));
    await launchApp(services);
    await openSyncScreen();
    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });

  test('asks before turning off with changes waiting', async () => {
    await launchWithOfflineEdit();
    await openSyncScreen();
    await pressControl('switch', SWITCH_NAME);
    expect(screen.getByText(/will be missing 1 change/)).toBeOnTheScreen();
    await pressButton('Turn off');
    expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
  });
});

describe('retries', () => {
  test('when the network reports a connection', async () => {
    const { services } = await launchWithOfflineEdit();
    await openSyncScreen();
    await act(async () => services.network.setOnline(true));
    expect(await findStatus('Synced')).toBeOnTheScreen();
  });

  test('at the next launch', async () => {
    const { services } = await launchWithOfflineEdit();
    screen.unmount();
    services.network.setOnline(true);
    await launchApp(services);
    await openSyncScreen();
    expect(await findStatus('Synced')).toBeOnTheScreen();
  });

  test('on returning to the foreground', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    const { services, account } = await createSyncedServices();
    await launchApp(services);
    await createSyncedServices([buildInspection()], account);
    act(() => addListener.mock.calls.forEach(([, listener]) => listener('active')));
    await flushPromises();
    expect(await screen.findByText(ADDRESS)).toBeOnTheScreen();
  });

  test('on Sync now', async () => {
    const { services, connection } = await createSyncedServices();
    connection.onRequest = () => Promise.reject(new Error('Timeout'));
    await launchApp(services);
    await openSyncScreen();
    expect(screen.getByText('Could not reach iCloud')).toBeOnTheScreen();
    connection.onRequest = () => {};
    await pressButton('Sync now');
    expect(await findStatus('Synced')).toBeOnTheScreen();
  });

  test('by itself while a photo is still downloading', async () => {
    const { services, account, connection } = await createSyncedServices();
    await createSyncedServices([attachPhoto(buildInspection())], account);
    connection.isDownloaded = (path) => !path.endsWith('.jpg');
    await launchApp(services);
    await openSyncScreen();
    expect(screen.getByText('1 picture not on this device yet')).toBeOnTheScreen();
    connection.isDownloaded = () => true;
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expect(await findStatus('Synced')).toBeOnTheScreen();
  });
});
