import type { Inspection, Photo } from './inspection';
import { createRecord, createTimestamp, markDeletedById, updateRecordById } from './record';

type NewPhoto = Pick<Photo, 'id' | 'itemId' | 'filePath' | 'width' | 'height'>;
type PhotoChanges = Partial<Pick<Photo, 'itemId' | 'caption' | 'annotations' | 'isInReport'>>;

export function addPhoto(inspection: Inspection, newPhoto: NewPhoto): Inspection {
  const photo = createRecord({
    ...newPhoto,
    takenAt: createTimestamp(inspection.photos.at(-1)?.takenAt),
    caption: '',
    annotations: [],
    isInReport: true,
  });
  return { ...inspection, photos: [...inspection.photos, photo] };
}

export function editPhoto(
  inspection: Inspection,
  photoId: string,
  changes: PhotoChanges,
): Inspection {
  return { ...inspection, photos: updateRecordById(inspection.photos, photoId, changes) };
}

export function deletePhoto(inspection: Inspection, photoId: string): Inspection {
  return { ...inspection, photos: markDeletedById(inspection.photos, photoId) };
}
