import { act, fireEvent, screen } from '@testing-library/react-native';

import { BAFFLE_LABEL, buildInspection } from '../support/builders';
import { pressTab, renderApp, renderInspection } from '../support/renderApp';

const COMPONENT_FRAME_PATTERN = /at ([A-Z]\w*) \(.*\/src\/(app|components\/(?!ui\/))/;
const ROW_AND_COUNTERS = [
  'ChecklistProgress',
  'ChecklistRow',
  'ItemTitle',
  'SectionProgress',
  'StatusButtons',
];

let mockCallerFrames: string[] | null = null;

// Every component that React Compiler compiles calls `c` once in each render.
jest.mock('react/compiler-runtime', () => {
  const { c: allocateCache } = jest.requireActual('react/compiler-runtime');
  return {
    c(size: number) {
      mockCallerFrames?.push(new Error().stack.split('\n')[2]);
      return allocateCache(size);
    },
  };
});

function runPendingTimers() {
  return act(() => jest.runOnlyPendingTimersAsync());
}

/** Lists one name for each render that `action` causes, leaving out the `ui/` primitives. */
async function listRenders(action: () => void): Promise<string[]> {
  const frames: string[] = [];
  await runPendingTimers();
  mockCallerFrames = frames;
  action();
  await runPendingTimers();
  mockCallerFrames = null;
  return frames.flatMap((frame) => COMPONENT_FRAME_PATTERN.exec(frame)?.[1] ?? []).sort();
}

function pressPass() {
  fireEvent.press(screen.getByRole('radio', { name: `Pass: ${BAFFLE_LABEL}` }));
}

test('a status tap renders its row and the counters only', async () => {
  await renderInspection();

  expect(await listRenders(pressPass)).toEqual(ROW_AND_COUNTERS);
});

test('a status tap renders nothing on the tabs that were visited before', async () => {
  await renderInspection();
  for (const tab of ['Perc', 'Site', 'Report', 'Checklist']) await pressTab(tab);

  expect(await listRenders(pressPass)).toEqual(ROW_AND_COUNTERS);
});

test('a keystroke in a note renders its row only', async () => {
  await renderInspection();
  const note = screen.getByLabelText(`Note: ${BAFFLE_LABEL}`);

  const renders = await listRenders(() => fireEvent.changeText(note, 'C'));

  expect(renders).toEqual(['ChecklistRow', 'ItemTitle']);
});

test('a keystroke in search renders no card that stays in the list', async () => {
  const addresses = ['1 Oak St', '2 Oak St', '3 Elm St'];
  await renderApp({ inspections: addresses.map((address) => buildInspection({ address })) });
  const search = screen.getByLabelText('Search address or client');

  const renders = await listRenders(() => fireEvent.changeText(search, 'k'));

  expect(screen.getAllByText(/^\d \w+ St$/)).toHaveLength(2);
  expect(renders).toContain('SearchField');
  expect(renders).not.toContain('InspectionCard');
});
