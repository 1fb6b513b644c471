import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';

import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { Row } from '@/components/ui/Row';
import { brandColors } from '@/constants/theme';
import { useInspectionId } from '@/contexts/appContexts';
import { listItemPhotos } from '@/domain/checklist';
import { useInspectionSelector } from '@/hooks/useInspection';

interface ItemPhotosProps {
  itemId: string;
  itemLabel: string;
  isCapturing: boolean;
}

export function ItemPhotos({ itemId, itemLabel, isCapturing }: ItemPhotosProps) {
  const navigation = useNavigation();
  const inspectionId = useInspectionId();
  const photos = useInspectionSelector((inspection) => listItemPhotos(inspection, itemId));
  if (photos.length === 0 && !isCapturing) return null;
  return (
    <Row canWrap>
      {photos.map((photo, index) => (
        <PhotoThumbnail
          key={photo.id}
          photo={photo}
          label={`Photo ${index + 1}: ${itemLabel}`}
          onPress={() => navigation.navigate('Photo', { inspectionId, photoId: photo.id })}
        />
      ))}
      {isCapturing && <ActivityIndicator aria-label="Adding photo" color={brandColors.orange} />}
    </Row>
  );
}
