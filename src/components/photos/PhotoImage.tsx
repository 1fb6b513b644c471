import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/contexts/appContexts';

const POLL_INTERVAL_MS = 2000;

interface PhotoImageProps {
  filePath: string;
  /** Shown while the file is not on this device: sync delivers a record before its file. */
  placeholder: ReactNode;
  /** Shown over the image. */
  children?: ReactNode;
}

/** A component of its own, so that a file that arrives later mounts a fresh image view. */
function StoredImage({ filePath, onError }: { filePath: string; onError(): void }) {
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

/** Fills its parent with the whole photo, uncropped. */
export function PhotoImage({ filePath, placeholder, children }: PhotoImageProps) {
  const { files } = useServices();
  const [missingPath, setMissingPath] = useState<string | null>(null);
  const isMissing = missingPath === filePath;
  // Each file size gets one retry, so a file that cannot be decoded does not flicker.
  const [retriedSize, setRetriedSize] = useState<number | null>(null);

  useEffect(() => {
    if (!isMissing) return;
    const interval = setInterval(async () => {
      const fileSize = await files.getFileSize(filePath).catch(() => null);
      if (fileSize === null || fileSize === retriedSize) return;
      setRetriedSize(fileSize);
      setMissingPath(null);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isMissing, filePath, files, retriedSize]);

  if (isMissing) return placeholder;
  return (
    <>
      <StoredImage filePath={filePath} onError={() => setMissingPath(filePath)} />
      {children}
    </>
  );
}
