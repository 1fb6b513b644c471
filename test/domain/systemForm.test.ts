import { createSystemFormSchema, convertToSystemFormValues } from '@/domain/systemForm';

import { buildInspection } from '../support/builders';

const BLANK_INPUT = convertToSystemFormValues(buildInspection().system);
const parseForm = (input) => createSystemFormSchema(2027).safeParse({ ...BLANK_INPUT, ...input });

test('a blank form gives the values of a new inspection', () => {
  const { updatedAt, deletedAt, ...values } = buildInspection().system;

  expect(parseForm({}).data).toEqual(values);
});

test('accepts a decimal comma and a thousands separator', () => {
  expect(parseForm({ sludgeInches: ' 9,5 ', tankGallons: '1,250' }).data).toMatchObject({
    sludgeInches: 9.5,
    tankGallons: 1250,
  });
});

test('accepts solids that fill the whole liquid depth', () => {
  const input = { liquidDepthInches: '48', sludgeInches: '40', scumInches: '8' };
  expect(parseForm(input).success).toBe(true);
});

test.each([
  [{ liquidDepthInches: '48', sludgeInches: '40', scumInches: '9' }, 'sludgeInches', 'total 49 in'],
  [{ liquidDepthInches: '48', scumInches: '60' }, 'scumInches', 'deeper than the 48 in'],
  [{ liquidDepthInches: '0' }, 'liquidDepthInches', 'more than zero'],
  [{ sludgeInches: '-2' }, 'sludgeInches', 'negative'],
  [{ yearInstalled: '2028' }, 'yearInstalled', '2027 or less'],
  [{ yearInstalled: '98' }, 'yearInstalled', '1850 or more'],
  [{ bedrooms: '2.5' }, 'bedrooms', 'whole number'],
  [{ permitNumber: 'x'.repeat(61) }, 'permitNumber', '60 characters'],
])('refuses %j with the reason', (input, field, reason) => {
  expect(parseForm(input).error.issues).toMatchObject([
    { path: [field], message: expect.stringContaining(reason) },
  ]);
});
