import { act, screen } from '@testing-library/react-native';

import { CAPTURE_TIMEOUT_MS } from '@/services/location/capturePosition';

import {
  flushPromises,
  pressButton,
  pressControl,
  readStoredInspection,
  renderInspection,
  typeText,
} from '../support/renderApp';

const buildFix = (fields = {}) => ({
  latitude: 30.1902,
  longitude: -98.0867,
  accuracyM: 4,
  timestampMs: Date.now(),
  ...fields,
});

async function renderSite() {
  const { services, inspection } = await renderInspection({ tab: 'Site' });
  const readInspection = () => readStoredInspection(services, inspection.id);
  const readPosition = async () => (await readInspection()).gps.position;
  return { services, location: services.location, readInspection, readPosition };
}

/** Keeps `getFix` pending, and returns the function that delivers its fix. */
function deferFix(location) {
  let resolveFix;
  location.getFix.mockReturnValueOnce(new Promise((resolve) => (resolveFix = resolve)));
  return async () => {
    resolveFix(buildFix());
    await flushPromises();
  };
}

async function saveCoordinates(latitude: string, longitude: string) {
  await typeText('Latitude', latitude);
  await typeText('Longitude', longitude);
  await pressButton('Save coordinates');
}

describe('GPS capture', () => {
  test('shows progress while it waits for a fix', async () => {
    const { location } = await renderSite();
    deferFix(location);

    await pressButton('Capture GPS');

    expect(screen.getByRole('progressbar', { name: 'Finding your position' })).toBeOnTheScreen();
  });

  test('shows and stores the position, accuracy and time', async () => {
    const { readPosition } = await renderSite();

    await pressButton('Capture GPS');

    for (const text of ['30.190200', '-98.086700', '±4 m', /\d:\d\d [AP]M$/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(await readPosition()).toEqual({
      latitude: 30.1902,
      longitude: -98.0867,
      accuracyM: 4,
      capturedAt: expect.any(String),
    });
  });

  test('acceptance check 7: denied permission opens manual entry, which rejects latitude 95', async () => {
    const { location, readPosition } = await renderSite();
    location.requestAccess.mockResolvedValue('denied');

    await pressButton('Capture GPS');
    expect(screen.getByText('Location permission is off')).toBeOnTheScreen();
    await saveCoordinates('95', '-98.0867');

    expect(screen.getByText('Latitude must be between -90 and 90.')).toBeOnTheScreen();
    expect(await readPosition()).toBeNull();
  });

  test('denied permission links to the system settings', async () => {
    const { services, location } = await renderSite();
    location.requestAccess.mockResolvedValue('denied');
    await pressButton('Capture GPS');

    await pressButton('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('location services that are off offer Retry and manual entry', async () => {
    const { location } = await renderSite();
    location.requestAccess.mockResolvedValue('servicesOff');

    await pressButton('Capture GPS');

    expect(screen.getByText('Location services are off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enter manually' })).toBeOnTheScreen();
  });

  test('the timeout says "Could not get location", and Retry recovers', async () => {
    const { location } = await renderSite();
    deferFix(location);
    await pressButton('Capture GPS');

    await act(() => jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS));
    expect(screen.getByText('Could not get location')).toBeOnTheScreen();
    await pressButton('Retry');

    expect(screen.getByText('30.190200')).toBeOnTheScreen();
  });

  test('a receiver error shows a message instead of the exception', async () => {
    const { location } = await renderSite();
    location.getFix.mockRejectedValue(new Error('E_LOCATION_UNAVAILABLE'));

    await pressButton('Capture GPS');

    expect(screen.getByText('Could not get location')).toBeOnTheScreen();
  });

  test('poor accuracy is pointed out until a retry improves it', async () => {
    const { location } = await renderSite();
    location.getFix.mockResolvedValueOnce(buildFix({ accuracyM: 65 }));

    await pressButton('Capture GPS');
    expect(screen.getByText('Accuracy is poor')).toBeOnTheScreen();
    await pressButton('Retry');

    expect(screen.queryByText('Accuracy is poor')).toBeNull();
  });

  test('a fix that arrives after Cancel is ignored', async () => {
    const { location, readPosition } = await renderSite();
    const deliverFix = deferFix(location);
    await pressButton('Capture GPS');

    await pressButton('Cancel');
    await deliverFix();

    expect(await readPosition()).toBeNull();
  });

  test('a late fix never overwrites typed coordinates', async () => {
    const { location, readPosition } = await renderSite();
    const deliverFix = deferFix(location);
    await pressButton('Capture GPS');
    await pressButton('Enter manually');
    await saveCoordinates('31', '-97');

    await deliverFix();

    expect(await readPosition()).toMatchObject({ latitude: 31, longitude: -97 });
  });
});

describe('manual entry', () => {
  test('stores zero, without an accuracy', async () => {
    const { readPosition } = await renderSite();
    await pressButton('Enter manually');

    await saveCoordinates('0', '0');

    expect(screen.getByText('Entered manually')).toBeOnTheScreen();
    expect(await readPosition()).toEqual({
      latitude: 0,
      longitude: 0,
      accuracyM: null,
      capturedAt: null,
    });
  });

  test('West makes a longitude negative without a minus key', async () => {
    const { readPosition } = await renderSite();
    await pressButton('Enter manually');
    await typeText('Latitude', '30,1902');
    await typeText('Longitude', '98,0867');

    await pressControl('radio', 'West (−)');
    await pressButton('Save coordinates');

    expect(await readPosition()).toMatchObject({ latitude: 30.1902, longitude: -98.0867 });
  });

  test('a pasted pair fills both fields', async () => {
    await renderSite();
    await pressButton('Enter manually');

    await typeText('Latitude', '30.1902, -98.0867');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('30.190200');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-98.086700');
  });

  test('closing after a paste asks before discarding it', async () => {
    await renderSite();
    await pressButton('Enter manually');
    await typeText('Latitude', '30.1902, -98.0867');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('saving a captured position unchanged keeps its accuracy', async () => {
    const { readPosition } = await renderSite();
    await pressButton('Capture GPS');
    await pressButton('Edit manually');

    await pressButton('Save coordinates');

    expect(await readPosition()).toMatchObject({ accuracyM: 4 });
  });
});

test('a position is removed after confirmation', async () => {
  const { readPosition } = await renderSite();
  await pressButton('Capture GPS');

  await pressButton('Remove position');
  await pressButton('Remove');

  expect(await readPosition()).toBeNull();
});

test('general notes are stored as they are typed', async () => {
  const { readInspection } = await renderSite();

  await typeText('General notes', 'Gate code with the owner.');

  expect((await readInspection()).siteNotes.text).toBe('Gate code with the owner.');
});

test('a general note at its length limit says that further text is not added', async () => {
  await renderInspection({ tab: 'Site' });

  await typeText('General notes', 'x'.repeat(10_000));

  expect(screen.getByText(/Text beyond 10,000 characters is not added/)).toBeOnTheScreen();
});
