import { StyleSheet, View } from 'react-native';

import { brandColors, radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that a gloved thumb cannot miss it. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  const { colors, statusColors } = useTheme();
  const trackStyle = isOn
    ? ({ backgroundColor: statusColors.pass.solid, alignItems: 'flex-end' } as const)
    : { backgroundColor: colors.inputBorder };
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, trackStyle]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 54, padding: 2, borderRadius: radius.pill },
  thumb: { width: 28, height: 28, borderRadius: radius.pill, backgroundColor: brandColors.white },
});
