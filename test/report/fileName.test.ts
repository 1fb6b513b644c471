import { createReportFileName } from '@/report/fileName';

const createName = (address: string) => createReportFileName({ address, date: '2027-01-08' });

test.each([
  ['12/B Peña Rd #3', 'Septic-Report-12-B-Pena-Rd-3-2027-01-08.pdf'],
  ['../..\\a:b*c?"<>|%20\n', 'Septic-Report-a-b-c-20-2027-01-08.pdf'],
  ['東京都 港区 1-2', 'Septic-Report-東京都-港区-1-2-2027-01-08.pdf'],
  ['서울 12', 'Septic-Report-서울-12-2027-01-08.pdf'],
  ['#?⚠️', 'Septic-Report-2027-01-08.pdf'],
])('names the report of %j', (address, expectedName) => {
  expect(createName(address)).toBe(expectedName);
});

test('keeps the name of a very long address within 255 bytes', () => {
  expect(Buffer.byteLength(createName('𠮷'.repeat(300)))).toBeLessThanOrEqual(255);
});
