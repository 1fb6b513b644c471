import { fireEvent, screen } from '@testing-library/react-native';

import { editRecord } from '@/domain/inspectionEdits';
import { computeReportHash, markReportGenerated } from '@/domain/inspectionStatus';

import { attachPhoto, buildInspection, texasPack } from '../support/builders';
import {
  fillNewInspection,
  flushPromises,
  openInspection,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  selectOption,
  typeText,
} from '../support/renderApp';

const cedar = buildInspection({ pack: texasPack });
const pena = buildInspection({ address: '12/B Peña Rd #3', clientName: 'Zoë O’Neil' });

describe('list', () => {
  test('a card shows address, client, date, status, result and pack', async () => {
    await renderApp({ inspections: [cedar] });
    const name = '418 Cedar Hollow Rd, Sample Client, Jan 8, 2027, Draft, Incomplete';
    expect(screen.getByRole('button', { name })).toHaveTextContent(/Texas/);
  });

  test('search ignores case and accents', async () => {
    await renderApp({ inspections: [cedar, pena] });
    await typeText('Search address or client', ' PENA zoe ');
    expect(screen.getByText('12/B Peña Rd #3')).toBeOnTheScreen();
    expect(screen.queryByText('418 Cedar Hollow Rd')).toBeNull();
  });

  test('a search without a match offers to show everything', async () => {
    await renderApp({ inspections: [cedar] });
    await typeText('Search address or client', 'nowhere');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
    await pressButton('Show all inspections');
    expect(screen.getByText('418 Cedar Hollow Rd')).toBeOnTheScreen();
  });

  test('a status filter shows that status only', async () => {
    await renderApp({ inspections: [cedar, markReportGenerated(pena, computeReportHash(pena))] });
    await pressControl('radio', 'Completed');
    expect(screen.getByText('12/B Peña Rd #3')).toBeOnTheScreen();
    expect(screen.queryByText('418 Cedar Hollow Rd')).toBeNull();
  });

  test('the Due filter shows inspections whose next service is near', async () => {
    jest.setSystemTime(new Date(2027, 4, 1));
    const inspections = [
      editRecord(cedar, 'nextService', { date: '2027-05-08' }),
      editRecord(pena, 'nextService', { date: '2028-01-08' }),
    ];
    await renderApp({ inspections });
    await pressControl('radio', 'Due');
    expect(screen.getByText('Next service May 8, 2027')).toBeOnTheScreen();
    expect(screen.queryByText('12/B Peña Rd #3')).toBeNull();
  });

  test('the card shows an edit after going back', async () => {
    await renderApp({ inspections: [cedar] });
    await openInspection(cedar.details.address);
    await pressControl('radio', /^Fail: Outlet baffle/);
    await pressButton('Back');
    expect(screen.getByRole('button', { name: /Draft, Fail$/ })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('a confirmed delete removes the inspection and its files', async () => {
    const { services } = await renderApp({ inspections: [attachPhoto(cedar)] });
    await pressButton(/^Options for/);
    await pressButton('Delete inspection');
    await pressButton('Delete');
    expect(screen.getByText('No inspections yet')).toBeOnTheScreen();
    expect(await services.files.listFiles('inspections')).toEqual([]);
  });

  test('a cancelled delete keeps the inspection', async () => {
    await renderApp({ inspections: [cedar] });
    await pressButton(/^Options for/);
    await pressButton('Delete inspection');
    await pressButton('Cancel');
    expect(screen.getByText('418 Cedar Hollow Rd')).toBeOnTheScreen();
  });

  test('deleting from the open inspection returns to the list', async () => {
    await renderApp({ inspections: [cedar] });
    await openInspection(cedar.details.address);
    await pressButton('Inspection options');
    await pressButton('Delete inspection');
    await pressButton('Delete');
    expect(screen.getByText('No inspections yet')).toBeOnTheScreen();
  });
});

describe('new inspection', () => {
  test('Create opens the checklist of the new inspection', async () => {
    await renderApp();
    await fillNewInspection();
    await pressButton('Create');
    expect(screen.getByRole('heading', { name: '12 Oak St' })).toBeOnTheScreen();
    expect(screen.getByText('0 of 27 answered')).toBeOnTheScreen();
  });

  test('double-tapping Create makes one inspection', async () => {
    await renderApp();
    await fillNewInspection();
    const createButton = screen.getByRole('button', { name: 'Create' });
    fireEvent.press(createButton);
    fireEvent.press(createButton);
    await flushPromises();
    await pressButton('Back');
    expect(screen.getAllByText('12 Oak St')).toHaveLength(1);
  });

  test('an invalid client email names the fix', async () => {
    await renderApp();
    await fillNewInspection();
    await typeText('Client email', 'owner@example');
    await pressButton('Create');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter one email address, like name@example.com.',
    );
  });

  test('the code pack defaults to the one chosen in Settings', async () => {
    await renderApp();
    await pressTab('Settings');
    await selectOption('Default code pack', 'Texas 2027.1');
    await pressTab('Inspections');
    await fillNewInspection();
    await pressButton('Create');
    expect(screen.getByText('Gravity · Texas')).toBeOnTheScreen();
  });

  test('the chosen date shows on the card', async () => {
    await renderApp();
    await fillNewInspection();
    await pressButton(/^Inspection date/);
    fireEvent.changeText(screen.getByTestId('date-picker'), '2026-12-31');
    await pressButton('Create');
    await pressButton('Back');
    expect(screen.getByText('Dec 31, 2026')).toBeOnTheScreen();
  });
});
