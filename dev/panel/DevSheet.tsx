import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { brandColors, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface DevSheetProps {
  title: string;
  actions: ReactNode;
  onRequestClose(): void;
  children: ReactNode;
}

/** Covers the app, outside its navigator. */
export function DevSheet({ title, actions, onRequestClose, children }: DevSheetProps) {
  const { colors } = useTheme();
  return (
    <Modal aria-label={title} onRequestClose={onRequestClose}>
      <SafeAreaProvider>
        <SafeAreaView style={[styles.sheet, { backgroundColor: colors.surface }]}>
          <Row canWrap isSpread style={styles.header}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Row gap="lg">{actions}</Row>
          </Row>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: brandColors.orange,
  },
  content: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    padding: spacing.lg,
    gap: spacing.lg,
  },
});
