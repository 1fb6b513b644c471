import { StyleSheet } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import type { IconName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Row } from './Row';
import { Text } from './Text';

interface TagProps {
  label: string;
  icon?: IconName;
  colors?: { tint: string; onTint: string };
}

/** A small fact on a card. It is not a control. */
export function Tag({ label, icon, colors }: TagProps) {
  const theme = useTheme();
  const { tint, onTint } = colors ?? theme.statusColors.na;
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: tint }]}>
      {icon && <InlineIcon name={icon} color={onTint} size={15} />}
      <Text variant={icon ? 'secondary' : 'label'} style={{ color: onTint }}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    borderRadius: radius.chip,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
