import { formatCount, formatFileSize } from '@/domain/text';

test.each([
  [0, '0 photos'],
  [1, '1 photo'],
  [2000, '2,000 photos'],
])('a count of %i reads %j', (count, expectedText) => {
  expect(formatCount(count, 'photo')).toBe(expectedText);
});

test.each([
  [1, '1 KB'],
  [999_499, '999 KB'],
  [999_500, '1.0 MB'],
  [999_949_999, '999.9 MB'],
  [999_950_000, '1.0 GB'],
])('a size of %i bytes reads %j', (byteCount, expectedText) => {
  expect(formatFileSize(byteCount)).toBe(expectedText);
});
