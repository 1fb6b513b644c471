import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { sizes, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

const LABEL = 'Search address or client';

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export function SearchField({ query, onChange }: SearchFieldProps) {
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  return (
    <View style={styles.container}>
      <Input
        label={LABEL}
        placeholder={isCompact ? 'Search' : LABEL}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { backgroundColor: colors.surface }]}
      />
      <View style={styles.icon}>
        <Icon name="search-outline" color={colors.textSecondary} />
      </View>
      {query !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="textSecondary"
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  input: { paddingLeft: sizes.touchTarget, paddingRight: sizes.touchTarget },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: spacing.xs },
});
