import { act, screen } from '@testing-library/react-native';

import { BAFFLE_LABEL, buildInspection, findItem, seedRecords } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import {
  launchApp,
  openInspection,
  pressButton,
  pressControl,
  readStoredInspection,
  renderInspection,
  typeText,
} from '../support/renderApp';

const NOTE_LABEL = `Note: ${BAFFLE_LABEL}`;
const SAVE_FAILURE = 'Your latest changes are not saved yet';

test('text typed just before termination is there on the next launch', async () => {
  const { services, inspection } = await renderInspection();
  await typeText(NOTE_LABEL, 'Last words');
  const valuesAtTermination = new Map(services.keyValueStore.values);
  screen.unmount();
  const nextServices = createTestServices();
  valuesAtTermination.forEach((value, key) => nextServices.keyValueStore.values.set(key, value));
  await launchApp(nextServices);
  await openInspection(inspection.details.address);
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Last words');
});

test('a failed write is shown, and retried until it succeeds', async () => {
  const { services, inspection } = await renderInspection();
  const setItem = jest
    .spyOn(services.keyValueStore, 'setItem')
    .mockRejectedValue(new Error('full'));
  await pressControl('radio', `Fail: ${BAFFLE_LABEL}`);
  expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
  setItem.mockRestore();
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(screen.queryByText(SAVE_FAILURE)).toBeNull();
  expect(findItem(await readStoredInspection(services, inspection.id)).status).toBe('fail');
});

test('a corrupt inspection is reported and the others still open', async () => {
  const services = createTestServices();
  const [corrupt, intact] = [buildInspection({ address: '1 Corrupt St' }), buildInspection()];
  const { keys } = await seedRecords(services, { inspections: [corrupt, intact] });
  services.keyValueStore.values.set(keys.inspectionPrefix + corrupt.id, '{"formatVersion":1,"val');
  await launchApp(services);
  await openInspection('1 Corrupt St');
  expect(screen.getByText('Could not open this inspection')).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByText('Could not open 1 inspection')).toBeOnTheScreen();
  await openInspection(intact.details.address);
  expect(screen.getByText('0 of 27 answered')).toBeOnTheScreen();
});

test('a failed read at launch offers a retry instead of the first run', async () => {
  const services = createTestServices();
  await seedRecords(services, { inspections: [buildInspection()] });
  jest.spyOn(services.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('locked'));
  await launchApp(services);
  expect(screen.getByText('Could not open your records')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(screen.getByText('418 Cedar Hollow Rd')).toBeOnTheScreen();
});
