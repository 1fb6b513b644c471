import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

/** Lets a scoped package name wrap after its slash. */
const ZERO_WIDTH_SPACE = '\u200b';

interface LicenseCardProps {
  name: string;
  license: string;
  text: string;
  isExpanded: boolean;
  onToggle(): void;
}

export function LicenseCard({ name, license, text, isExpanded, onToggle }: LicenseCardProps) {
  const { colors } = useTheme();

  return (
    <Card style={styles.card}>
      <ListRow
        title={name.replace('/', `/${ZERO_WIDTH_SPACE}`)}
        subtitle={license}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textSecondary} />
        }
        onPress={onToggle}
      />
      {isExpanded && (
        <Text variant="secondary" color="textSecondary" style={styles.text}>
          {text}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0, marginBottom: spacing.sm },
  text: { paddingBottom: spacing.lg },
});
