import { createTimestamp, updateRecord } from '@/domain/record';

import { answerItem, buildInspection } from '../support/builders';

const FUTURE_TIMESTAMP = '2999-01-01T00:00:00.000Z';

test('a new timestamp is later than the previous one when the clock is behind', () => {
  expect(createTimestamp(FUTURE_TIMESTAMP)).toBe('2999-01-01T00:00:00.001Z');
});

test('an update that changes nothing keeps the timestamp', () => {
  const record = { text: 'same', updatedAt: FUTURE_TIMESTAMP, deletedAt: null };
  expect(updateRecord(record, { text: 'same' })).toBe(record);
});

test('editing an item does not rewrite the inspection’s own fields', () => {
  const inspection = buildInspection();
  expect(answerItem(inspection, { status: 'pass' }).details).toBe(inspection.details);
});
