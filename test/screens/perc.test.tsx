import { screen } from '@testing-library/react-native';

import { addPercReading, listPercReadings } from '@/domain/percReadings';

import { buildInspection } from '../support/builders';
import {
  pressButton,
  pressControl,
  readStoredInspection,
  renderInspection,
  typeText,
} from '../support/renderApp';

function renderWithReading(reading = { holeLabel: 'Hole A', minutes: 30, inches: 6 }) {
  const inspection = addPercReading(buildInspection(), 'reading-1', reading);
  return renderInspection({ inspection, tab: 'Perc' });
}

async function addReading(minutes: string, inches: string) {
  await pressButton('Add reading');
  await typeText('Minutes', minutes);
  await typeText('Inches dropped', inches);
  await pressButton('Save reading');
}

test('shows a dash until there is a reading', async () => {
  await renderInspection({ tab: 'Perc' });

  expect(screen.getByText('—')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'No readings yet' })).toBeOnTheScreen();
});

test('acceptance check 3: 30/6 and 27.5/5 give 5.0 and 5.5, and average 5.3', async () => {
  await renderInspection({ tab: 'Perc' });

  await addReading('30', '6');
  await addReading('27.5', '5');

  expect(
    screen.getByRole('button', { name: /^Hole A, .* 5\.0 minutes per inch/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Hole B, .* 5\.5 minutes per inch/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText('5.3')).toBeOnTheScreen();
  expect(screen.getByText('2 readings · slowest 5.5')).toBeOnTheScreen();
});

test('acceptance check 4: minutes "5,5" over 1 inch are saved as 5.5 MPI', async () => {
  const { services, inspection } = await renderInspection({ tab: 'Perc' });

  await addReading('5,5', '1');

  expect(screen.getByRole('button', { name: /5\.5 minutes per inch/ })).toBeOnTheScreen();
  const stored = await readStoredInspection(services, inspection.id);
  expect(stored.percReadings).toMatchObject([{ minutes: 5.5, inches: 1 }]);
});

test('a fraction key adds an exact fraction to the whole inches', async () => {
  const { services, inspection } = await renderInspection({ tab: 'Perc' });
  await pressButton('Add reading');
  await typeText('Minutes', '30');
  await typeText('Inches dropped', '2');

  await pressControl('radio', '7/8 inch');
  await pressButton('Save reading');

  expect(screen.getByText('30 min · 2 7/8 in drop')).toBeOnTheScreen();
  const stored = await readStoredInspection(services, inspection.id);
  expect(stored.percReadings).toMatchObject([{ inches: 2.875 }]);
});

test('the form shows the rate before it is saved', async () => {
  await renderInspection({ tab: 'Perc' });
  await pressButton('Add reading');

  await typeText('Minutes', '30');
  await pressControl('radio', '7/8 inch');

  expect(screen.getByText('34.3')).toBeOnTheScreen();
});

test('invalid values name their causes and are not saved', async () => {
  const { services, inspection } = await renderInspection({ tab: 'Perc' });

  await addReading('1,000', '0');

  expect(screen.getByText('Leave out the thousands separator.')).toBeOnTheScreen();
  expect(screen.getByText('Enter more than zero.')).toBeOnTheScreen();
  expect((await readStoredInspection(services, inspection.id)).percReadings).toEqual([]);
});

test('editing the minutes keeps a stored fraction', async () => {
  await renderWithReading({ holeLabel: 'Hole A', minutes: 30, inches: 0.875 });
  await pressButton(/^Hole A/);

  await typeText('Minutes', '7');
  await pressButton('Save reading');

  expect(
    screen.getByRole('button', { name: /7 min · 7\/8 in drop, 8\.0 minutes/ }),
  ).toBeOnTheScreen();
});

test('deleting an edited reading asks once and closes the form', async () => {
  const { services, inspection } = await renderWithReading();
  await pressButton(/^Hole A/);
  await typeText('Minutes', '7');

  await pressButton('Delete reading');
  await pressButton('Delete');

  expect(screen.getByRole('heading', { name: 'No readings yet' })).toBeOnTheScreen();
  expect(listPercReadings(await readStoredInspection(services, inspection.id))).toEqual([]);
});

test('cancelling a deletion keeps the reading', async () => {
  const { services, inspection } = await renderWithReading();
  await pressButton(/^Hole A/);

  await pressButton('Delete reading');
  await pressButton('Cancel');

  expect(listPercReadings(await readStoredInspection(services, inspection.id))).toHaveLength(1);
});

test('"Include in report" is stored', async () => {
  const { services, inspection } = await renderWithReading();

  await pressControl('switch', 'Include in report');

  expect((await readStoredInspection(services, inspection.id)).perc.isInReport).toBe(false);
});
