import { useServices } from '@/contexts/appContexts';
import { useDialogs } from '@/contexts/dialogContext';
import { markReportSent } from '@/domain/inspectionStatus';
import { createReportMail } from '@/report/mailText';
import type { GeneratedReport } from '@/services/report/generateReport';

import { useExclusiveTask } from './useExclusiveTask';
import { useEditInspection, useGetInspection } from './useInspection';
import { useProfile } from './useProfile';

interface ReportDelivery {
  emailReport(): void;
  shareReport(): void;
  saveReport(): void;
}

export function useReportDelivery(report: GeneratedReport): ReportDelivery {
  const { files, mailer, sharer, haptics } = useServices();
  const profile = useProfile();
  const getInspection = useGetInspection();
  const editInspection = useEditInspection();
  const { askConfirmation, showMessage } = useDialogs();
  const { runTask } = useExclusiveTask();
  const uri = files.getUri(report.pdfPath);
  const file = { uri, fileName: report.fileName, mimeType: 'application/pdf' } as const;

  function askWhetherSent(): Promise<boolean> {
    return askConfirmation({
      icon: 'mail-outline',
      title: 'Did you send the report?',
      message: 'Without a signal, the email waits in your outbox and goes out later.',
      confirmLabel: 'Yes, mark as Sent',
      cancelLabel: 'Not yet',
    });
  }

  async function sendEmail(): Promise<void> {
    const inspection = getInspection();
    const outcome = await mailer.composeMail({
      ...createReportMail(inspection, profile),
      recipients: [inspection.details.clientEmail].filter(Boolean),
      attachmentUri: uri,
    });
    if (outcome === 'unavailable') await sharer.shareFile(file);
    if (outcome === 'saved' || outcome === 'cancelled') return;
    if (outcome !== 'sent' && !(await askWhetherSent())) return;
    editInspection((current) => markReportSent(current, report.contentHash));
    haptics.playSuccess();
  }

  async function saveCopy(): Promise<void> {
    if ((await sharer.saveFile(file)) === 'cancelled') return;
    await showMessage({ tone: 'success', title: 'Report saved', message: report.fileName });
  }

  function runDelivery(deliver: () => Promise<void>, failureTitle: string): void {
    const message = 'The report is still here. Try again, or send it another way.';
    void runTask(() =>
      deliver().catch(() => showMessage({ tone: 'danger', title: failureTitle, message })),
    );
  }

  return {
    emailReport: () => runDelivery(sendEmail, 'Could not open your email'),
    shareReport: () => runDelivery(() => sharer.shareFile(file), 'Could not share the report'),
    saveReport: () => runDelivery(saveCopy, 'Could not save the report'),
  };
}
