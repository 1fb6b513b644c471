import { useState } from 'react';

import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import type { CodePack } from '@/domain/codePack';
import { formatNumber } from '@/domain/numberInput';
import { findPumpingInterval, listPumpingValues } from '@/domain/pumping';
import { formatCount } from '@/domain/text';

import { InputRow } from './InputRow';
import { PumpingTable } from './PumpingTable';
import { SourceCard, UnverifiedNotice } from './SourceNotes';
import { Stepper } from './Stepper';

/** A choice carries over to another pack, whose table may not list it. */
function findClosestValue(values: number[], target: number): number {
  return values.reduce((closest, value) =>
    Math.abs(value - target) < Math.abs(closest - target) ? value : closest,
  );
}

export function PumpingPanel({ pack }: { pack: CodePack }) {
  const [chosenGallons, setChosenGallons] = useState(1000);
  const [chosenOccupants, setChosenOccupants] = useState(4);
  const tankSizes = listPumpingValues(pack, 'tankGallons');
  const occupantCounts = listPumpingValues(pack, 'occupants');
  const tankGallons = findClosestValue(tankSizes, chosenGallons);
  const occupants = findClosestValue(occupantCounts, chosenOccupants);
  const row = findPumpingInterval(pack, { tankGallons, occupants });
  return (
    <>
      <Card>
        <ValueStepper
          label="Tank size"
          unit="gallons"
          values={tankSizes}
          value={tankGallons}
          onChange={setChosenGallons}
        />
        <ValueStepper
          label="Occupants"
          values={occupantCounts}
          value={occupants}
          onChange={setChosenOccupants}
        />
      </Card>
      <HeroCard
        title="Pump about every"
        value={row?.yearsInterval.toFixed(1) ?? '—'}
        unit="years"
        caption={
          row
            ? `${formatNumber(row.tankGallons)}-gallon tank · ${formatCount(occupants, 'occupant')}`
            : 'The table has no figure for this tank and household'
        }
      />
      <UnverifiedNotice sources={[pack.sources.pumping]} />
      <SectionHeading title="Years between pumpings" />
      <PumpingTable pack={pack} selectedRow={row} />
      <SourceCard title="Source" source={pack.sources.pumping} />
    </>
  );
}

interface ValueStepperProps {
  label: string;
  unit?: string;
  values: number[];
  value: number;
  onChange(value: number): void;
}

function ValueStepper({ label, unit, values, value, onChange }: ValueStepperProps) {
  const index = values.indexOf(value);
  return (
    <InputRow label={label} unit={unit}>
      <Stepper
        quantityName={label.toLowerCase()}
        canDecrease={index > 0}
        canIncrease={index < values.length - 1}
        onStep={(step) => onChange(values[index + step] ?? value)}
      >
        <Text variant="heading" isCentered>
          {formatNumber(value)}
        </Text>
      </Stepper>
    </InputRow>
  );
}
