import { SvgDrawing } from '@/components/drawing/SvgDrawing';
import type { Photo } from '@/domain/inspection';
import { useMissingFile } from '@/hooks/useMissingFile';
import { renderAnnotationsSvg } from '@/report/graphics/annotationsSvg';

import { MissingPhoto } from './MissingPhoto';
import { PhotoImage } from './PhotoImage';

/** The image and its overlay both fit the parent around its center, so they stay aligned. */
export function MarkedUpPhoto({ photo, isThumbnail }: { photo: Photo; isThumbnail?: boolean }) {
  const { isMissing, isDamaged, markMissing } = useMissingFile(photo.filePath);
  if (isMissing) return <MissingPhoto isDamaged={isDamaged} isThumbnail={isThumbnail} />;
  return (
    <>
      <PhotoImage filePath={photo.filePath} onError={markMissing} />
      {photo.annotations.length > 0 && <SvgDrawing svg={renderAnnotationsSvg(photo)} />}
    </>
  );
}
