import type { Route } from '@playwright/test';

import { drawSignature, fillField, getButton, openTab } from '../support/jobSteps';
import { setDevSettings } from '../support/openApp';
import { findText, pressButton, visitDialog, type Tour } from './tour';

export const referenceTour: Tour = {
  name: 'reference',
  settings: { sampleData: 'profile' },
  async run(page, visitScene) {
    await openTab(page, 'Reference');
    await visitScene('setbacks');
    await pressButton(page, /^Code pack,/);
    await visitDialog(page, visitScene, 'choose-pack', 'Texas 2027.1');
    await openTab(page, 'Tank sizing');
    await visitScene('tank-sizing-empty', await findText(page, 'Required capacity'));
    await fillField(page, 'Bedrooms', '2.5');
    await visitScene('tank-sizing-error', page.getByRole('alert'));
    await fillField(page, 'Bedrooms', '4');
    await visitScene('tank-sizing');
    await openTab(page, 'Pumping');
    await visitScene('pumping');
  },
};

export const settingsTour: Tour = {
  name: 'settings',
  settings: { sampleData: 'profile', photoLibrary: 'fails' },
  async run(page, visitScene) {
    await openTab(page, 'Settings');
    await visitScene('settings');
    await pressButton(page, /^Profile/);
    await visitScene('profile');
    await pressButton(page, 'Change logo');
    await visitDialog(page, visitScene, 'logo-failed', 'OK');
    await pressButton(page, 'Close');

    await pressButton(page, /^Saved signature/);
    await drawSignature(page);
    await visitScene('saved-signature-pad');
    await pressButton(page, 'Save signature');
    await pressButton(page, /^Saved signature, Signs/);
    await visitScene('saved-signature');
    await pressButton(page, 'Remove signature');
    await visitDialog(page, visitScene, 'remove-saved-signature');
    await pressButton(page, 'Close');

    await pressButton(page, /^About/);
    await visitScene('about');
    await pressButton(page, /^Licenses/);
    const firstLicense = page.getByRole('button', { expanded: false }).first();
    await visitScene('licenses', firstLicense);
    await firstLicense.click();
    await visitScene('license-text', page.getByRole('button', { expanded: true }));
  },
};

export const codePackTour: Tour = {
  name: 'code-packs',
  settings: { sampleData: 'profile' },
  async run(page, visitScene) {
    const answerNextRequest = (handler: (route: Route) => unknown) =>
      page.route('**/v1/code-packs{,/**}', handler, { times: 1 });

    await openTab(page, 'Settings');
    await pressButton(page, /^Code packs/);
    await visitScene('code-packs');
    await answerNextRequest(() => {});
    await pressButton(page, 'Check for updates');
    await visitScene('checking', getButton(page, 'Cancel'));
    await pressButton(page, 'Cancel');
    await answerNextRequest((route) => route.abort());
    await pressButton(page, 'Check for updates');
    await visitScene('offline', await findText(page, 'No connection'));

    await pressButton(page, 'Check for updates');
    await visitScene('available', getButton(page, 'Download Massachusetts'));
    await answerNextRequest((route) => route.fulfill({ json: {} }));
    await pressButton(page, 'Download Massachusetts');
    await visitScene('invalid-pack', await findText(page, 'This pack is not valid'));
    await pressButton(page, 'Download Massachusetts');
    await visitScene('installed', await findText(page, /is installed$/));
    await pressButton(page, 'Check for updates');
    await visitScene('up-to-date', await findText(page, /up to date$/));
  },
};

export const paywallTour: Tour = {
  name: 'paywall',
  settings: { sampleData: 'count5', sampleUnlock: 'locked' },
  async run(page, visitScene) {
    await visitScene('list-locked', getButton(page, 'Unlock'));
    await setDevSettings(page, { store: 'hangs' });
    await pressButton(page, 'New inspection');
    await visitScene('price-loading', getButton(page, /^Loading the price/));
    await pressButton(page, 'Cancel');
    await setDevSettings(page, { store: 'unreachable' });
    await pressButton(page, 'New inspection');
    await visitScene('store-unreachable', await findText(page, /^Can’t reach/));
    await setDevSettings(page, { store: 'refused' });
    await pressButton(page, 'Retry');
    await getButton(page, /^Buy for/).waitFor();
    await visitScene('paywall');

    await pressButton(page, 'Restore purchase');
    await visitScene('nothing-to-restore', await findText(page, 'No purchase to restore'));
    await pressButton(page, /^Buy for/);
    await visitScene('purchase-refused', await findText(page, 'The store declined'));
    await setDevSettings(page, { store: 'hangs' });
    await pressButton(page, /^Buy for/);
    await visitScene('buying', getButton(page, /^Waiting for the store/));
    await pressButton(page, 'Cancel');
    await setDevSettings(page, { store: 'pending' });
    await pressButton(page, 'New inspection');
    await pressButton(page, /^Buy for/);
    await visitScene('purchase-pending', await findText(page, 'Your payment is pending'));
    await setDevSettings(page, { storePurchase: 'purchased' });
    await findText(page, 'Tankside is unlocked');
    await visitScene('unlocked');
  },
};
