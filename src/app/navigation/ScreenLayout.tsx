import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { InspectionScope } from '@/components/inspection/InspectionScope';
import { DialogProvider } from '@/components/ui/DialogProvider';
import { useTheme } from '@/hooks/useTheme';

interface ScreenLayoutProps {
  params: object | undefined;
  isModal: boolean;
  children: ReactNode;
}

/** Wraps every stack screen. A route with an `inspectionId` gets that inspection opened for it. */
export function ScreenLayout({ params, isModal, children }: ScreenLayoutProps) {
  const { colors } = useTheme();
  const screen = (
    <DialogProvider>
      <SafeAreaView
        edges={['left', 'right']}
        style={[styles.flexible, { backgroundColor: colors.surface }]}
      >
        {params && 'inspectionId' in params ? (
          <InspectionScope inspectionId={String(params.inspectionId)}>{children}</InspectionScope>
        ) : (
          children
        )}
      </SafeAreaView>
    </DialogProvider>
  );
  // An iOS modal lies outside the root provider's view, whose insets then miss a rotation.
  return isModal && Platform.OS === 'ios' ? <SafeAreaProvider>{screen}</SafeAreaProvider> : screen;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
