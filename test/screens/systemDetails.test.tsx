import { screen } from '@testing-library/react-native';

import { buildInspection } from '../support/builders';
import {
  pressButton,
  pressControl,
  readStoredInspection,
  renderInspection,
  typeText,
} from '../support/renderApp';

async function openForm(inspection = buildInspection()) {
  const { services } = await renderInspection({ inspection, tab: 'Site' });
  await pressButton('Add details');
  return () => readStoredInspection(services, inspection.id);
}

async function typeReadings(liquidDepth, sludge, scum) {
  await typeText('Liquid depth (in)', liquidDepth);
  await typeText('Sludge (in)', sludge);
  await typeText('Scum (in)', scum);
}

test('12 in of solids in 48 in shows 25% and the cross-section while typing', async () => {
  await openForm();
  await typeReadings('48', '9', '3');

  expect(screen.getByText('25% solids')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /Tank cross-section/ })).toBeOnTheScreen();
});

test('saved details show on the Site tab with the capacity check and the interval', async () => {
  await openForm();
  await typeText('Bedrooms', '4');
  await typeText('Occupants', '4');
  await typeText('Capacity (gal)', '1,000');
  await pressButton('Save');

  expect(screen.getByText('1,000 gal')).toBeOnTheScreen();
  expect(screen.getByText('Tank is 200 gal under the required size')).toBeOnTheScreen();
  expect(screen.getByText('Estimated pumping interval: 2.6 years')).toBeOnTheScreen();
});

test('readings that make pumping due set no status', async () => {
  const inspection = buildInspection();
  const readInspection = await openForm(inspection);
  await typeReadings('48', '18', '6');
  await pressButton('Save');

  expect(screen.getByText('50% solids: pumping is due')).toBeOnTheScreen();
  expect((await readInspection()).items).toEqual(inspection.items);
});

test('solids deeper than the liquid are refused with the reason', async () => {
  const readInspection = await openForm();
  await typeReadings('48', '40', '9');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/49 in, which is deeper than the 48 in/);
  expect((await readInspection()).system.sludgeInches).toBeNull();
});

test('correcting the liquid depth clears the error on the sludge', async () => {
  await openForm();
  await typeReadings('4', '9', '3');
  await pressButton('Save');
  await typeText('Liquid depth (in)', '48');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('one tap sets the tank material', async () => {
  const readInspection = await openForm();
  await pressControl('radio', 'Concrete');
  await pressButton('Save');

  expect((await readInspection()).system.tankMaterial).toBe('Concrete');
});

test('closing with changes asks first', async () => {
  await openForm();
  await typeText('Permit number', 'A-17');
  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
