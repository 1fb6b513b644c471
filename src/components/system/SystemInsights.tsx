import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { getInsightCaveat, type SystemInsight } from '@/domain/systemSummary';

export function SystemInsights({ insights }: { insights: SystemInsight[] }) {
  const caveat = getInsightCaveat(insights);
  return (
    <>
      {insights.map(({ title, text, isWarning }) => (
        <Banner key={title} title={title} message={text} tone={isWarning ? 'warning' : 'info'} />
      ))}
      {caveat !== '' && (
        <Text variant="secondary" color="textSecondary">
          {caveat}
        </Text>
      )}
    </>
  );
}
