import { listServiceDateSuggestions } from '@/domain/nextService';

import { texasPack } from '../support/builders';

test('a system type without an interval in the pack gets 1 and 3 years', () => {
  const details = { date: '2027-01-08', systemType: 'gravity' };

  expect(listServiceDateSuggestions(details, texasPack)).toEqual([
    { label: 'In 1 year', date: '2028-01-08' },
    { label: 'In 3 years', date: '2030-01-08' },
  ]);
});

test('an interval that ends in a shorter month gives that month’s last day', () => {
  const details = { date: '2027-10-31', systemType: 'aerobic' };

  expect(listServiceDateSuggestions(details, texasPack)).toEqual([
    { label: 'In 4 months', date: '2028-02-29' },
  ]);
});
