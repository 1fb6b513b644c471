import { screen } from '@testing-library/react-native';

import { attachPhoto, BAFFLE_LABEL, buildSignedInspection } from '../support/builders';
import { pressButton, pressControl, pressTab, renderInspection } from '../support/renderApp';

async function renderPreview() {
  const { services } = await renderInspection({
    inspection: buildSignedInspection(),
    tab: 'Report',
  });
  await pressButton('Generate PDF');
  return services;
}

test('acceptance check 11: a sent email has the PDF and the address, and sets Sent', async () => {
  const { mailer, printer, files } = await renderPreview();
  await pressButton('Email');
  const [draft] = mailer.composeMail.mock.lastCall;
  expect(draft.recipients).toEqual(['client@example.com']);
  expect(draft.attachmentUri).toMatch(/418.Cedar.Hollow.Rd.*2027-01-08\.pdf$/);
  expect(files.readBytes(draft.attachmentUri).toString()).toBe(printer.printToPdf.mock.lastCall[0]);
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test.each(['cancelled', 'saved'])('a %s email leaves the status Completed', async (outcome) => {
  const { mailer } = await renderPreview();
  mailer.composeMail.mockResolvedValue(outcome);
  await pressButton('Email');
  expect(screen.getByText('Completed')).toBeOnTheScreen();
});

test.each([
  ['Yes, mark as Sent', 'Sent'],
  ['Not yet', 'Completed'],
])('when the composer cannot tell, "%s" gives %s', async (answer, expectedStatus) => {
  const { mailer } = await renderPreview();
  mailer.composeMail.mockResolvedValue('unknown');
  await pressButton('Email');
  await pressButton(answer);
  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test('without a mail account the share sheet opens', async () => {
  const { mailer, sharer } = await renderPreview();
  mailer.composeMail.mockResolvedValue('unavailable');
  await pressButton('Email');
  expect(sharer.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('a composer that fails gives a message', async () => {
  const { mailer } = await renderPreview();
  mailer.composeMail.mockRejectedValue(new Error('No activity found'));
  await pressButton('Email');
  expect(screen.getByText('Could not open your email')).toBeOnTheScreen();
});

test('sharing does not set Sent', async () => {
  const { sharer } = await renderPreview();
  await pressButton('Share');
  expect(sharer.shareFile).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Completed')).toBeOnTheScreen();
});

test('saving confirms the copy', async () => {
  await renderPreview();
  await pressButton('Save');
  expect(screen.getByText('Report saved')).toBeOnTheScreen();
});

test('generating again with nothing changed leaves Sent', async () => {
  await renderPreview();
  await pressButton('Email');
  await pressButton('Close');
  await pressButton('Generate PDF');
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('acceptance check 12: changing an item returns a Completed inspection to Draft', async () => {
  await renderPreview();
  await pressButton('Close');
  expect(screen.getByText('Completed')).toBeOnTheScreen();
  await pressTab('Checklist');
  await pressControl('radio', /^Concern: Outlet baffle/);
  await pressTab('Report');
  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test('the preview names each image that could not be decoded', async () => {
  const inspection = attachPhoto(buildSignedInspection());
  const { services } = await renderInspection({ inspection });
  services.images.encodeImage.mockRejectedValue(new Error('Could not decode the image'));
  await pressTab('Report');
  await pressButton('Generate PDF');
  await pressButton('Details');
  expect(
    screen.getByText(new RegExp(`photo 1 of “${BAFFLE_LABEL}”, the inspector’s signature`)),
  ).toBeOnTheScreen();
});
