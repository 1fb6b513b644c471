import { fireEvent, screen } from '@testing-library/react-native';

import {
  answerItem,
  attachPhoto,
  BAFFLE_LABEL,
  buildInspection,
  buildSignedInspection,
  texasPack,
} from '../support/builders';
import {
  openInspection,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  renderInspection,
  selectOption,
  typeText,
} from '../support/renderApp';

const getPrintedHtml = (services) => services.printer.printToPdf.mock.lastCall[0];
/** The report's text, with each image's source in its place. */
const getPrintedText = (services) =>
  getPrintedHtml(services)
    .replace(/<style>.*<\/style>/s, '')
    .replace(/<img[^>]*src="([^"]*)"[^>]*>/g, ' $1 ')
    .replace(/(<[^>]*>|\s)+/g, ' ');

const renderReportTab = (inspection = buildSignedInspection()) =>
  renderInspection({ inspection, tab: 'Report' });

describe('printed content', () => {
  test('acceptance check 5: one Fail makes the header and the PDF say Fail', async () => {
    const { services } = await renderInspection({ inspection: buildSignedInspection() });
    expect(screen.getByLabelText('Overall result: Pass')).toBeOnTheScreen();
    await pressControl('radio', `Fail: ${BAFFLE_LABEL}`);
    expect(screen.getByLabelText('Overall result: Fail')).toBeOnTheScreen();
    await pressTab('Report');
    await pressButton('Generate PDF');
    expect(getPrintedText(services)).toMatch(/overall result Fail/i);
    expect(getPrintedText(services)).toContain(`Fail ${BAFFLE_LABEL}`);
    expect(getPrintedHtml(services)).toContain('class="badge solid-fail"');
  });

  test('acceptance check 6: both photos print in their item’s row', async () => {
    const inspection = attachPhoto(attachPhoto(buildSignedInspection()));
    const { services } = await renderReportTab(inspection);
    await pressButton('Generate PDF');
    const [, afterLabel] = getPrintedText(services).split(BAFFLE_LABEL);
    const [rowText] = afterLabel.split('Effluent filter in place and clean');
    for (const photo of inspection.photos) expect(rowText).toContain(btoa(photo.filePath));
  });

  test('acceptance check 9: an inspection keeps Texas when the default becomes Generic', async () => {
    const inspection = buildSignedInspection({ pack: texasPack });
    const { services } = await renderApp({ inspections: [inspection] });
    await pressTab('Settings');
    await selectOption('Default code pack', 'Texas 2027.1');
    await selectOption('Default code pack', 'Generic 2027.1');
    await pressTab('Inspections');
    await openInspection(inspection.details.address);
    expect(screen.getByText('Gravity · Texas')).toBeOnTheScreen();
    await pressTab('Report');
    await pressButton('Generate PDF');
    expect(getPrintedText(services)).toContain('Texas 2027.1');
    expect(getPrintedText(services)).not.toContain('Generic');
  });

  test('a pack version that is not on the device still prints as recorded', async () => {
    const inspection = buildSignedInspection({ pack: { ...texasPack, version: '2027.10' } });
    const { services } = await renderReportTab(inspection);
    await pressButton('Generate PDF');
    expect(getPrintedText(services)).toContain('Texas 2027.10');
  });

  test('the preview shows the HTML that was printed', async () => {
    const { services } = await renderReportTab();
    await pressButton('Generate PDF');
    expect(screen.getByTestId('html-preview')).toHaveProp('html', getPrintedHtml(services));
  });

  test('the preview gives the page count and the file size', async () => {
    await renderReportTab();

    await pressButton('Generate PDF');

    expect(screen.getByText(/^\d pages · \d+ KB$/)).toBeOnTheScreen();
  });
});

