import { fillField, getButton, openTab } from '../support/jobSteps';
import { setDevSettings } from '../support/openApp';
import {
  DRAFT_ADDRESS,
  FINISHED_ADDRESS,
  findText,
  openInspection,
  pressButton,
  visitDialog,
  type Tour,
} from './tour';

export const emptySiteTour: Tour = {
  name: 'site-empty',
  settings: { sampleData: 'count5', location: 'noFix' },
  async run(page, visitScene) {
    await openInspection(page, DRAFT_ADDRESS);
    await openTab(page, 'Perc');
    await visitScene('perc-empty');
    await pressButton(page, 'Add reading');
    await pressButton(page, 'Save reading');
    await visitScene('reading-errors', page.getByRole('alert').first());
    await pressButton(page, 'Close');

    await openTab(page, 'Site');
    await visitScene('site-empty');
    await pressButton(page, 'Capture GPS');
    await visitScene('gps-capturing', await findText(page, 'Finding your position'));
    await visitScene('gps-timeout', await findText(page, 'Could not get location'));
    await setDevSettings(page, { location: 'servicesOff' });
    await pressButton(page, 'Retry');
    await visitScene('gps-off', await findText(page, 'Location services are off'));
    await setDevSettings(page, { location: 'poorAccuracy' });
    await pressButton(page, 'Retry');
    await visitScene('gps-imprecise', await findText(page, 'Accuracy is poor'));
    await setDevSettings(page, { location: 'denied' });
    await pressButton(page, 'Retry');
    await findText(page, 'Location permission is off');
    await visitScene('gps-denied');
    await pressButton(page, 'Close');

    await pressButton(page, 'Draw sketch');
    await visitScene('sketch-empty');
    await pressButton(page, 'Add Tank');
    await visitScene('sketch-selection', getButton(page, /^Remove /));
  },
};

export const filledSiteTour: Tour = {
  name: 'site-filled',
  settings: { sampleData: 'count5' },
  async run(page, visitScene) {
    await openInspection(page, FINISHED_ADDRESS);
    await openTab(page, 'Perc');
    await visitScene('perc');
    await pressButton(page, /minutes per inch$/);
    await visitScene('reading');
    await pressButton(page, 'Delete reading');
    await visitDialog(page, visitScene, 'delete-reading');
    await pressButton(page, 'Close');

    await openTab(page, 'Site');
    await visitScene('site');
    await pressButton(page, 'Remove position');
    await visitDialog(page, visitScene, 'remove-position');
    await pressButton(page, 'Edit site sketch');
    await visitScene('sketch');
    await pressButton(page, 'Done');
    await pressButton(page, 'Edit system details');
    await visitScene('system-details');
    await fillField(page, 'Sludge (in)', '90');
    await pressButton(page, 'Save');
    await visitScene('system-details-error', page.getByRole('alert').first());
  },
};
