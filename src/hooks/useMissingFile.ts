import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/appContexts';

const POLL_INTERVAL_MS = 2000;

interface MissingFile {
  isMissing: boolean;
  /** True when the file exists and failed to load again. */
  isDamaged: boolean;
  markMissing(): void;
}

/** Sync delivers a record before its file. After `markMissing`, this polls until the file exists. */
export function useMissingFile(filePath: string): MissingFile {
  const { files } = useServices();
  const [missingPath, setMissingPath] = useState<string | null>(null);
  // Each file size gets one retry, so a file that cannot be decoded does not flicker.
  const [lastRetry, setLastRetry] = useState<{ filePath: string; fileSize: number } | null>(null);
  const retriedSize = lastRetry?.filePath === filePath ? lastRetry.fileSize : null;
  const isMissing = missingPath === filePath;

  useEffect(() => {
    if (!isMissing) return;
    const interval = setInterval(async () => {
      const fileSize = await files.getFileSize(filePath).catch(() => null);
      if (fileSize === null || fileSize === retriedSize) return;
      setLastRetry({ filePath, fileSize });
      setMissingPath(null);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isMissing, filePath, files, retriedSize]);

  return {
    isMissing,
    isDamaged: isMissing && retriedSize !== null,
    markMissing: () => setMissingPath(filePath),
  };
}
