import { Header, HEADER_MAX_FONT_SCALE } from '@/components/ui/Header';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { computeOverallResult } from '@/domain/result';
import { useInspectionSelector } from '@/hooks/useInspection';

export function InspectionHeader() {
  const details = useInspectionSelector((inspection) => inspection.details);
  const result = useInspectionSelector(computeOverallResult);
  return (
    <Header
      kind="pushed"
      title={details.address}
      trailing={<StatusBadge status={result} maxFontScale={HEADER_MAX_FONT_SCALE} />}
    />
  );
}
