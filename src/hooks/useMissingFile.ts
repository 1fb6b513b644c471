import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/appContexts';

const POLL_INTERVAL_MS = 2000;

/** Sync delivers a record before its file. After `markMissing`, this polls until the file exists. */
export function useMissingFile(filePath: string): { isMissing: boolean; markMissing(): void } {
  const { files } = useServices();
  const [missingPath, setMissingPath] = useState<string | null>(null);
  // Each file size gets one retry, so a file that cannot be decoded does not flicker.
  const [retriedSize, setRetriedSize] = useState<number | null>(null);
  const isMissing = missingPath === filePath;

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

  return { isMissing, markMissing: () => setMissingPath(filePath) };
}
