import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { spacing } from '@/constants/theme';
import { useDialogs } from '@/contexts/dialogContext';
import { describePrintedImage } from '@/domain/reportWarnings';
import { formatCount } from '@/domain/text';
import { useGetInspection } from '@/hooks/useInspection';

/** The list is in a dialog, so that its length never takes the preview's space. */
export function FailedImagesBanner({ paths }: { paths: string[] }) {
  const getInspection = useGetInspection();
  const { showMessage } = useDialogs();
  if (paths.length === 0) return null;

  const title = `${formatCount(paths.length, 'picture')} did not print`;

  function showDetails(): Promise<void> {
    const names = paths.map((path) => describePrintedImage(getInspection(), path));
    return showMessage({
      tone: 'warning',
      title,
      message:
        `Could not read ${names.join(', ')}.\n\n` +
        'Replace what is damaged, or free up space if this device is full. Then generate again.',
    });
  }

  return (
    <View style={styles.container}>
      <Banner tone="warning" title={title} action={{ label: 'Details', onPress: showDetails }} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.sm },
});
