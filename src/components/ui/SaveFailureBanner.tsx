import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/appContexts';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayout } from '@/hooks/useLayout';

import { Banner } from './Banner';

const TITLE = 'Your latest changes are not saved yet';
const ADVICE = 'This device may be full. Keep Tankside open and free up some space.';
const SHORT_ADVICE = 'Free up some space.';

export function SaveFailureBanner() {
  const { storage } = useStores();
  const hasWriteFailed = useStore(storage.state, (state) => state.hasWriteFailed);
  useAnnouncement(hasWriteFailed ? TITLE : null);
  const { isCompact, isShort } = useLayout();
  if (!hasWriteFailed) return null;
  // The banner does not scroll, so it says less where it would leave no room for the content.
  const advice = isCompact ? SHORT_ADVICE : ADVICE;
  const text = isShort ? { title: `${TITLE}. ${SHORT_ADVICE}` } : { title: TITLE, message: advice };
  return (
    <View style={styles.container}>
      <Banner
        tone="danger"
        {...text}
        action={{ label: 'Try saving again', onPress: storage.flushWrites }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.sm },
});