describe('generating', () => {
  test('an incomplete checklist warns first', async () => {
    const { services } = await renderReportTab(buildInspection());
    await pressButton('Generate PDF');
    expect(screen.getByText(/27 unanswered items will print as not inspected/)).toBeOnTheScreen();
    await pressButton('Go back');
    expect(services.printer.printToPdf).not.toHaveBeenCalled();
  });

  test('a photo whose file has not arrived warns first', async () => {
    const inspection = attachPhoto(buildSignedInspection());
    const { services } = await renderReportTab(inspection);
    await services.files.deleteFile(inspection.photos[0].filePath);
    await pressButton('Generate PDF');
    expect(screen.getByText(/1 picture not on this device yet/)).toBeOnTheScreen();
  });

  test('a photo is shrunk once, when the Report tab opens', async () => {
    const { services } = await renderReportTab(attachPhoto(buildSignedInspection()));
    const countPhotoEncodings = () =>
      services.images.encodeImage.mock.calls.filter(([uri]) => uri.endsWith('.jpg')).length;
    expect(countPhotoEncodings()).toBe(1);
    await pressButton('Generate PDF');
    expect(countPhotoEncodings()).toBe(1);
  });

  test('a photo that failed when the Report tab opened is tried again', async () => {
    const inspection = attachPhoto(buildSignedInspection());
    const { services } = await renderInspection({ inspection });
    services.images.encodeImage.mockRejectedValueOnce(new Error('Out of memory'));
    await pressTab('Report');
    await pressButton('Generate PDF');
    expect(getPrintedText(services)).toContain(btoa(inspection.photos[0].filePath));
  });

  test('cancelling while it prints leaves the inspection a Draft', async () => {
    const { services } = await renderReportTab();
    services.printer.printToPdf.mockImplementation(() => new Promise(() => {}));
    await pressButton('Generate PDF');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(screen.getByText('Draft')).toBeOnTheScreen();
  });

  test('a failed print says so and can be tried again', async () => {
    const { services } = await renderReportTab();
    services.printer.printToPdf.mockRejectedValueOnce(new Error('print failed'));
    await pressButton('Generate PDF');
    expect(screen.getByText('Could not generate the PDF')).toBeOnTheScreen();
    await pressButton('Try again');
    expect(screen.getByText('Completed')).toBeOnTheScreen();
  });
});

describe('override', () => {
  const failedInspection = answerItem(buildSignedInspection(), { status: 'fail' });

  async function overrideWithReason(reason) {
    await pressButton('Override');
    await typeText('Reason', reason);
    await pressButton('Save override');
  }

  test('requires a reason', async () => {
    await renderReportTab(failedInspection);
    await overrideWithReason('   ');
    expect(screen.getByRole('alert')).toHaveTextContent(/Give your reason/);
  });

  test('replaces the result and prints the reason', async () => {
    const { services } = await renderReportTab(failedInspection);
    await overrideWithReason('Replaced on site');
    expect(screen.getByLabelText('Overall result: Pass')).toBeOnTheScreen();
    await pressButton('Generate PDF');
    expect(getPrintedText(services)).toContain('Replaced on site');
  });

  test('can be removed', async () => {
    await renderReportTab(failedInspection);
    await overrideWithReason('Replaced on site');
    await pressButton('Change override');
    await pressButton('Remove override');
    expect(screen.getByLabelText('Overall result: Fail')).toBeOnTheScreen();
  });
});

describe('next service', () => {
  test('a Texas aerobic system suggests 4 months, and the date prints', async () => {
    const inspection = buildSignedInspection({ pack: texasPack, systemType: 'aerobic' });
    const { services } = await renderReportTab(inspection);
    await pressControl('radio', 'In 4 months');
    await pressButton('Generate PDF');
    expect(getPrintedText(services)).toContain('May 8, 2027');
  });

  test('the calendar stays open after its year is changed', async () => {
    await renderReportTab();
    await pressButton(/^Next service/);
    fireEvent.changeText(screen.getByTestId('date-picker'), '2030-01-08');
    expect(screen.getByTestId('date-picker')).toHaveDisplayValue('2030-01-08');
  });

  test('a date before the inspection is refused', async () => {
    await renderReportTab();
    await pressButton(/^Next service/);
    fireEvent.changeText(screen.getByTestId('date-picker'), '2026-05-08');
    expect(screen.getByRole('alert')).toHaveTextContent(/after the inspection, Jan 8, 2027/);
  });
});
