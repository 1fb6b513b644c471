import { addCustomItem } from '@/domain/checklistEdits';
import { editRecord } from '@/domain/inspectionEdits';
import { copyFromPreviousVisit } from '@/domain/returnVisit';

import { answerItem, buildInspection, findItem } from '../support/builders';

const copyFrom = (previous) => copyFromPreviousVisit(buildInspection(), previous);

test('copies the system’s description and not the day’s measurements', () => {
  const fields = { tankGallons: 1000, weather: 'Rain', liquidDepthInches: 48, sludgeInches: 9 };
  expect(copyFrom(editRecord(buildInspection(), 'system', fields)).system).toMatchObject({
    tankGallons: 1000,
    weather: '',
    liquidDepthInches: null,
    sludgeInches: null,
  });
});

test('copies the sketch', () => {
  const elements = [{ kind: 'symbol', symbol: 'tank', center: [0.5, 0.5], label: 'Tank' }];
  const copy = copyFrom(editRecord(buildInspection(), 'sketch', { elements }));
  expect(copy.sketch.elements).toEqual(elements);
});

test('copies a custom item without its answer', () => {
  const item = { templateKey: 'custom.trap', section: 'Site', label: 'Grease trap clear' };
  const previous = answerItem(
    addCustomItem(buildInspection(), item),
    { status: 'fail' },
    item.templateKey,
  );
  expect(findItem(copyFrom(previous), item.templateKey)).toMatchObject({
    ...item,
    status: 'unanswered',
  });
});
