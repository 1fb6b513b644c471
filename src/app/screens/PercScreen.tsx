import { useNavigation } from '@react-navigation/native';

import { PercReadingCard } from '@/components/perc/PercReadingCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useInspectionId } from '@/contexts/appContexts';
import { editRecord } from '@/domain/inspectionEdits';
import { computeAverageMpi, computeSlowestMpi, formatMpi } from '@/domain/perc';
import { listPercReadings } from '@/domain/percReadings';
import { formatCount } from '@/domain/text';
import { useEditInspection, useInspectionSelector } from '@/hooks/useInspection';

export function PercScreen() {
  const navigation = useNavigation();
  const inspectionId = useInspectionId();
  const readings = useInspectionSelector(listPercReadings);
  const isInReport = useInspectionSelector(({ perc }) => perc.isInReport);
  const editInspection = useEditInspection();
  const hasReadings = readings.length > 0;

  const openReading = (readingId?: string) =>
    navigation.navigate('PercReading', { inspectionId, readingId });

  return (
    <Screen footer={<Button icon="add" label="Add reading" onPress={() => openReading()} />}>
      <HeroCard
        title="Average percolation rate"
        value={formatMpi(computeAverageMpi(readings))}
        unit="min/inch"
        caption={
          hasReadings
            ? `${formatCount(readings.length, 'reading')} · slowest ${formatMpi(computeSlowestMpi(readings))}`
            : undefined
        }
      />
      <ListGroup>
        <SwitchRow
          title="Include in report"
          subtitle={hasReadings ? undefined : 'Nothing prints until you add a reading'}
          isOn={isInReport}
          onChange={(isOn) =>
            editInspection((inspection) => editRecord(inspection, 'perc', { isInReport: isOn }))
          }
        />
      </ListGroup>
      {hasReadings ? (
        <SectionHeading title="Readings" />
      ) : (
        <EmptyState
          icon="water-outline"
          title="No readings yet"
          message="If this job has a perc test, add the minutes and the drop for each hole."
        />
      )}
      {readings.map((reading) => (
        <PercReadingCard
          key={reading.id}
          reading={reading}
          onPress={() => openReading(reading.id)}
        />
      ))}
    </Screen>
  );
}
