import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { Row } from '@/components/ui/Row';
import { formatShortDate } from '@/domain/dates';
import type { Inspection } from '@/domain/inspection';
import { editRecord } from '@/domain/inspectionEdits';
import { listServiceDateSuggestions } from '@/domain/nextService';
import { useInspectionPack } from '@/hooks/useCodePacks';
import { useEditInspection } from '@/hooks/useInspection';

export function NextServiceCard({ inspection }: { inspection: Inspection }) {
  const { details, nextService } = inspection;
  const editInspection = useEditInspection();
  const suggestions = listServiceDateSuggestions(details, useInspectionPack());
  const [error, setError] = useState<string>();

  function setDate(date: string | null): void {
    if (date !== null && date <= details.date) {
      setError(`Choose a date after the inspection, ${formatShortDate(details.date)}.`);
      return;
    }
    setError(undefined);
    editInspection((current) => editRecord(current, 'nextService', { date }));
  }

  return (
    <Card>
      <DateField
        label="Next service"
        isOptional
        error={error}
        value={nextService.date}
        onChange={setDate}
      />
      <Row canWrap>
        {suggestions.map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            isSelected={date === nextService.date}
            onPress={() => setDate(date)}
          />
        ))}
        {nextService.date !== null && (
          <Button
            variant="link"
            label="Clear"
            accessibilityLabel="Clear next service"
            onPress={() => setDate(null)}
          />
        )}
      </Row>
    </Card>
  );
}
