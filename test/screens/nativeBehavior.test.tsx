import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { pressButton, pressTab, renderApp, renderInspection } from '../support/renderApp';

const isIos = Platform.OS === 'ios';

test('a dialog is announced on iOS, which has no live regions', async () => {
  await renderInspection();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await pressButton('Inspection options');

  expect(announce).toHaveBeenCalledTimes(isIos ? 1 : 0);
});

test('an invalid field gives its error to the screen reader', async () => {
  await renderApp();
  await pressButton('New inspection');

  await pressButton('Create');

  const { accessibilityHint } = screen.getByLabelText('Property address').props;
  expect(screen.getAllByRole('alert')[0]).toHaveTextContent(accessibilityHint);
});

test('an iOS modal measures its own safe area', async () => {
  await renderApp();

  await pressButton('New inspection');

  expect(screen.UNSAFE_getAllByType(SafeAreaProvider)).toHaveLength(isIos ? 2 : 1);
});

test('the Report tab stays rendered below a sheet', async () => {
  await renderInspection();
  await pressTab('Report');

  await pressButton('Override');

  expect(screen.getByText('Signatures', { includeHiddenElements: true })).toBeTruthy();
});
