import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Input } from '@/components/ui/Input';
import { typography } from '@/constants/theme';
import type { CodePack } from '@/domain/codePack';
import { parseOptionalNumberInput } from '@/domain/numberInput';
import { BEDROOM_RULES, computeTankSize, DAILY_FLOW_RULES } from '@/domain/tankSizing';

import { InputRow } from './InputRow';
import { SourceCard } from './SourceNotes';
import { Stepper } from './Stepper';
import { TankSizeResult } from './TankSizeResult';

export function TankSizingPanel({ pack }: { pack: CodePack }) {
  const [bedroomsText, setBedroomsText] = useState('');
  const [flowText, setFlowText] = useState('');
  const bedrooms = parseOptionalNumberInput(bedroomsText, BEDROOM_RULES);
  const flow = parseOptionalNumberInput(flowText, DAILY_FLOW_RULES);
  const bedroomCount = bedrooms?.value ?? 0;
  const hasError = bedrooms?.error !== undefined || flow?.error !== undefined;
  const tankSize =
    (bedroomCount > 0 || flow) && !hasError
      ? computeTankSize(pack, { bedrooms: bedroomCount || null, dailyFlowGpd: flow?.value })
      : null;

  return (
    <>
      <Card>
        <InputRow label="Bedrooms" error={bedrooms?.error}>
          <Stepper
            quantityName="bedrooms"
            canDecrease={bedroomCount > 0}
            canIncrease={bedroomCount < BEDROOM_RULES.max}
            onStep={(step) => setBedroomsText(String(bedroomCount + step))}
          >
            <Input
              label="Bedrooms"
              placeholder="0"
              inputMode="numeric"
              returnKeyType="done"
              selectTextOnFocus
              value={bedroomsText}
              onChangeText={setBedroomsText}
              isInvalid={bedrooms?.error !== undefined}
              style={styles.count}
            />
          </Stepper>
        </InputRow>
        <InputRow label="Daily flow" unit="gal/day" error={flow?.error}>
          <Input
            label="Daily flow in gallons"
            placeholder="Optional"
            inputMode="decimal"
            returnKeyType="done"
            value={flowText}
            onChangeText={setFlowText}
            isInvalid={flow?.error !== undefined}
          />
        </InputRow>
      </Card>
      <TankSizeResult
        pack={pack}
        tankSize={tankSize}
        prompt={hasError ? 'Correct the entry above' : 'Enter bedrooms, daily flow or both'}
      />
      <SourceCard title="Source of sizing" source={pack.sources.tankSizing} />
      <SourceCard title="Source of catalogue sizes" source={pack.sources.catalogue} />
    </>
  );
}

const styles = StyleSheet.create({
  count: {
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    textAlign: 'center',
  },
});
