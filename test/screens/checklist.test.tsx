import { screen } from '@testing-library/react-native';

import {
  answerItem,
  attachPhoto,
  BAFFLE_LABEL,
  buildInspection,
  findItem,
} from '../support/builders';
import {
  changeSystemType,
  pressButton,
  pressControl,
  pressTab,
  readStoredInspection,
  renderInspection,
  typeText,
} from '../support/renderApp';

const TOE_KEY = 'mound.toe';
const TOE_LABEL = 'Toe of the mound dry';
const ORPHAN_HEADING = 'Not applicable to this system';
const READING_LABEL = 'Reading in A: Pump runs at its rated current';

const buildMound = () => buildInspection({ systemType: 'mound' });
const queryStatus = (name) => screen.queryByRole('radio', { name });

describe('answering', () => {
  test('one tap sets a status and updates the progress', async () => {
    await renderInspection();
    await pressControl('radio', `Concern: ${BAFFLE_LABEL}`);
    expect(queryStatus(`Concern: ${BAFFLE_LABEL}`)).toBeChecked();
    expect(screen.getByText('1 of 27 answered')).toBeOnTheScreen();
    expect(screen.getByText('1 of 9')).toBeOnTheScreen();
  });

  test('a status tap gives haptic feedback', async () => {
    const { services } = await renderInspection();
    await pressControl('radio', `Pass: ${BAFFLE_LABEL}`);
    expect(services.haptics.playSelection).toHaveBeenCalledTimes(1);
  });

  test('a status can be cleared from the item’s menu', async () => {
    await renderInspection({ inspection: answerItem(buildInspection(), { status: 'pass' }) });
    await pressButton(`Options: ${BAFFLE_LABEL}`);
    await pressButton('Clear status');
    expect(screen.getByText('0 of 27 answered')).toBeOnTheScreen();
  });

  test('a typed note is stored without leaving the field', async () => {
    const { services, inspection } = await renderInspection();
    await typeText(`Note: ${BAFFLE_LABEL}`, 'Cracked at the wall');
    const storedInspection = await readStoredInspection(services, inspection.id);
    expect(findItem(storedInspection).note).toBe('Cracked at the wall');
  });

  test('a reading takes a decimal comma', async () => {
    const { services, inspection } = await renderInspection({ inspection: buildMound() });
    await typeText(READING_LABEL, '8,5');
    const storedInspection = await readStoredInspection(services, inspection.id);
    expect(findItem(storedInspection, 'pump.motor')).toMatchObject({
      value: 8.5,
      status: 'unanswered',
    });
  });

  test('a reading that is not a number shows an error and replaces no value with a guess', async () => {
    const inspection = answerItem(buildMound(), { value: 8 }, 'pump.motor');
    const { services } = await renderInspection({ inspection });
    await typeText(READING_LABEL, '8..5');
    expect(screen.getByRole('alert')).toBeOnTheScreen();
    const storedInspection = await readStoredInspection(services, inspection.id);
    expect(findItem(storedInspection, 'pump.motor').value).toBeNull();
  });
});

describe('Pass the rest', () => {
  const inspection = answerItem(buildInspection(), { status: 'fail' });

  test('passes only the unanswered items of its section', async () => {
    await renderInspection({ inspection });
    await pressButton('Pass the rest: Septic tank');
    expect(screen.getByText('9 of 27 answered')).toBeOnTheScreen();
    expect(queryStatus(`Fail: ${BAFFLE_LABEL}`)).toBeChecked();
  });

  test('Undo leaves what was answered before and since', async () => {
    await renderInspection({ inspection });
    await pressButton('Pass the rest: Septic tank');
    await pressControl('radio', 'Concern: Lids secure and childproof');
    await pressButton('Undo');
    expect(screen.getByText('2 of 27 answered')).toBeOnTheScreen();
  });
});

describe('changing the system type', () => {
  test('acceptance check 2: answered mound items move to Not applicable under Aerobic', async () => {
    await renderInspection({ inspection: buildMound() });
    await pressControl('radio', `Pass: ${TOE_LABEL}`);
    await changeSystemType('Aerobic');
    expect(screen.getByRole('heading', { name: ORPHAN_HEADING })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: `Delete: ${TOE_LABEL}` })).toBeOnTheScreen();
    expect(screen.queryByText('Mound has full grass cover')).toBeNull();
    expect(queryStatus('Pass: Aerator runs smoothly')).toBeOnTheScreen();
  });

  test('changing back restores the answer and the photo', async () => {
    const answered = answerItem(buildMound(), { status: 'concern' }, TOE_KEY);
    await renderInspection({ inspection: attachPhoto(answered, TOE_KEY) });
    await changeSystemType('Aerobic');
    await changeSystemType('Mound');
    expect(queryStatus(`Concern: ${TOE_LABEL}`)).toBeChecked();
    expect(screen.getByRole('button', { name: `Photo 1: ${TOE_LABEL}` })).toBeOnTheScreen();
  });

  test('a not applicable item does not fail the inspection', async () => {
    await renderInspection({ inspection: answerItem(buildMound(), { status: 'fail' }, TOE_KEY) });
    await changeSystemType('Gravity');

    expect(screen.getByLabelText('Overall result: Incomplete')).toBeOnTheScreen();
  });

  test('the Report tab mentions a not applicable item', async () => {
    await renderInspection({ inspection: answerItem(buildMound(), { status: 'fail' }, TOE_KEY) });
    await changeSystemType('Gravity');

    await pressTab('Report');

    expect(screen.getByText('1 item not applicable to this system')).toBeOnTheScreen();
  });

  test('deleting a not applicable item removes it and its photo file', async () => {
    const inspection = attachPhoto(buildMound(), TOE_KEY);
    const { services } = await renderInspection({ inspection });
    await changeSystemType('Gravity');
    await pressButton(`Delete: ${TOE_LABEL}`);
    await pressButton('Delete');
    expect(screen.queryByText(ORPHAN_HEADING)).toBeNull();
    expect(await services.files.listFiles('inspections')).toEqual([]);
  });
});

describe('custom items', () => {
  async function addGreaseTrap() {
    await pressButton('Add item: Site');
    await typeText('What to check', 'Grease trap clear');
    await pressButton('Add to checklist');
  }

  test('an added item counts toward its section', async () => {
    await renderInspection();
    await addGreaseTrap();
    await pressControl('radio', 'Pass: Grease trap clear');
    expect(screen.getByText('1 of 7')).toBeOnTheScreen();
  });

  test('an added item survives a change of system type', async () => {
    await renderInspection();
    await addGreaseTrap();
    await changeSystemType('Drip');
    expect(queryStatus('Pass: Grease trap clear')).toBeOnTheScreen();
  });

  test('an added item can be deleted', async () => {
    await renderInspection();
    await addGreaseTrap();
    await pressButton('Options: Grease trap clear');
    await pressButton('Delete item');
    await pressButton('Delete');
    expect(screen.queryByText('Grease trap clear')).toBeNull();
  });
});
