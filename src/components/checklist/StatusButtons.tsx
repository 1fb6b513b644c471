import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { STATUS_ICONS } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import { ANSWER_STATUSES, type AnswerStatus, type ItemStatus } from '@/domain/inspection';
import { STATUS_LABELS } from '@/domain/result';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

interface StatusButtonsProps {
  itemLabel: string;
  value: ItemStatus;
  onChange(status: AnswerStatus): void;
}

export function StatusButtons({ itemLabel, value, onChange }: StatusButtonsProps) {
  const { colors, statusColors } = useTheme();
  const { isCompact } = useLayout();
  return (
    <View role="radiogroup" style={styles.group}>
      {ANSWER_STATUSES.map((status) => {
        const isSelected = status === value;
        const backgroundColor = isSelected ? statusColors[status].solid : colors.surfaceMuted;
        const contentColor = isSelected
          ? statusColors[status].onSolid
          : statusColors.unanswered.onTint;
        const icon = STATUS_ICONS[status];
        return (
          <Touchable
            key={status}
            role="radio"
            label={`${STATUS_LABELS[status]}: ${itemLabel}`}
            aria-checked={isSelected}
            onPress={() => onChange(status)}
            style={[styles.button, isCompact && styles.halfWidth, { backgroundColor }]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={contentColor} />
            <Text variant="label" style={{ color: contentColor }}>
              {STATUS_LABELS[status]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: sizes.statusButton,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  halfWidth: { flexBasis: '40%' },
});
