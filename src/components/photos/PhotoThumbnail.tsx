import { Image } from 'expo-image';

import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/appContexts';
import type { Photo } from '@/domain/inspection';

interface PhotoThumbnailProps {
  photo: Photo;
  label: string;
  onPress(): void;
}

export function PhotoThumbnail({ photo, label, onPress }: PhotoThumbnailProps) {
  const { files } = useServices();
  return (
    <Touchable label={label} onPress={onPress}>
      <Image source={files.getUri(photo.filePath)} style={{ width: 88, height: 66 }} />
    </Touchable>
  );
}
