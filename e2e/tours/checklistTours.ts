import { BAFFLE_LABEL, fillField, getButton, openTab } from '../support/jobSteps';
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

export const checklistTour: Tour = {
  name: 'checklist',
  settings: { sampleData: 'count5', camera: 'denied', photoLibrary: 'fails' },
  async run(page, visitScene) {
    await openInspection(page, DRAFT_ADDRESS);
    await getButton(page, 'Next unanswered').waitFor();
    await visitScene('checklist');
    await pressButton(page, 'Pass the rest: Site');
    await visitScene('passed-the-rest', getButton(page, 'Pass the rest: Septic tank'));
    await pressButton(page, 'Dismiss');

    await pressRadio(page, `Fail: ${BAFFLE_LABEL}`);
    await fillField(page, `Note: ${BAFFLE_LABEL}`, 'Cracked at the waterline.');
    await visitScene('finding', getButton(page, 'Save this note'));
    await pressButton(page, `Options: ${BAFFLE_LABEL}`);
    await visitDialog(page, visitScene, 'item-menu');
    await pressButton(page, 'Save this note');
    await visitScene('saved-note', getButton(page, /^Add saved note/).first());
    await pressButton(page, /^Remove saved note/);
    await visitDialog(page, visitScene, 'remove-saved-note');

    await pressButton(page, `Take photo: ${BAFFLE_LABEL}`);
    await visitDialog(page, visitScene, 'camera-denied', 'Choose from library');
    await visitDialog(page, visitScene, 'library-failed', 'OK');
    await setDevSettings(page, { camera: 'fails' });
    await pressButton(page, `Take photo: ${BAFFLE_LABEL}`);
    await visitDialog(page, visitScene, 'camera-failed');
    await pressButton(page, 'Add item: Site');
    await visitScene('add-item');
  },
};

export const photoTour: Tour = {
  name: 'photos',
  settings: { sampleData: 'count5' },
  async run(page, visitScene) {
    await openInspection(page, FINISHED_ADDRESS);
    await visitScene('finding-with-photos', getButton(page, `Take photo: ${BAFFLE_LABEL}`));
    await visitScene('measured-item', page.getByRole('textbox', { name: /^Reading in/ }).first());
    await pressButton(page, new RegExp(`^Photo 1: ${BAFFLE_LABEL}`));
    await visitScene('photo');
    await pressButton(page, 'Delete photo');
    await visitDialog(page, visitScene, 'delete-photo');
    await pressButton(page, 'Move to another item');
    await visitScene('move-photo', page.getByRole('radio', { checked: true }));
    await pressButton(page, 'Close');
    await pressButton(page, 'Mark up');
    await visitScene('markup');
    await pressButton(page, 'Clear');
    await visitDialog(page, visitScene, 'clear-markup');
    await pressButton(page, 'Done');
    await page.getByRole('switch', { name: 'Include in report' }).click();
    await pressButton(page, 'Close');
    await visitScene('photo-left-out', await findText(page, 'Left out'));

    await pressButton(page, 'Inspection options');
    await pressButton(page, 'Edit details');
    await page.getByRole('combobox', { name: 'System type' }).selectOption('gravity');
    await pressButton(page, 'Save');
    await visitScene('orphaned-items', getButton(page, /^Delete: /).first());
    await pressButton(page, /^Delete: /);
    await visitDialog(page, visitScene, 'delete-item');
    await openTab(page, 'Report');
    await visitScene('signature-outdated', getButton(page, /^Client signature/));
  },
};
