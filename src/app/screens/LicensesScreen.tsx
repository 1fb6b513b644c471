import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LicenseCard } from '@/components/about/LicenseCard';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import licenses from '@/constants/licenses.gen.json';
import { sizes, spacing } from '@/constants/theme';

export function LicensesScreen() {
  const insets = useSafeAreaInsets();
  const [expandedName, setExpandedName] = useState<string | null>(null);

  return (
    <Screen isScrollable={false} header={<Header kind="pushed" title="Licenses" />}>
      <View style={styles.column}>
        <FlashList
          data={licenses}
          keyExtractor={({ name }) => name}
          contentContainerStyle={{ padding: spacing.lg, paddingBottom: spacing.lg + insets.bottom }}
          renderItem={({ item }) => (
            <LicenseCard
              {...item}
              isExpanded={item.name === expandedName}
              onToggle={() => setExpandedName(item.name === expandedName ? null : item.name)}
            />
          )}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
});
