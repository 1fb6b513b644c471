import { notificationAsync, selectionAsync } from 'expo-haptics';

import { deviceHaptics } from '@/services/haptics/deviceHaptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test('plays the selection feedback', () => {
  deviceHaptics.playSelection();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('plays the success feedback', () => {
  deviceHaptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
