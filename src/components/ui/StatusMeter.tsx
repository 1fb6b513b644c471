import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';
import { ANSWER_STATUSES } from '@/domain/inspection';
import type { StatusCounts } from '@/domain/result';
import { useTheme } from '@/hooks/useTheme';

/** A bar with one segment per status. Decorative: the text beside it gives the counts. */
export function StatusMeter({ counts }: { counts: StatusCounts }) {
  const { colors, statusColors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.track }]}>
      {ANSWER_STATUSES.map((status) => (
        <View
          key={status}
          style={{ flexGrow: counts[status], backgroundColor: statusColors[status].solid }}
        />
      ))}
      <View style={{ flexGrow: counts.unanswered }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 6, borderRadius: radius.pill, overflow: 'hidden' },
});
