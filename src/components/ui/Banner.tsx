import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, type Tone } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { getToneColors, TONE_ICONS } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Banner({ title, message, tone = 'info', icon, action }: BannerProps) {
  const theme = useTheme();
  const { isNarrow } = useLayout();
  const { tint, onTint } = getToneColors(theme, tone);
  const contentColor = tone === 'info' ? theme.colors.text : onTint;
  const isActionBelow = isNarrow || message !== undefined;
  const actionButton = action && (
    <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
      <Text variant="bodyStrong" style={{ color: onTint }}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: tint }]}>
      <Row gap="md">
        <Row gap="md" style={styles.content}>
          {!isNarrow && <Icon name={icon ?? TONE_ICONS[tone]} color={contentColor} />}
          <View style={styles.text}>
            <Text variant="label" style={{ color: contentColor }}>
              {title}
            </Text>
            {message ? (
              <Text variant="secondary" style={{ color: contentColor }}>
                {message}
              </Text>
            ) : null}
          </View>
        </Row>
        {!isActionBelow && actionButton}
      </Row>
      {isActionBelow && action && (
        <View style={[styles.actionBelow, isNarrow ? styles.padded : styles.indented]}>
          {actionButton}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.control,
    paddingHorizontal: spacing.lg,
  },
  content: { flex: 1, alignItems: 'flex-start', paddingVertical: spacing.md },
  text: { flex: 1, gap: 2, paddingTop: 2 },
  action: { justifyContent: 'center' },
  actionBelow: { alignItems: 'flex-start', marginTop: -spacing.md },
  padded: { paddingBottom: spacing.sm },
  indented: { paddingLeft: 34 },
});
