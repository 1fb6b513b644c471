import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/appContexts';

import { Banner } from './Banner';

export function SaveFailureBanner() {
  const { storage } = useStores();
  const hasWriteFailed = useStore(storage.state, (state) => state.hasWriteFailed);
  if (!hasWriteFailed) return null;
  return (
    <View style={styles.container}>
      <Banner
        tone="danger"
        title="Your latest changes are not saved yet"
        message="This device may be full. Keep Tankside open and free up some space."
        action={{ label: 'Try saving again', onPress: storage.flushWrites }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.sm },
});
