import { MarkupEditor } from '@/components/photos/MarkupEditor';
import { PhotoScope } from '@/components/photos/PhotoScope';

import type { ScreenProps } from '../navigation/routes';

export function PhotoMarkupScreen({ route }: ScreenProps<'PhotoMarkup'>) {
  return (
    <PhotoScope photoId={route.params.photoId}>
      {(photo) => <MarkupEditor photo={photo} />}
    </PhotoScope>
  );
}
