import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import { useInspectionId } from '@/contexts/appContexts';
import { listSystemFacts, listSystemInsights } from '@/domain/systemSummary';
import { useInspectionPack } from '@/hooks/useCodePacks';
import { useInspectionSelector } from '@/hooks/useInspection';
import { useLayout } from '@/hooks/useLayout';

import { SystemInsights } from './SystemInsights';
import { TankDiagram } from './TankDiagram';

const FACT_WIDTH = 96;

export function SystemDetailsCard() {
  const navigation = useNavigation();
  const inspectionId = useInspectionId();
  const system = useInspectionSelector((inspection) => inspection.system);
  const pack = useInspectionPack();
  const { fontScale } = useLayout();
  const facts = listSystemFacts(system);
  return (
    <SummaryCard
      title="System details"
      icon="cube-outline"
      isEmpty={facts.length === 0}
      emptyMessage="Enter sludge and scum depths for a scale drawing of the tank, and its capacity to check it against the code."
      addLabel="Add details"
      onEdit={() => navigation.navigate('SystemDetails', { inspectionId })}
    >
      <TankDiagram readings={system} />
      <SystemInsights insights={listSystemInsights(system, pack)} />
      <Row canWrap gap="md" style={styles.facts}>
        {facts.map(({ label, value }) => (
          <View key={label} accessible style={[styles.fact, { minWidth: FACT_WIDTH * fontScale }]}>
            <Text variant="secondary" color="textSecondary">
              {label}
            </Text>
            <Text variant="bodyStrong">{value}</Text>
          </View>
        ))}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'flex-start' },
  fact: { flexBasis: '45%', flexGrow: 1 },
});
