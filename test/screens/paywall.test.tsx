import { screen } from '@testing-library/react-native';

import { createTestServices } from '../support/createTestServices';
import { delayOperation, renderLockedApp, setStoreState } from '../support/purchases';
import { pressButton, pressTab } from '../support/renderApp';

const BUY = 'Buy for $49.99';
const UNLOCKED = 'Tankside is unlocked';
const LOCKED_BANNER = '3 of 3 free inspections used';

const getButton = (name) => screen.getByRole('button', { name });

async function openPaywall(storeState = {}, services = createTestServices()) {
  services.billing.storeState.setState(storeState);
  await renderLockedApp({ services });
  await pressButton('New inspection');
  return services;
}

/** Adds the purchase to the store account without the event that would unlock the app. */
function addRestorablePurchase({ billing }) {
  billing.restorePurchase = async () => ({ status: 'unlocked', transactionId: 'order-1' });
}

describe('the Paywall', () => {
  test('offers no purchase until the price has loaded', async () => {
    const services = createTestServices();
    const resumePrice = delayOperation(services.billing, 'getPrice');
    await openPaywall({}, services);
    expect(getButton('Loading the price…')).toBeBusy();

    await resumePrice();

    expect(getButton(BUY)).toBeEnabled();
  });

  test('says how many free inspections are left when opened from the banner', async () => {
    await renderLockedApp({ freeUseCount: 1 });

    await pressButton('Unlock');

    expect(screen.getByText(/You have 2 of 3 free inspections left/)).toBeOnTheScreen();
  });

  test('continues to the New Inspection form after a purchase', async () => {
    await openPaywall();

    await pressButton(BUY);
    expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
    await pressButton('Continue');

    expect(screen.getByLabelText('Property address')).toBeOnTheScreen();
  });

  test('shows progress and buys only once while the store is slow', async () => {
    const { billing } = await openPaywall();
    delayOperation(billing, 'buyUnlock');

    await pressButton(BUY);
    await pressButton(/^Waiting for/);

    expect(getButton(/^Waiting for/)).toBeBusy();
    expect(billing.buyUnlock).toHaveBeenCalledTimes(1);
  });

  test('unlocks when the purchase completes after Cancel', async () => {
    const { billing } = await openPaywall();
    const resumePurchase = delayOperation(billing, 'buyUnlock');
    await pressButton(BUY);
    await pressButton('Cancel');
    expect(screen.getByText(LOCKED_BANNER)).toBeOnTheScreen();

    await resumePurchase();

    expect(screen.queryByText(LOCKED_BANNER)).toBeNull();
  });

  test('returns to the offer when the payment sheet is cancelled', async () => {
    await openPaywall({ store: 'cancelled' });

    await pressButton(BUY);

    expect(getButton(BUY)).toBeEnabled();
  });

  test('explains a pending payment and prevents a second one', async () => {
    await openPaywall({ store: 'pending' });

    await pressButton(BUY);

    expect(screen.getByText('Your payment is pending')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: BUY })).toBeNull();
  });

  test('unlocks when a pending payment is approved', async () => {
    const services = await openPaywall({ store: 'pending' });
    await pressButton(BUY);

    await setStoreState(services, { storePurchase: 'purchased' });

    expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
  });

  test('explains a refusal and stays locked', async () => {
    await openPaywall({ store: 'refused' });

    await pressButton(BUY);

    expect(screen.getByText('The store declined the request')).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(screen.getByText(LOCKED_BANNER)).toBeOnTheScreen();
  });

  test('loads the price on Retry after the store was unreachable', async () => {
    const services = await openPaywall({ store: 'unreachable' });
    expect(screen.getByText(/^Can’t reach/)).toBeOnTheScreen();

    await setStoreState(services, { store: 'works' });
    await pressButton('Retry');

    expect(getButton(BUY)).toBeEnabled();
  });

  test('repeats on Retry a purchase that lost the connection', async () => {
    const services = await openPaywall();
    await setStoreState(services, { store: 'unreachable' });
    await pressButton(BUY);

    await setStoreState(services, { store: 'works' });
    await pressButton('Retry');

    expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore purchase');

    expect(screen.getByText('No purchase to restore')).toBeOnTheScreen();
  });

  test('unlocks with a restored purchase', async () => {
    addRestorablePurchase(await openPaywall());

    await pressButton('Restore purchase');

    expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  async function openSettings() {
    const { services } = await renderLockedApp();
    await pressTab('Settings');
    return services;
  }

  test('shows the unlock after a purchase', async () => {
    await openSettings();

    await pressButton(/^Purchase lifetime unlock/);
    await pressButton(BUY);
    await pressButton('Done');

    expect(screen.getByText('Purchased. Unlimited inspections.')).toBeOnTheScreen();
  });

  test('restores a purchase', async () => {
    addRestorablePurchase(await openSettings());

    await pressButton(/^Restore purchase/);
    await pressButton('OK');

    expect(screen.getByText('Purchased. Unlimited inspections.')).toBeOnTheScreen();
  });

  test('says when a restore cannot reach the store', async () => {
    await setStoreState(await openSettings(), { store: 'unreachable' });

    await pressButton(/^Restore purchase/);

    expect(screen.getByText(/^Can’t reach/)).toBeOnTheScreen();
  });
});
