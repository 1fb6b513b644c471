import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { StatusMeter } from '@/components/ui/StatusMeter';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { HEADER_MAX_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { useInspectionId } from '@/contexts/appContexts';
import { listApplicableItems } from '@/domain/checklist';
import { countAnswered, countStatuses, formatProgress } from '@/domain/result';
import { useInspectionSelector } from '@/hooks/useInspection';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

export function ChecklistProgress({ onNextUnanswered }: { onNextUnanswered(): void }) {
  const navigation = useNavigation();
  const inspectionId = useInspectionId();
  const { colors } = useTheme();
  const counts = useInspectionSelector((inspection) =>
    countStatuses(listApplicableItems(inspection)),
  );
  const { isNarrow } = useLayout();
  const answeredCount = countAnswered(counts);
  const isComplete = counts.unanswered === 0;
  const actionLabel = isComplete ? 'Sign and send' : 'Next unanswered';
  const openReport = () => navigation.navigate('Inspection', { inspectionId, screen: 'Report' });
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <View style={styles.column}>
        <Row isSpread>
          <Text
            variant="label"
            aria-label={formatProgress(counts)}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          >
            {isNarrow
              ? `${answeredCount} of ${answeredCount + counts.unanswered}`
              : formatProgress(counts)}
          </Text>
          <Touchable
            label={actionLabel}
            onPress={isComplete ? openReport : () => onNextUnanswered()}
            style={styles.action}
          >
            <Text variant="label" color="link" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
              {actionLabel}
            </Text>
            <Icon
              name={isComplete ? 'arrow-forward' : 'arrow-down'}
              color={colors.link}
              size={18}
            />
          </Touchable>
        </Row>
        <View style={styles.meter}>
          <StatusMeter counts={counts} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  meter: { marginTop: -spacing.xs, pointerEvents: 'none' },
});
