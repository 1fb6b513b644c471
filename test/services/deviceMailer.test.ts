import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Platform } from 'react-native';

import { deviceMailer } from '@/services/mail/deviceMailer';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));

const MESSAGE = { recipients: ['client@example.com'], subject: 'Report', body: '<b>Attached</b>' };
const DRAFT = { ...MESSAGE, attachmentUri: 'file:///documents/Unit%20%234.pdf' };

beforeEach(() => {
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  jest.mocked(composeAsync).mockReset().mockResolvedValue({ status: 'sent' });
});

test('opens the composer with a plain-text body and the attachment', async () => {
  await deviceMailer.composeMail(DRAFT);

  expect(composeAsync).toHaveBeenCalledWith({ ...MESSAGE, attachments: [DRAFT.attachmentUri] });
});

test.each(['sent', 'saved', 'cancelled'])('trusts the status %s only on iOS', async (status) => {
  jest.mocked(composeAsync).mockResolvedValue({ status });

  expect(await deviceMailer.composeMail(DRAFT)).toBe(Platform.OS === 'ios' ? status : 'unknown');
});

test('does not open the composer without a mail account', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);

  expect(await deviceMailer.composeMail(DRAFT)).toBe('unavailable');
  expect(composeAsync).not.toHaveBeenCalled();
});
