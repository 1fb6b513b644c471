import { inspectionFormSchema } from '@/domain/forms';

const emailField = inspectionFormSchema.shape.clientEmail;

test.each([
  ['o’neil@example.com', "o'neil@example.com"],
  ['josé@example.com', 'josé@example.com'],
  ['j&j+septic@example.com', 'j&j+septic@example.com'],
  ['Peña, Marisol <marisol@example.com>', 'marisol@example.com'],
  ['mailto:marisol@example.com', 'marisol@example.com'],
  ['\u202amarisol@example.com\u202c\u00a0', 'marisol@example.com'],
])('reads the email address %j as %j', (text, expected) => {
  expect(emailField.parse(text)).toBe(expected);
});

test.each([
  'marisol@example',
  'marisol pena@example.com',
  'marisol@example.com, dana@example.com',
  'Marisol <marisol@example.com>, Dana <dana@example.com>',
])('refuses the email address %j', (text) => {
  expect(emailField.safeParse(text).error.issues[0].message).toBe(
    'Enter one email address, like name@example.com.',
  );
});
