import { formatAddressLine, splitAddress } from '@/domain/address';

test.each([
  ['5 Elm St, Austin, TX', '5 Elm St', 'Austin, TX'],
  ['5 Elm St\r\nAustin, TX', '5 Elm St', 'Austin, TX'],
  ['5 Elm St', '5 Elm St', ''],
  [', Austin', ', Austin', ''],
])('the address %j has the street %j and the locality %j', (address, street, locality) => {
  expect(splitAddress(address)).toEqual({ street, locality });
});

test('the lines of an address are joined with one comma each', () => {
  expect(formatAddressLine(' 5 Elm St,\n\nUnit 2\nAustin ')).toBe('5 Elm St, Unit 2, Austin');
});
