import { createDeviceServices } from '@/services/createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('react-native-zip-archive', () => ({}));
jest.mock('../../modules/store-billing', () => ({ StoreBilling: {} }));
jest.mock('@react-native-google-signin/google-signin', () => {
  throw new Error('RNGoogleSignin is not linked on iOS, so importing it at launch would crash');
});

test('creates the release services without loading Google sign-in', () => {
  expect(createDeviceServices).not.toThrow();
});
