import { Banner } from '@/components/ui/Banner';
import { formatShortDate } from '@/domain/dates';
import { STATUS_LABELS } from '@/domain/result';
import { useInspectionSelector } from '@/hooks/useInspection';

export function PreviousFinding({ templateKey }: { templateKey: string }) {
  const visit = useInspectionSelector(({ details }) => details.previousVisit);
  const finding = visit?.findings.find((candidate) => candidate.templateKey === templateKey);
  if (!visit || !finding) return null;
  return (
    <Banner
      tone={finding.status === 'fail' ? 'danger' : 'warning'}
      icon="time-outline"
      title={`${STATUS_LABELS[finding.status]} on ${formatShortDate(visit.date)}`}
      message={finding.note}
    />
  );
}
