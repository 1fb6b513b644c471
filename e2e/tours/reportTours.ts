import { fillField, openTab, signInspection } from '../support/jobSteps';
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

export const signingTour: Tour = {
  name: 'signing',
  settings: { sampleData: 'count5' },
  async run(page, visitScene) {
    await openInspection(page, DRAFT_ADDRESS);
    await openTab(page, 'Report');
    await visitScene('report-unfinished');
    await pressButton(page, 'Generate PDF');
    await visitDialog(page, visitScene, 'report-warnings', 'Go back');
    await pressButton(page, 'Override');
    await fillField(page, 'Reason', 'The tank could not be located.');
    await visitScene('override');
    await pressButton(page, 'Save override');
    await visitScene('overridden', await findText(page, /^Overridden to/));

    await pressButton(page, /^Inspector signature/);
    await visitScene('signature-pad');
    await pressButton(page, 'Save signature');
    await visitDialog(page, visitScene, 'signature-pad-empty', 'OK');
    await pressButton(page, 'Close');
    await signInspection(page, 'Client');
    await pressButton(page, /^Client signature/);
    await visitDialog(page, visitScene, 'signature-menu');
  },
};

export const deliveryTour: Tour = {
  name: 'delivery',
  settings: { sampleData: 'count5', printer: 'hangs', mail: 'fails' },
  async run(page, visitScene) {
    await openInspection(page, FINISHED_ADDRESS);
    await openTab(page, 'Report');
    await visitScene('report');
    await pressButton(page, 'Generate PDF');
    await findText(page, 'Generating the PDF');
    await visitScene('pdf-generating');
    await pressButton(page, 'Cancel');
    await setDevSettings(page, { printer: 'fails' });
    await pressButton(page, 'Generate PDF');
    await findText(page, 'Could not generate the PDF');
    await visitScene('pdf-failed');
    await setDevSettings(page, { printer: 'works' });
    await pressButton(page, 'Try again');
    await page.frameLocator('iframe').getByText(FINISHED_ADDRESS).first().waitFor();
    await visitScene('preview');

    await pressButton(page, 'Save');
    await visitDialog(page, visitScene, 'report-saved', 'OK');
    await pressButton(page, 'Email');
    await visitDialog(page, visitScene, 'mail-failed', 'OK');
    await setDevSettings(page, { mail: 'noAccount' });
    await pressButton(page, 'Email');
    await visitDialog(page, visitScene, 'confirm-sent', 'Not yet');
  },
};
