import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import licenses from '@/constants/licenses.gen.json';
import { DISCLAIMER } from '@/domain/text';

import { dependencies } from '../../package.json';
import { pressButton, pressTab, renderApp } from '../support/renderApp';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));

async function openAbout() {
  await renderApp();
  await pressTab('Settings');
  await pressButton(/^About/);
}

test('About shows the version of the build', async () => {
  await openAbout();

  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});

test('About shows the disclaimer', async () => {
  await openAbout();

  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
});

test('the privacy statement describes this platform’s device backup', async () => {
  await openAbout();

  const expectedText = Platform.select({
    ios: /that backup includes your records/,
    android: /left out of your Google backup/,
  });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a license opens to its full text', async () => {
  await openAbout();
  await pressButton(/^Licenses/);

  await pressButton(/^Inter typeface/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
});

test('the licenses cover every dependency (npm run generate:licenses)', () => {
  expect(licenses.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
