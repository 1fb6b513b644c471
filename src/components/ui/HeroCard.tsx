import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { brandColors, radius, spacing } from '@/constants/theme';

import { Row } from './Row';
import { Text } from './Text';

interface HeroCardProps {
  title: string;
  value: string;
  unit?: string;
  caption?: string;
}

/** The navy card that shows a calculator's result. */
export function HeroCard({ title, value, unit, caption }: HeroCardProps) {
  return (
    <LinearGradient
      colors={[brandColors.heroStart, brandColors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      aria-live="polite"
      style={styles.card}
    >
      <Text style={styles.caption}>{title}</Text>
      <Row canWrap style={styles.valueRow}>
        <Text variant="display" maxFontSizeMultiplier={1.1} style={styles.value}>
          {value}
        </Text>
        {unit ? <Text style={styles.unit}>{unit}</Text> : null}
      </Row>
      {caption ? <Text style={styles.caption}>{caption}</Text> : null}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: spacing.lg + spacing.xs, gap: spacing.xs },
  valueRow: { alignItems: 'baseline', rowGap: 0 },
  value: { color: brandColors.heroValue },
  unit: { color: brandColors.white, fontSize: 18 },
  caption: { color: brandColors.heroText },
});
