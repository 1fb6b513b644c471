import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useServices } from '@/contexts/appContexts';

/** Fills its parent with the whole photo, uncropped. */
export function PhotoImage({ filePath, onError }: { filePath: string; onError(): void }) {
  const { files } = useServices();
  return (
    <Image
      source={files.getUri(filePath)}
      recyclingKey={filePath}
      alt=""
      contentFit="contain"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
