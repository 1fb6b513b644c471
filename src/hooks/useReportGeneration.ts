import { useEffect, useEffectEvent, useState } from 'react';

import { useServices, useStores } from '@/contexts/appContexts';
import { markReportGenerated } from '@/domain/inspectionStatus';
import { generateReport, type GeneratedReport } from '@/services/report/generateReport';

import { useInspectionPack } from './useCodePacks';
import { useEditInspection, useGetInspection } from './useInspection';
import { useProfile } from './useProfile';

type GenerationState =
  | { status: 'generating'; fraction: number }
  | { status: 'failed' }
  | { status: 'ready'; report: GeneratedReport };

/** Generates the report when the screen opens, and cancels when it closes. */
export function useReportGeneration(): { state: GenerationState; retryGeneration(): void } {
  const services = useServices();
  const { printImageCache } = useStores();
  const profile = useProfile();
  const pack = useInspectionPack();
  const getInspection = useGetInspection();
  const editInspection = useEditInspection();
  const [state, setState] = useState<GenerationState>({ status: 'generating', fraction: 0 });
  const isGenerating = state.status === 'generating';

  const runGeneration = useEffectEvent(async (signal: AbortSignal) => {
    const report = await generateReport(
      { ...services, printImageCache },
      { inspection: getInspection(), profile, pack },
      {
        signal,
        onProgress: (fraction) =>
          setState((current) =>
            current.status === 'generating' ? { ...current, fraction } : current,
          ),
      },
    );
    editInspection((inspection) => markReportGenerated(inspection, report.contentHash));
    services.haptics.playSuccess();
    return report;
  });

  useEffect(() => {
    if (!isGenerating) return;
    const controller = new AbortController();
    runGeneration(controller.signal).then(
      (report) => setState({ status: 'ready', report }),
      () => controller.signal.aborted || setState({ status: 'failed' }),
    );
    return () => controller.abort();
  }, [isGenerating]);

  return { state, retryGeneration: () => setState({ status: 'generating', fraction: 0 }) };
}
