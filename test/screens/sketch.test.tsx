import { fireEvent, screen } from '@testing-library/react-native';

import { editRecord } from '@/domain/inspectionEdits';
import { MAX_SKETCH_ELEMENTS } from '@/domain/sketch';

import { buildInspection } from '../support/builders';
import { drawStroke, findDrawingSurface } from '../support/drawStroke';
import {
  flushPromises,
  pressButton,
  pressControl,
  readStoredInspection,
  renderInspection,
  typeText,
} from '../support/renderApp';

const TANK = { kind: 'symbol', symbol: 'tank', center: [0.5, 0.5], label: 'Tank' };
const LINE = { kind: 'line', start: [0.2, 0.2], end: [0.8, 0.2], label: '' };

const dragThrough = (...points) => drawStroke({ width: 360, height: 400 }, ...points);

async function openSketch(elements = []) {
  const inspection = editRecord(buildInspection(), 'sketch', { elements });
  const { services } = await renderInspection({ inspection, tab: 'Site' });
  await pressButton(elements.length === 0 ? 'Draw sketch' : 'Edit site sketch');
  return async () => (await readStoredInspection(services, inspection.id)).sketch.elements;
}

test('an added symbol is stored at once', async () => {
  const readElements = await openSketch();
  await pressButton('Add Well');

  expect(await readElements()).toMatchObject([{ symbol: 'well', label: 'Well' }]);
});

test('the Site tab shows the finished sketch', async () => {
  await openSketch();
  await pressButton('Add House');
  await pressButton('Done');

  expect(screen.getByRole('img', { name: 'The sketch shows House.' })).toBeOnTheScreen();
});

test('a drag that starts just beside a symbol moves it', async () => {
  const readElements = await openSketch([TANK]);
  await dragThrough([0.6, 0.5], [0.8, 0.7]);

  expect(await readElements()).toMatchObject([{ center: [0.7, 0.7] }]);
});

test('a line takes a typed distance in feet', async () => {
  const readElements = await openSketch();
  await pressControl('radio', 'Line');
  await dragThrough(LINE.start, LINE.end);
  await typeText('Distance', '25');

  expect(await readElements()).toEqual([{ ...LINE, label: '25 ft' }]);
});

test('a line drawn into a symbol ends at its edge', async () => {
  const readElements = await openSketch([TANK]);
  await pressControl('radio', 'Line');
  await dragThrough([0.1, 0.5], TANK.center);

  expect(await readElements()).toMatchObject([TANK, { end: [0.436, 0.5] }]);
});

test('dragging an end of the selected line moves only that end', async () => {
  const readElements = await openSketch([LINE]);
  await dragThrough([0.5, 0.2]);
  await dragThrough(LINE.end, [0.6, 0.7]);

  expect(await readElements()).toEqual([{ ...LINE, end: [0.6, 0.7] }]);
});

test('a tapped symbol can be removed', async () => {
  const readElements = await openSketch([TANK, LINE]);
  await dragThrough(TANK.center);
  await pressButton('Remove Tank');

  expect(await readElements()).toEqual([LINE]);
});

test('Undo restores a removed symbol', async () => {
  const readElements = await openSketch([TANK]);
  await dragThrough(TANK.center);
  await pressButton('Remove Tank');
  await pressButton('Undo');

  expect(await readElements()).toEqual([TANK]);
});

test('one Undo reverts a whole typed label', async () => {
  const readElements = await openSketch([TANK]);
  await dragThrough(TANK.center);
  await typeText('Label', 'Pump');
  await typeText('Label', 'Pump tank');
  await pressButton('Undo');

  expect(await readElements()).toEqual([TANK]);
});

test('a label with markup characters is drawn as typed', async () => {
  await openSketch([TANK]);
  await dragThrough(TANK.center);
  await typeText('Label', '<b> & "x" \'y\' &lt;');

  const surface = await findDrawingSurface();
  expect(surface.findAllByProps({ content: '<b> & "x" \'y\' &lt;' })).not.toHaveLength(0);
});

test('a screen reader can select and move a symbol', async () => {
  const readElements = await openSketch([TANK]);
  for (const actionName of ['Select next', 'Move right']) {
    fireEvent(await findDrawingSurface(), 'accessibilityAction', { nativeEvent: { actionName } });
  }
  await flushPromises();

  expect(await readElements()).toMatchObject([{ center: [0.55, 0.5] }]);
});

test('a full sketch says so and takes nothing more', async () => {
  const readElements = await openSketch(Array.from({ length: MAX_SKETCH_ELEMENTS }, () => LINE));
  await pressButton('Add Well');

  expect(screen.getByText('This sketch is full')).toBeOnTheScreen();
  expect(await readElements()).toHaveLength(MAX_SKETCH_ELEMENTS);
});
