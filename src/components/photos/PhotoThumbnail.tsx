import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import type { Photo } from '@/domain/inspection';
import { useTheme } from '@/hooks/useTheme';

import { MarkedUpPhoto } from './MarkedUpPhoto';

interface PhotoThumbnailProps {
  photo: Photo;
  label: string;
  onPress(): void;
}

export function PhotoThumbnail({ photo, label, onPress }: PhotoThumbnailProps) {
  const { colors } = useTheme();
  const details = [
    photo.annotations.length > 0 && 'marked up',
    !photo.isInReport && 'left out of the report',
  ];
  return (
    <Touchable
      label={[label, ...details].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={[styles.thumbnail, { backgroundColor: colors.surfaceMuted }]}
    >
      <MarkedUpPhoto photo={photo} isThumbnail />
      {!photo.isInReport && (
        <View style={[styles.leftOutMark, { backgroundColor: colors.inverseSurface }]}>
          <Icon name="eye-off" color={colors.onInverseSurface} size={14} />
          <Text variant="caption" color="onInverseSurface" maxFontSizeMultiplier={1}>
            Left out
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 92, height: 69, borderRadius: radius.chip, overflow: 'hidden' },
  leftOutMark: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: 1,
  },
});
