import { millisecondsInHour } from 'date-fns/constants';

import { CAPTURE_TIMEOUT_MS, capturePosition } from '@/services/location/capturePosition';

import { createTestServices } from '../support/createTestServices';

const buildCachedFix = () => ({
  latitude: 1,
  longitude: 2,
  accuracyM: 5,
  timestampMs: Date.now() - millisecondsInHour,
});

const resolveAfter = (delayMs: number, value: unknown) =>
  new Promise((resolve) => setTimeout(() => resolve(value), delayMs));

/** Runs a capture until well after its timeout, and returns every outcome that it reported. */
async function collectOutcomes(location) {
  const outcomes = [];
  capturePosition(location, (outcome) => outcomes.push(outcome));
  await jest.advanceTimersByTimeAsync(3 * CAPTURE_TIMEOUT_MS);
  return outcomes;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('skips a cached fix and uses the next fresh one', async () => {
  const { location } = createTestServices();
  location.getFix.mockResolvedValueOnce(buildCachedFix());

  expect(await collectOutcomes(location)).toMatchObject([{ position: { latitude: 30.1902 } }]);
});

test('times out and stops polling when every fix is cached', async () => {
  const { location } = createTestServices();
  location.getFix.mockResolvedValue(buildCachedFix());

  expect(await collectOutcomes(location)).toEqual([{ failure: 'timeout' }]);
  expect(jest.getTimerCount()).toBe(0);
});

test('ignores a fix that arrives after the timeout', async () => {
  const { location } = createTestServices();
  location.getFix.mockReturnValue(resolveAfter(CAPTURE_TIMEOUT_MS + 1, await location.getFix()));

  expect(await collectOutcomes(location)).toEqual([{ failure: 'timeout' }]);
});

test('the timeout excludes the time spent at the permission prompt', async () => {
  const { location } = createTestServices();
  location.requestAccess.mockReturnValue(resolveAfter(CAPTURE_TIMEOUT_MS + 1, 'granted'));

  expect(await collectOutcomes(location)).toMatchObject([{ position: { latitude: 30.1902 } }]);
});
