import { fireEvent, screen } from '@testing-library/react-native';

import { BAFFLE_LABEL, buildInspection, passAllItems } from '../support/builders';
import {
  openInspection,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  renderInspection,
} from '../support/renderApp';

const inspection = passAllItems(buildInspection());

const drawStroke = () => fireEvent.press(screen.getByTestId('signature-pad'));
const getTile = (name) => screen.getByRole('button', { name });

async function signAs(signer) {
  await pressButton(new RegExp(`^${signer} signature`));
  drawStroke();
  await pressButton('Save signature');
}

async function changeFindings() {
  await pressTab('Checklist');
  await pressControl('radio', `Fail: ${BAFFLE_LABEL}`);
  await pressTab('Report');
}

test.each(['Inspector', 'Client'])('the %s pad signs the report', async (signer) => {
  await renderInspection({ inspection, tab: 'Report' });
  await signAs(signer);
  expect(getTile(new RegExp(`^${signer} signature, Signed`))).toBeOnTheScreen();
});

test('an empty pad is not saved', async () => {
  const { services } = await renderInspection({ inspection, tab: 'Report' });
  await pressButton(/^Inspector signature/);
  drawStroke();
  await pressButton('Clear');
  await pressButton('Save signature');
  expect(screen.getByText('The pad is empty')).toBeOnTheScreen();
  expect(await services.files.listFiles('inspections')).toEqual([]);
});

test('a signature that cannot be written stays on the pad', async () => {
  const { services } = await renderInspection({ inspection, tab: 'Report' });
  jest.spyOn(services.files, 'writeBase64').mockRejectedValueOnce(new Error('ENOSPC'));
  await signAs('Inspector');
  await pressButton('OK');
  await pressButton('Save signature');
  expect(getTile(/^Inspector signature, Signed/)).toBeOnTheScreen();
});

test('a client who signed before the findings changed is asked to sign again', async () => {
  await renderInspection({ inspection, tab: 'Report' });
  await signAs('Client');
  await changeFindings();
  await pressButton('Client signature, Findings changed. Tap to sign again');
  await pressButton('Sign again');
  drawStroke();
  await pressButton('Save signature');
  expect(getTile(/^Client signature, Signed/)).toBeOnTheScreen();
});

test('an outdated client signature is not printed', async () => {
  const { services } = await renderInspection({ inspection, tab: 'Report' });
  await signAs('Client');
  await changeFindings();
  await pressButton('Generate PDF');
  expect(screen.getByText(/that signature will be left out/)).toBeOnTheScreen();
  await pressButton('Generate anyway');
  expect(services.printer.printToPdf.mock.lastCall[0]).not.toContain(btoa('signature'));
});

test('removing a signature deletes its file', async () => {
  const { services } = await renderInspection({ inspection, tab: 'Report' });
  await signAs('Inspector');
  await pressButton(/^Inspector signature/);
  await pressButton('Remove signature');
  expect(await services.files.listFiles('inspections')).toEqual([]);
});

describe('saved signature', () => {
  async function saveSignatureInSettings() {
    await pressTab('Settings');
    await pressButton(/^Saved signature/);
    drawStroke();
    await pressButton('Save signature');
  }

  async function applySavedSignature() {
    await pressTab('Inspections');
    await openInspection(inspection.details.address);
    await pressTab('Report');
    await pressButton('Inspector signature, Tap to use your saved signature');
  }

  test('signs with one tap', async () => {
    await renderApp({ inspections: [inspection] });
    await saveSignatureInSettings();
    await applySavedSignature();
    expect(getTile(/^Inspector signature, Signed/)).toBeOnTheScreen();
  });

  test('can be kept while signing a report', async () => {
    const { services } = await renderInspection({ inspection, tab: 'Report' });
    await pressButton(/^Inspector signature/);
    drawStroke();
    await pressControl('switch', 'Keep for next time');
    await pressButton('Save signature');
    expect(await services.files.listFiles('profile')).toHaveLength(1);
  });

  test('removing it leaves signed reports their copy', async () => {
    const { services } = await renderApp({ inspections: [inspection] });
    await saveSignatureInSettings();
    await applySavedSignature();
    await pressButton('Back');
    await pressTab('Settings');
    await pressButton(/^Saved signature/);
    await pressButton('Remove signature');
    await pressButton('Remove');
    expect(await services.files.listFiles('profile')).toEqual([]);
    expect(await services.files.listFiles('inspections')).toHaveLength(1);
  });
});
