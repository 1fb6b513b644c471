import { screen } from '@testing-library/react-native';

import { answerItem, BAFFLE_LABEL, buildInspection } from '../support/builders';
import { pressButton, pressControl, renderInspection, typeText } from '../support/renderApp';

const NOTE_LABEL = `Note: ${BAFFLE_LABEL}`;
const OWN_NOTE = 'Tee is loose. Reattach it.';

const renderFailedItem = (note) =>
  renderInspection({ inspection: answerItem(buildInspection(), { status: 'fail', note }) });

test('suggested notes appear for a Concern and not for a Pass', async () => {
  await renderInspection();
  await pressControl('radio', `Pass: ${BAFFLE_LABEL}`);
  expect(screen.queryByRole('button', { name: 'Add note: Corroded' })).toBeNull();
  await pressControl('radio', `Concern: ${BAFFLE_LABEL}`);
  expect(screen.getByRole('button', { name: 'Add note: Corroded' })).toBeOnTheScreen();
});

test('a chip appends its sentence to the note', async () => {
  await renderFailedItem('Seen from the riser');
  await pressButton('Add note: Corroded');
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(
    /^Seen from the riser\. The outlet baffle is deteriorating/,
  );
});

test('a saved note is offered again', async () => {
  await renderFailedItem(OWN_NOTE);
  await pressButton('Save this note');
  await typeText(NOTE_LABEL, '');
  await pressButton(`Add saved note: ${OWN_NOTE}`);
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(OWN_NOTE);
});

test('removing a saved note leaves the item’s note', async () => {
  await renderFailedItem(OWN_NOTE);
  await pressButton('Save this note');
  await pressButton(`Remove saved note: ${OWN_NOTE}`);
  await pressButton('Remove');
  expect(screen.queryByRole('button', { name: /^Add saved note/ })).toBeNull();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(OWN_NOTE);
});
