import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { InspectionScope } from '@/components/inspection/InspectionScope';
import { DialogProvider } from '@/components/ui/DialogProvider';

interface ScreenLayoutProps {
  params: object | undefined;
  children: ReactNode;
}

/** Wraps every stack screen. A route with an `inspectionId` gets that inspection opened for it. */
export function ScreenLayout({ params, children }: ScreenLayoutProps) {
  return (
    <DialogProvider>
      <SafeAreaView edges={['left', 'right']} style={styles.fill}>
        {params && 'inspectionId' in params ? (
          <InspectionScope inspectionId={String(params.inspectionId)}>{children}</InspectionScope>
        ) : (
          children
        )}
      </SafeAreaView>
    </DialogProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
