import { findPumpingInterval } from '@/domain/pumping';

import { GENERIC_PACK } from '../../code-packs/jurisdictions/generic';

test('finds the interval of a listed tank size', () => {
  const row = findPumpingInterval(GENERIC_PACK, { tankGallons: 1000, occupants: 4 });
  expect(row?.yearsInterval).toBe(2.6);
});

test('an unlisted size takes the next smaller tank', () => {
  const row = findPumpingInterval(GENERIC_PACK, { tankGallons: 1200, occupants: 4 });
  expect(row?.tankGallons).toBe(1000);
});

test.each([
  { tankGallons: 400, occupants: 2 },
  { tankGallons: 1000, occupants: 9 },
])('has no interval outside the table: %j', (input) => {
  expect(findPumpingInterval(GENERIC_PACK, input)).toBeNull();
});
