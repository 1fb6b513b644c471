import { screen } from '@testing-library/react-native';

import { answerItem, attachPhoto, buildSignedInspection } from '../support/builders';
import { pressButton, renderApp } from '../support/renderApp';

const firstVisit = attachPhoto(
  answerItem(buildSignedInspection(), { status: 'fail', note: 'Baffle has broken off.' }),
);

async function inspectAgain() {
  await renderApp({ inspections: [firstVisit] });
  await pressButton(/^Options for/);
  await pressButton('Inspect again');
  await pressButton('Create');
}

test('Inspect again starts an unanswered inspection of the same property', async () => {
  await inspectAgain();
  expect(screen.getByRole('heading', { name: '418 Cedar Hollow Rd' })).toBeOnTheScreen();
  expect(screen.getByText('0 of 27 answered')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Photo 1/ })).toBeNull();
});

test('the last visit’s finding shows beside its item', async () => {
  await inspectAgain();
  expect(screen.getByText('Fail on Jan 8, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Baffle has broken off.')).toBeOnTheScreen();
});

test('Inspect again counts toward the free limit', async () => {
  await inspectAgain();
  await pressButton('Back');
  expect(screen.getByText('1 of 3 free inspections used')).toBeOnTheScreen();
});
