import { editRecord } from '@/domain/inspectionEdits';
import { filterSummaries, searchSummaries } from '@/domain/inspectionSearch';
import { summarizeInspection } from '@/domain/inspectionSummary';

import { buildInspection } from '../support/builders';

const TODAY = '2027-05-01';

function buildSummary({ nextServiceDate = null, ...details }) {
  const inspection = buildInspection(details);
  return summarizeInspection(editRecord(inspection, 'nextService', { date: nextServiceDate }));
}

test.each(['pena', 'PEÑA  RD', 'pen\u0303a', "o'neil", 'oneil 12/b', '#3', 'zoe, rd.'])(
  'the query %j finds the inspection',
  (query) => {
    const summary = buildSummary({ address: '12/B Peña Rd #3', clientName: 'Zoë O’Neil' });
    expect(searchSummaries([buildSummary({}), summary], query)).toEqual([summary]);
  },
);

test('Due lists overdue and upcoming dates, soonest first', () => {
  const summaries = ['2027-06-01', '2027-05-31', null, '2026-01-01'].map((nextServiceDate, index) =>
    buildSummary({ address: `${index} Main St`, nextServiceDate }),
  );
  const dueDates = filterSummaries(summaries, 'due', TODAY).map((due) => due.nextServiceDate);
  expect(dueDates).toEqual(['2026-01-01', '2027-05-31']);
});

test('a later visit to the same address supersedes a due date', () => {
  const summaries = [
    buildSummary({ address: '1 MAIN ST.', date: '2027-04-30' }),
    buildSummary({ address: '1 Main St', date: '2027-01-08', nextServiceDate: '2027-05-08' }),
  ];
  expect(filterSummaries(summaries, 'due', TODAY)).toEqual([]);
});
