import { Tag } from '@/components/ui/Tag';
import { getToneColors } from '@/components/ui/tones';
import { INSPECTION_STATUS_LABELS, type InspectionStatus } from '@/domain/inspectionStatus';
import { useTheme } from '@/hooks/useTheme';

export function InspectionStatusTag({ status }: { status: InspectionStatus }) {
  const colors = getToneColors(useTheme(), status === 'sent' ? 'success' : 'info');
  return <Tag label={INSPECTION_STATUS_LABELS[status]} colors={colors} />;
}
