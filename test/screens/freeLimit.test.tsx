import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildInspection } from '../support/builders';
import { renderLockedApp, setStoreState } from '../support/purchases';
import {
  fillNewInspection,
  flushPromises,
  launchApp,
  openInspection,
  pressButton,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

const countStoredInspections = ({ keyValueStore }) =>
  [...keyValueStore.values.keys()].filter((key) => key.includes('/inspection/')).length;
const queryPaywall = () => screen.queryByRole('heading', { name: /Pay once/ });

test('acceptance check 1: after three inspections, New opens the Paywall and creates nothing', async () => {
  const { services } = await renderApp();
  for (const address of ['1 Oak St', '2 Oak St', '3 Oak St']) {
    await fillNewInspection(address);
    await pressButton('Create');
    await pressButton('Back');
  }
  expect(screen.getByText('3 of 3 free inspections used')).toBeOnTheScreen();

  await pressButton('New inspection');

  expect(queryPaywall()).toBeOnTheScreen();
  expect(countStoredInspections(services)).toBe(3);
});

test('a double tap on Create uses one free inspection', async () => {
  const { services } = await renderApp();
  await fillNewInspection();

  const createButton = screen.getByRole('button', { name: 'Create' });
  fireEvent.press(createButton);
  fireEvent.press(createButton);
  await flushPromises();

  await relaunchApp(services);
  expect(screen.getByText('1 of 3 free inspections used')).toBeOnTheScreen();
});

test('an inspection created on a full disk counts once after the retry', async () => {
  const { services } = await renderApp();
  await fillNewInspection();
  const setItem = jest.spyOn(services.keyValueStore, 'setItem');
  setItem.mockRejectedValue(new Error('Disk full'));
  await pressButton('Create');

  setItem.mockRestore();
  await pressButton('Try saving again');

  await relaunchApp(services);
  expect(screen.getByText('1 of 3 free inspections used')).toBeOnTheScreen();
  expect(countStoredInspections(services)).toBe(1);
});

test('inspections that came from a restore or sync use no free inspection', async () => {
  await renderApp({ inspections: [1, 2, 3, 4].map(() => buildInspection()) });

  expect(screen.getByText('0 of 3 free inspections used')).toBeOnTheScreen();
});

test('an existing inspection opens at the limit', async () => {
  const inspection = buildInspection();
  await renderLockedApp({ inspections: [inspection] });

  await openInspection(inspection.details.address);

  expect(screen.getByRole('tab', { name: 'Checklist' })).toBeOnTheScreen();
});

test('the unlock works offline on the next launch', async () => {
  const { services } = await renderLockedApp();
  await setStoreState(services, { storePurchase: 'purchased' });
  await setStoreState(services, { store: 'unreachable' });

  await relaunchApp(services);
  await pressButton('New inspection');

  expect(screen.getByLabelText('Property address')).toBeOnTheScreen();
});

test('a purchase that completed while the app was closed unlocks at launch', async () => {
  const { services } = await renderLockedApp();
  screen.unmount();
  services.billing.storeState.setState({ storePurchase: 'purchased' });

  await launchApp(services);

  expect(screen.queryByText(/free inspections used/)).toBeNull();
});

test('a refund while the form is open leads to the Paywall and keeps the text', async () => {
  const { services } = await renderLockedApp();
  await setStoreState(services, { storePurchase: 'purchased' });
  await fillNewInspection('12 Oak St');
  await setStoreState(services, { storePurchase: 'revoked' });

  await pressButton('Create');

  expect(queryPaywall()).toBeOnTheScreen();
  expect(countStoredInspections(services)).toBe(0);
  await pressButton('Cancel');
  expect(screen.getByLabelText('Property address')).toHaveDisplayValue('12 Oak St');
});

test('deleting an inspection does not give its free use back', async () => {
  await renderLockedApp({ inspections: [buildInspection()] });

  await pressButton(/^Options for/);
  await pressButton('Delete inspection');
  await pressButton('Delete');

  expect(screen.getByText('No inspections yet')).toBeOnTheScreen();
  expect(screen.getByText('3 of 3 free inspections used')).toBeOnTheScreen();
});

test('Inspect again at the limit continues with the same property after a purchase', async () => {
  const inspection = buildInspection();
  await renderLockedApp({ inspections: [inspection] });
  await pressButton(/^Options for/);
  await pressButton('Inspect again');

  await pressButton(/^Buy for/);
  await pressButton('Continue');

  expect(screen.getByLabelText('Property address')).toHaveDisplayValue(inspection.details.address);
});

test('a purchase that the store does not announce unlocks on return to the foreground', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  const { services } = await renderLockedApp();
  services.billing.isUnlocked = async () => ({ status: 'unlocked', transactionId: 'order-1' });

  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(screen.queryByText(/free inspections used/)).toBeNull();
});
