import { useEffect, useEffectEvent } from 'react';

import { useServices, useStores } from '@/contexts/appContexts';
import { encodeReportImages } from '@/services/report/encodeReportImages';

import { useGetInspection } from './useInspection';
import { useProfile } from './useProfile';

/** Shrinks the report's photos while the inspector signs, and releases them on unmount. */
export function usePrintImagePreparation(): void {
  const { files, images } = useServices();
  const { printImageCache } = useStores();
  const getInspection = useGetInspection();
  const profile = useProfile();

  const prepareImages = useEffectEvent((signal: AbortSignal) =>
    encodeReportImages(
      { files, images, printImageCache },
      { inspection: getInspection(), profile },
      { signal, onProgress: () => {} },
    ),
  );

  useEffect(() => {
    const controller = new AbortController();
    // Generating the report repeats whatever fails here, and reports it.
    prepareImages(controller.signal).catch(() => {});
    return () => {
      controller.abort();
      printImageCache.clear();
    };
  }, [printImageCache]);
}
