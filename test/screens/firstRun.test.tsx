import { screen } from '@testing-library/react-native';

import { createTestServices } from '../support/createTestServices';
import { pressButton, pressTab, relaunchApp, renderApp, typeText } from '../support/renderApp';

async function fillRequiredFields() {
  await typeText('Your name', 'Sam Rivera');
  await typeText('Company', '  Hill Country Septic ');
  await typeText('License number', 'OS0012345');
}

test('the first run names each required field that is empty', async () => {
  await renderApp({ profile: null });
  await pressButton('Get started');
  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Enter your name.',
    'Enter your company’s name.',
    'Enter your license number.',
  ]);
});

test('saving the profile leads to the empty list', async () => {
  await renderApp({ profile: null });
  await fillRequiredFields();
  await pressButton('Get started');
  expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
});

test('the profile is there on the next launch', async () => {
  const { services } = await renderApp({ profile: null });
  await fillRequiredFields();
  await pressButton('Get started');
  await relaunchApp(services);
  expect(screen.getByText('Hill Country Septic')).toBeOnTheScreen();
});

test('a chosen logo is stored in the profile directory', async () => {
  const { services } = await renderApp({ profile: null });
  await fillRequiredFields();
  await pressButton('Add logo');
  await pressButton('Get started');
  expect(await services.files.listFiles('profile')).toEqual([expect.stringMatching(/\.png$/)]);
});

test('a logo that cannot be stored keeps the form open with its text', async () => {
  const services = createTestServices();
  services.images.resizeImage.mockRejectedValue(new Error('ENOSPC'));
  await renderApp({ services, profile: null });
  await fillRequiredFields();
  await pressButton('Add logo');
  await pressButton('Get started');
  expect(screen.getByText('Could not save the logo')).toBeOnTheScreen();
  await pressButton('OK');
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Sam Rivera');
});

test('the profile can be changed from Settings', async () => {
  await renderApp();
  await pressTab('Settings');
  await pressButton(/^Profile/);
  await typeText('Company', 'Renamed Septic');
  await pressButton('Save');
  expect(screen.getByText('Sample Inspector · Renamed Septic')).toBeOnTheScreen();
});

test('closing a changed form asks first', async () => {
  await renderApp();
  await pressTab('Settings');
  await pressButton(/^Profile/);
  await typeText('Company', 'Renamed Septic');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Renamed Septic');
});
