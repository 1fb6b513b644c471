import { StyleSheet } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import type { ItemStatus } from '@/domain/inspection';
import { convertToItemStatus, STATUS_LABELS, type OverallResult } from '@/domain/result';
import { useTheme } from '@/hooks/useTheme';

import { InlineIcon } from './InlineIcon';
import { Row } from './Row';
import { Text } from './Text';

/** Filled icons. Each has an outlined variant whose name ends in `-outline`. */
export const STATUS_ICONS = {
  pass: 'checkmark-circle',
  concern: 'warning',
  fail: 'close-circle',
  na: 'remove-circle',
  unanswered: 'ellipsis-horizontal-circle',
} as const;

export function StatusBadge({ status }: { status: ItemStatus | OverallResult }) {
  const itemStatus = convertToItemStatus(status);
  const { solid, onSolid } = useTheme().statusColors[itemStatus];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: solid }]}>
      <InlineIcon name={STATUS_ICONS[itemStatus]} color={onSolid} size={17} />
      <Text variant="label" style={{ color: onSolid }}>
        {STATUS_LABELS[status]}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.pill,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: 6,
  },
});
