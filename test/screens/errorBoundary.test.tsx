import { screen } from '@testing-library/react-native';

import { BAFFLE_LABEL } from '../support/builders';
import {
  openInspection,
  pressButton,
  pressTab,
  renderInspection,
  typeText,
} from '../support/renderApp';
import { testViews } from '../support/testViews';

test('after a render error the app recovers with an edit that was not stored yet', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(testViews, 'DatePicker').mockImplementation(() => {
    throw new Error('render failure');
  });
  const { services, inspection } = await renderInspection();
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('full'));
  await typeText(`Note: ${BAFFLE_LABEL}`, 'Still here');
  await pressTab('Report');
  await pressButton(/^Next service/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();

  await pressButton('Try again');
  await openInspection(inspection.details.address);
  expect(screen.getByLabelText(`Note: ${BAFFLE_LABEL}`)).toHaveDisplayValue('Still here');
});
