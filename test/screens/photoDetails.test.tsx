import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { MAX_ANNOTATIONS_PER_PHOTO } from '@/domain/annotations';
import { listApplicableItems } from '@/domain/checklist';
import { editPhoto } from '@/domain/photoEdits';

import { attachPhoto, buildInspection } from '../support/builders';
import { drawStroke } from '../support/drawStroke';
import {
  pressButton,
  pressControl,
  readStoredInspection,
  renderInspection,
  typeText,
} from '../support/renderApp';

const ARROW = { kind: 'arrow', start: [0.1, 0.1], end: [0.4, 0.5] };
const THUMBNAIL_NAME = /^Photo 1: /;

/** Attaches the photos to the first item. */
async function renderPhotos({ photoCount = 1, annotations = [] } = {}) {
  let inspection = buildInspection();
  const [{ templateKey }] = listApplicableItems(inspection);
  for (let index = 0; index < photoCount; index++) {
    inspection = attachPhoto(inspection, templateKey);
  }
  inspection = editPhoto(inspection, inspection.photos[0].id, { annotations });

  const { services } = await renderInspection({ inspection });
  const readPhotos = async () => (await readStoredInspection(services, inspection.id)).photos;
  return { services, inspection, readPhotos };
}

async function openPhoto(options) {
  const context = await renderPhotos(options);
  await pressButton(THUMBNAIL_NAME);
  return context;
}

describe('the full view', () => {
  test('a caption is stored as it is typed', async () => {
    const { readPhotos } = await openPhoto();
    await typeText('Caption', 'Cracked lid');

    expect(await readPhotos()).toMatchObject([{ caption: 'Cracked lid' }]);
  });

  test('Next shows the item’s next photo', async () => {
    const { readPhotos } = await openPhoto({ photoCount: 2 });
    await pressButton('Next photo');
    await typeText('Caption', 'Second');

    expect(await readPhotos()).toMatchObject([{ caption: '' }, { caption: 'Second' }]);
  });

  test('a photo left out of the report is marked on the checklist', async () => {
    await openPhoto();
    await pressControl('switch', 'Include in report');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: /left out of the report/ })).toBeOnTheScreen();
  });

  test('a photo moves to the chosen item', async () => {
    const { inspection, readPhotos } = await openPhoto();
    const lastItem = listApplicableItems(inspection).at(-1);
    await pressButton('Move to another item');
    await pressControl('radio', lastItem.label);

    expect(await readPhotos()).toMatchObject([{ itemId: lastItem.id }]);
  });

  test('a confirmed Delete removes the photo and its file', async () => {
    const { services, inspection } = await openPhoto();
    await pressButton('Delete photo');
    await pressButton('Delete');

    expect(screen.queryByRole('button', { name: THUMBNAIL_NAME })).toBeNull();
    expect(await services.files.getFileSize(inspection.photos[0].filePath)).toBeNull();
  });

  test('a cancelled Delete keeps the photo', async () => {
    const { readPhotos } = await openPhoto();
    await pressButton('Delete photo');
    await pressButton('Cancel');

    expect(await readPhotos()).toMatchObject([{ deletedAt: null }]);
  });

  test('deleting one of several photos shows the next', async () => {
    await openPhoto({ photoCount: 3 });
    await pressButton('Delete photo');
    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
  });
});

describe('markup', () => {
  const dragThrough = (...points) => drawStroke({ width: 400, height: 300 }, ...points);

  async function openMarkup(options) {
    const context = await openPhoto(options);
    await pressButton('Mark up');
    return context;
  }

  test.each([
    ['Arrow', ARROW],
    ['Circle', { ...ARROW, kind: 'circle' }],
    ['Freehand', { kind: 'freehand', points: [ARROW.start, ARROW.end] }],
  ])('a drag with %s is stored as vectors when it ends', async (tool, expected) => {
    const { readPhotos } = await openMarkup();
    await pressControl('radio', tool);
    await dragThrough(ARROW.start, ARROW.end);

    expect(await readPhotos()).toMatchObject([{ annotations: [expected] }]);
  });

  test('the photo’s file is untouched', async () => {
    const { services } = await openMarkup();
    const originalFiles = new Map(services.files.contents);
    await dragThrough(ARROW.start, ARROW.end);

    expect(services.files.contents).toEqual(originalFiles);
  });

  test('Undo removes only the last mark', async () => {
    const { readPhotos } = await openMarkup({ annotations: [ARROW] });
    await dragThrough([0.9, 0.9], [0.6, 0.6]);
    await pressButton('Undo');

    expect(await readPhotos()).toMatchObject([{ annotations: [ARROW] }]);
  });

  test('a confirmed Clear removes every mark', async () => {
    const { readPhotos } = await openMarkup({ annotations: [ARROW, ARROW] });
    await pressButton('Clear');
    await pressButton('Clear markup');

    expect(await readPhotos()).toMatchObject([{ annotations: [] }]);
  });

  test('a mark over the limit is refused with the reason', async () => {
    const annotations = Array(MAX_ANNOTATIONS_PER_PHOTO).fill(ARROW);
    const { readPhotos } = await openMarkup({ annotations });
    await dragThrough([0.9, 0.9], [0.6, 0.6]);

    expect(screen.getByText(/A photo holds up to 30 marks/)).toBeOnTheScreen();
    expect(await readPhotos()).toMatchObject([{ annotations }]);
  });
});

describe('a photo whose file has not arrived', () => {
  async function renderMissingPhoto() {
    const { services, inspection } = await renderPhotos();
    const [{ filePath }] = inspection.photos;
    await services.files.deleteFile(filePath);
    fireEvent(screen.UNSAFE_getByType(Image), 'error');
    return { deliverFile: () => services.files.writeText(filePath, 'photo') };
  }

  test('shows a placeholder', async () => {
    await renderMissingPhoto();
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(screen.getByText('Not synced')).toBeOnTheScreen();
  });

  test('cannot be marked up', async () => {
    await openPhoto();
    await pressButton('Mark up');
    fireEvent(screen.UNSAFE_getAllByType(Image).at(-1), 'error');

    expect(screen.getByText('This photo is not on this device yet')).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /^Drawing area/ })).toBeNull();
  });

  test('reads as damaged when the delivered file does not load', async () => {
    const { deliverFile } = await renderMissingPhoto();
    await deliverFile();
    await act(() => jest.advanceTimersByTimeAsync(5000));
    fireEvent(screen.UNSAFE_getByType(Image), 'error');

    expect(screen.getByText('Damaged')).toBeOnTheScreen();
  });

  test('replaces the placeholder once the file is there', async () => {
    const { deliverFile } = await renderMissingPhoto();
    await deliverFile();
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(screen.queryByText('Not synced')).toBeNull();
  });
});
