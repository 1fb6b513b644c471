/** Time passes only when a test advances it. Promises and `setImmediate` run as usual. */
export function installFakeClock() {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }),
  );
}

export function shiftClock(offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs);
}
