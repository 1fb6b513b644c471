import { screen } from '@testing-library/react-native';

import { DISCLAIMER } from '@/domain/text';

import { texasPack } from '../support/builders';
import {
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  selectOption,
  typeText,
} from '../support/renderApp';

const TOPICS = ['Setbacks', 'Tank sizing', 'Pumping'];
const FLOW_LABEL = 'Daily flow in gallons';

async function renderReference(topic: string) {
  await renderApp();
  await pressTab('Reference');
  await pressTab(topic);
}

async function chooseTexas() {
  await pressButton('Code pack, Generic');
  await pressButton('Texas 2027.1');
}

test.each(TOPICS)('%s says that it is unchecked', async (topic) => {
  await renderReference(topic);

  expect(screen.getByText('Not yet checked against the published rule')).toBeOnTheScreen();
});

test.each(TOPICS)('%s shows the disclaimer', async (topic) => {
  await renderReference(topic);

  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
});

test('follows a change of the default pack', async () => {
  await renderReference('Setbacks');
  await pressTab('Settings');

  await selectOption('Default code pack', 'Texas 2027.1');
  await pressTab('Reference');

  expect(screen.getByText(texasPack.sources.setbacks.source)).toBeOnTheScreen();
});

describe('Setbacks', () => {
  test('lists the distances of the chosen component', async () => {
    await renderReference('Setbacks');
    expect(screen.getByLabelText('Private well, 50 ft')).toBeOnTheScreen();

    await pressControl('radio', 'Drainfield');

    expect(screen.getByLabelText('Private well, 100 ft')).toBeOnTheScreen();
  });

  test('a missing distance reads "Not listed"', async () => {
    await renderReference('Setbacks');
    await chooseTexas();

    await pressControl('radio', 'Spray area');

    expect(screen.getByLabelText('Building foundation, Not listed')).toBeOnTheScreen();
  });

  test('an unconfirmed distance says so', async () => {
    await renderReference('Setbacks');

    await chooseTexas();

    expect(screen.getByLabelText('Public well, 50 ft, Unconfirmed')).toBeOnTheScreen();
  });
});

describe('Tank sizing', () => {
  test('acceptance check 8: 7 bedrooms under Generic require exactly 2,100 gallons', async () => {
    await renderReference('Tank sizing');

    await typeText('Bedrooms', '7');

    expect(screen.getByText('2,100')).toBeOnTheScreen();
    expect(screen.getByLabelText('Next catalogue size, 2,500 gal')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('From bedrooms, 2,100 gal, 7 bedrooms × 150 gal/day × 2 days'),
    ).toBeOnTheScreen();
  });

  test('changing the pack recomputes the same bedrooms', async () => {
    await renderReference('Tank sizing');
    await typeText('Bedrooms', '6');

    await chooseTexas();

    expect(screen.getByText('1,312.5')).toBeOnTheScreen();
  });

  test('a daily flow of "1,200" is twelve hundred', async () => {
    await renderReference('Tank sizing');

    await typeText(FLOW_LABEL, '1,200');

    expect(screen.getByText('2,400')).toBeOnTheScreen();
  });

  test('says when the requirement exceeds the catalogue', async () => {
    await renderReference('Tank sizing');

    await typeText(FLOW_LABEL, '1600');

    expect(screen.getByText('Exceeds catalogue sizes')).toBeOnTheScreen();
  });

  test('an invalid flow names its cause and withholds the result', async () => {
    await renderReference('Tank sizing');
    await typeText('Bedrooms', '7');

    await typeText(FLOW_LABEL, '1.200');

    expect(screen.getByText('Use at most 2 decimal places.')).toBeOnTheScreen();
    expect(screen.queryByText('2,100')).toBeNull();
  });

  test('the stepper changes the bedrooms', async () => {
    await renderReference('Tank sizing');
    await typeText('Bedrooms', '3');

    await pressButton('Increase bedrooms');

    expect(screen.getByText('1,200')).toBeOnTheScreen();
  });

  test('keeps its input while another topic is open', async () => {
    await renderReference('Tank sizing');
    await typeText('Bedrooms', '7');

    await pressTab('Pumping');
    await pressTab('Tank sizing');

    expect(screen.getByLabelText('Bedrooms')).toHaveDisplayValue('7');
  });
});

describe('Pumping', () => {
  test('looks up the chosen tank size and occupants', async () => {
    await renderReference('Pumping');

    await pressButton('Increase tank size');
    await pressButton('Decrease occupants');

    expect(screen.getByText('1,250-gallon tank · 3 occupants')).toBeOnTheScreen();
    // Once as the result, and in the table for 1,250 with 3 and for 2,500 with 6.
    expect(screen.getAllByText('4.8')).toHaveLength(3);
  });

  test('the table labels each interval for a screen reader', async () => {
    await renderReference('Pumping');

    expect(screen.getByLabelText('2,500 gallons, 1 occupant: 31.9 years')).toBeOnTheScreen();
  });
});
