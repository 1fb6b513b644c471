import { StyleSheet, View } from 'react-native';

import { FREE_INSPECTION_LIMIT } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

import { BrandMark } from '../ui/BrandMark';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

/** Keeps the headline's longest word on one line of a 320 pt screen. */
const HEADLINE_MAX_FONT_SCALE = 1.5;

function describeFreeUse(freeUseCount: number): string[] {
  const remainingCount = FREE_INSPECTION_LIMIT - freeUseCount;
  return remainingCount > 0
    ? [
        `You have ${remainingCount} of ${FREE_INSPECTION_LIMIT} free inspections left.`,
        'Unlock whenever you are ready.',
      ]
    : [
        `You’ve used your ${FREE_INSPECTION_LIMIT} free inspections.`,
        'They stay yours to edit and send.',
      ];
}

export function PaywallOffer({ freeUseCount }: { freeUseCount: number }) {
  const { isCompact } = useLayout();
  return (
    <>
      <View style={styles.introduction}>
        <BrandMark size={84} />
        <Text
          variant="headline"
          role="heading"
          isCentered
          maxFontSizeMultiplier={HEADLINE_MAX_FONT_SCALE}
          style={styles.headline}
        >
          {'Pay once.\nInspect for life.'}
        </Text>
        <Text color="textSecondary" isCentered>
          {describeFreeUse(freeUseCount).join(isCompact ? ' ' : '\n')}
        </Text>
      </View>
      <ListRow
        icon="infinite-outline"
        title="Unlimited inspections"
        subtitle="And a branded report for each"
      />
      <ListRow icon="card-outline" title="No subscription" subtitle="One purchase, no renewals" />
      <ListRow
        icon="lock-closed-outline"
        title="Your records stay yours"
        subtitle="No account and no tracking"
      />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  headline: { marginTop: spacing.sm },
});
