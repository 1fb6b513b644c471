import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListGroup } from '@/components/ui/ListGroup';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { spacing } from '@/constants/theme';
import type { CodePack } from '@/domain/codePack';
import { formatNumber } from '@/domain/numberInput';
import type { SizingTerm, TankSize } from '@/domain/tankSizing';
import { useLayout } from '@/hooks/useLayout';

import { UnverifiedNotice } from './SourceNotes';
import { ValueRow } from './ValueRow';

const BASIS_LABELS: Record<SizingTerm['basis'], string> = {
  table: 'From the table',
  bedrooms: 'From bedrooms',
  dailyFlow: 'From daily flow',
};

const formatGallons = (gallons: number) => `${formatNumber(gallons)} gal`;

interface TankSizeResultProps {
  pack: CodePack;
  tankSize: TankSize | null;
  /** What to do while `tankSize` is null. */
  prompt: string;
}

export function TankSizeResult({ pack, tankSize, prompt }: TankSizeResultProps) {
  return (
    <>
      <HeroCard
        title="Required capacity"
        value={tankSize ? formatNumber(tankSize.requiredGallons) : '—'}
        unit="gallons"
        caption={tankSize?.governingTerm.explanation ?? prompt}
      />
      {tankSize && <CatalogueCard pack={pack} gallons={tankSize.catalogueGallons} />}
      <UnverifiedNotice sources={[pack.sources.tankSizing, pack.sources.catalogue]} />
      {tankSize && (
        <>
          <SectionHeading title="How it was reached" detail="The largest applies" />
          <ListGroup>
            {tankSize.terms.map((term) => (
              <ValueRow
                key={term.basis}
                title={BASIS_LABELS[term.basis]}
                subtitle={term.explanation}
                value={formatGallons(term.gallons)}
                isMuted={term.gallons < tankSize.requiredGallons}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}

function CatalogueCard({ pack, gallons }: { pack: CodePack; gallons: number | null }) {
  const { isCompact } = useLayout();
  return (
    <Card isAccented style={styles.card}>
      <Row gap="md">
        {!isCompact && <IconDisc name="cube-outline" size={40} />}
        <View style={styles.value}>
          {gallons === null ? (
            <ValueRow
              title="Exceeds catalogue sizes"
              subtitle={`The largest is ${formatGallons(Math.max(...pack.catalogueSizes))}.`}
            />
          ) : (
            <ValueRow title="Next catalogue size" value={formatGallons(gallons)} />
          )}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  value: { flex: 1 },
});
