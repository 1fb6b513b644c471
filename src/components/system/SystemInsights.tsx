import { Banner } from '@/components/ui/Banner';
import type { SystemInsight } from '@/domain/systemSummary';

export function SystemInsights({ insights }: { insights: SystemInsight[] }) {
  return insights.map(({ title, text, isWarning }) => (
    <Banner key={title} title={title} message={text} tone={isWarning ? 'warning' : 'info'} />
  ));
}
