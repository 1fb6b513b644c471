import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListGroup';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import type { CodePack, Setback } from '@/domain/codePack';
import { formatNumber } from '@/domain/numberInput';
import { listSetbackComponents, listSetbackRows } from '@/domain/setbacks';

import { SourceCard, UnverifiedNotice } from './SourceNotes';
import { ValueRow } from './ValueRow';

const COMPONENT_LABELS: Record<Setback['component'], string> = {
  tank: 'Tank',
  field: 'Drainfield',
  spray: 'Spray area',
};

export function SetbacksPanel({ pack }: { pack: CodePack }) {
  const [chosenComponent, setChosenComponent] = useState<Setback['component']>();
  const components = listSetbackComponents(pack);
  const component =
    components.find((value) => value === chosenComponent) ?? components[0] ?? 'tank';
  return (
    <>
      <SectionHeading title="Minimum distance from" />
      <Row role="radiogroup" aria-label="Component" canWrap>
        {components.map((value) => (
          <Chip
            key={value}
            label={COMPONENT_LABELS[value]}
            isSelected={value === component}
            onPress={() => setChosenComponent(value)}
          />
        ))}
      </Row>
      <UnverifiedNotice sources={[pack.sources.setbacks]} />
      <ListGroup>
        {listSetbackRows(pack, component).map(({ feature, setback }) => (
          <ValueRow
            key={feature}
            title={feature}
            subtitle={setback?.note}
            value={setback ? `${formatNumber(setback.distanceFt)} ft` : 'Not listed'}
            isMuted={!setback}
          />
        ))}
      </ListGroup>
      <Text variant="secondary" color="textSecondary">
        A setback may apply even if it is not listed.
      </Text>
      <SourceCard title="Source" source={pack.sources.setbacks} />
    </>
  );
}
