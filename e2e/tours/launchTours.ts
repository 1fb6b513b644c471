import { completeFirstRun, fillField, getButton, getField, openTab } from '../support/jobSteps';
import { setDevSettings } from '../support/openApp';
import {
  DRAFT_ADDRESS,
  FINISHED_ADDRESS,
  findText,
  openInspection,
  pressButton,
  pressRadio,
  visitDialog,
  type Tour,
} from './tour';

export const firstRunTour: Tour = {
  name: 'first-run',
  settings: {},
  async run(page, visitScene) {
    await visitScene('welcome');
    await pressButton(page, 'Get started');
    await visitScene('welcome-errors', page.getByRole('alert').first());
    await completeFirstRun(page);
    await findText(page, 'No inspections yet');
    await visitScene('list-empty');

    await pressButton(page, 'New inspection');
    await visitScene('new-inspection');
    await pressButton(page, /^Inspection date/);
    await visitScene('date-picker', getButton(page, 'Set date'));
    await fillField(page, 'Client email', 'marisol@');
    await pressButton(page, 'Create');
    await visitScene('new-inspection-errors', page.getByRole('alert').first());
    await pressButton(page, 'Close');
    await visitDialog(page, visitScene, 'discard-changes', 'Discard');
  },
};

export const listTour: Tour = {
  name: 'list',
  settings: { sampleData: 'count5' },
  async run(page, visitScene) {
    await visitScene('list');
    // A small or short screen has a filter dialog in place of the row of filters.
    if (await getButton(page, 'Filter').isVisible()) {
      await pressButton(page, 'Filter');
      await visitDialog(page, visitScene, 'filter-menu', 'Due');
    } else {
      await pressRadio(page, 'Due');
    }
    await visitScene('list-due');
    await fillField(page, 'Search address or client', 'Elm');
    await visitScene('no-matches');
    await pressButton(page, 'Show all inspections');

    await getField(page, 'Search address or client').fill(FINISHED_ADDRESS);
    await pressButton(page, /^Options for 418/);
    await visitDialog(page, visitScene, 'inspection-menu', 'Delete inspection');
    await visitDialog(page, visitScene, 'delete-inspection');
    await pressButton(page, /^Options for 418/);
    await pressButton(page, 'Inspect again');
    await visitScene('inspect-again', await findText(page, /^Copied from/));
    await pressButton(page, 'Create');
    await visitScene('previous-finding', await findText(page, /^Fail on /));

    await pressButton(page, 'Inspection options');
    await pressButton(page, 'Edit details');
    await visitScene('edit-details');
  },
};

export const faultTour: Tour = {
  name: 'faults',
  settings: { sampleData: 'count5' },
  async run(page, visitScene) {
    await openInspection(page, DRAFT_ADDRESS);
    await setDevSettings(page, { disk: 'full' });
    await pressRadio(page, /^Fail: /);
    await visitScene('save-failed', await findText(page, /not saved yet/));
    await pressButton(page, /^Take photo/);
    await visitDialog(page, visitScene, 'photo-not-saved', 'Discard');
    await setDevSettings(page, { disk: 'works', reading: 'missingPhotos' });
    await pressButton(page, 'Back');

    await openInspection(page, FINISHED_ADDRESS);
    await getButton(page, /^Photo 1: /)
      .first()
      .scrollIntoViewIfNeeded();
    await visitScene('thumbnail-missing', await findText(page, 'Not synced'));
    await pressButton(page, /^Photo 1: /);
    await visitScene('photo-missing', await findText(page, /not on this device yet/));
    await pressButton(page, 'Mark up');
    await visitScene('markup-missing', await findText(page, /not on this device yet/));
    await pressButton(page, 'Done');
    await pressButton(page, 'Close');
    await setDevSettings(page, { reading: 'damagedPhotos' });
    await pressButton(page, /^Photo 1: /);
    await visitScene('photo-damaged', await findText(page, /file is damaged/));
    await pressButton(page, 'Close');
    await openTab(page, 'Report');
    await pressButton(page, 'Generate PDF');
    await visitScene('pictures-not-printed', await findText(page, /did not print/));
    await pressButton(page, 'Details');
    await visitDialog(page, visitScene, 'pictures-not-printed-details', 'OK');
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');

    await setDevSettings(page, { reading: 'corruptInspections' });
    await openInspection(page, '2950 Ranch Road 12');
    await findText(page, 'Could not open this inspection');
    await visitScene('inspection-unreadable');
    await pressButton(page, 'Back');
    await visitScene('list-unreadable', await findText(page, 'Could not open 1 inspection'));
    await setDevSettings(page, { reading: 'hangs' });
    await openInspection(page, '1604 Limestone Ridge Trl');
    await visitScene('inspection-loading');

    await setDevSettings(page, { reading: 'fails' });
    await page.reload();
    await findText(page, 'Could not open your records');
    await visitScene('launch-failed');
    await setDevSettings(page, { reading: 'corruptProfile' });
    await pressButton(page, 'Try again');
    await visitScene('profile-unreadable', await findText(page, 'Could not read your profile'));

    await completeFirstRun(page);
    await setDevSettings(page, { reading: 'works', datePicker: 'crashes' });
    await pressButton(page, 'New inspection');
    await pressButton(page, /^Inspection date/);
    await findText(page, 'Something went wrong');
    await visitScene('render-error');
  },
};
