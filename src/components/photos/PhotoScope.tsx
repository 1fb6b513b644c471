import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { Photo } from '@/domain/inspection';
import { isLiveRecord } from '@/domain/record';
import { useInspectionSelector } from '@/hooks/useInspection';

interface PhotoScopeProps {
  photoId: string;
  headerKind?: 'fullScreen' | 'sheet';
  children(photo: Photo): ReactNode;
}

/** Renders a photo's screen, or says that the photo is gone, as when sync delivers its deletion. */
export function PhotoScope({ photoId, headerKind = 'fullScreen', children }: PhotoScopeProps) {
  const navigation = useNavigation();
  const photo = useInspectionSelector(({ photos }) => photos.find(({ id }) => id === photoId));
  if (photo && isLiveRecord(photo)) return children(photo);

  return (
    <Screen
      header={<Header kind={headerKind} title="Photo" />}
      footer={<Button label="Go back" onPress={navigation.goBack} />}
    >
      <EmptyState
        icon="image-outline"
        title="This photo was deleted"
        message="It is no longer part of this inspection."
      />
    </Screen>
  );
}
