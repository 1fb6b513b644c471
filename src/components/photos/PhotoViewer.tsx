import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { brandColors, radius } from '@/constants/theme';
import { formatDateTime } from '@/domain/dates';
import type { Photo } from '@/domain/inspection';
import { formatCount } from '@/domain/text';
import { useTheme } from '@/hooks/useTheme';

import { MarkedUpPhoto } from './MarkedUpPhoto';

/** One height for every photo, so that Previous and Next stay under the thumb. */
const FRAME_WINDOW_RATIO = 0.38;
const MIN_FRAME_HEIGHT = 200;

interface PhotoViewerProps {
  photo: Photo;
  previousPhoto: Photo | undefined;
  nextPhoto: Photo | undefined;
  onShowPhoto(photo: Photo): void;
}

export function PhotoViewer({ photo, previousPhoto, nextPhoto, onShowPhoto }: PhotoViewerProps) {
  const { colors } = useTheme();
  const height = Math.max(useWindowDimensions().height * FRAME_WINDOW_RATIO, MIN_FRAME_HEIGHT);
  const hasOtherPhotos = previousPhoto !== undefined || nextPhoto !== undefined;
  const markCount = formatCount(photo.annotations.length, 'mark');
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`${photo.caption || 'Photo'}, ${markCount}`}
        style={[styles.frame, { height, borderColor: colors.inputBorder }]}
      >
        <MarkedUpPhoto photo={photo} />
      </View>
      <Row>
        {hasOtherPhotos && (
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            variant="tinted"
            isDisabled={!previousPhoto}
            onPress={() => previousPhoto && onShowPhoto(previousPhoto)}
          />
        )}
        <Text variant="secondary" color="textSecondary" isCentered style={styles.date}>
          Added {formatDateTime(photo.takenAt)}
        </Text>
        {hasOtherPhotos && (
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            variant="tinted"
            isDisabled={!nextPhoto}
            onPress={() => nextPhoto && onShowPhoto(nextPhoto)}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
    backgroundColor: brandColors.photoBackdrop,
  },
  date: { flex: 1 },
});
