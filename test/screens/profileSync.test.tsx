import { act, screen } from '@testing-library/react-native';

import { editProfile } from '@/domain/profile';

import { seedRecords } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { flushPromises, launchApp, pressButton, pressTab, typeText } from '../support/renderApp';
import { createSyncDevice } from '../sync/support/testDevice';

test('saving the profile keeps a field that arrived while the form was open', async () => {
  const services = createTestServices();
  await (await seedRecords(services)).sync.enableSync();
  await flushPromises();
  const tablet = await createSyncDevice(services.cloudSync.connection.account);
  await tablet.enableSync();
  await launchApp(services);
  await pressTab('Settings');
  await pressButton(/^Profile/);

  const { profile } = tablet.stores;
  profile.setValue(editProfile(profile.getState(), { name: 'Sam Rivera' }));
  await tablet.syncNow();
  await act(async () => [false, true].forEach(services.network.setOnline));
  await flushPromises();

  await typeText('Company', 'Renamed Septic');
  await pressButton('Save');
  expect(screen.getByText('Sam Rivera · Renamed Septic')).toBeOnTheScreen();
});
