import { z } from 'zod';

import {
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_REASON_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
} from '@/constants/limits';

import { calendarDateSchema } from './record';
import { systemTypeSchema } from './systemType';

const MIN_PHONE_DIGIT_COUNT = 7;

export function createTextField(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Shorten this to ${maxLength.toLocaleString('en-US')} characters or fewer.`);
}

/** Removes what copying from a contact, a link or a message adds, and undoes smart punctuation. */
function normalizeEmail(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/^[^<>@]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/i, '')
    .replace(/[‘’]/g, "'")
    .trim();
}

const optionalEmailField = createTextField(MAX_NAME_LENGTH)
  .overwrite(normalizeEmail)
  .refine(
    // zod's default pattern rejects valid characters before the @, such as & and é.
    (text) => text === '' || z.regexes.rfc5322Email.test(text),
    'Enter one email address, like name@example.com.',
  );

export const profileFormSchema = z.object({
  name: createTextField(MAX_NAME_LENGTH).min(1, 'Enter your name.'),
  company: createTextField(MAX_NAME_LENGTH).min(1, 'Enter your company’s name.'),
  licenseNumber: createTextField(MAX_SHORT_TEXT_LENGTH).min(1, 'Enter your license number.'),
  phone: createTextField(MAX_SHORT_TEXT_LENGTH).refine(
    (text) => text === '' || text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT,
    'Enter the full phone number, like (555) 010-0142.',
  ),
  email: optionalEmailField,
  /** The URI of the stored logo or of a newly chosen one. */
  logoUri: z.string().nullable(),
});

export const inspectionFormSchema = z.object({
  address: createTextField(MAX_ADDRESS_LENGTH).min(1, 'Enter the property’s address.'),
  clientName: createTextField(MAX_NAME_LENGTH).min(1, 'Enter the client’s name.'),
  clientEmail: optionalEmailField,
  systemType: systemTypeSchema,
  codePackId: z.string(),
  date: calendarDateSchema,
});

export const overrideFormSchema = z.object({
  result: z.enum(['pass', 'fail']),
  reason: createTextField(MAX_REASON_LENGTH).min(1, 'Give your reason. It prints on the report.'),
});

export const customItemFormSchema = z.object({
  label: createTextField(MAX_NAME_LENGTH).min(1, 'Say what you are checking.'),
});

export type ProfileFormValues = z.infer<typeof profileFormSchema>;
export type InspectionFormValues = z.infer<typeof inspectionFormSchema>;
