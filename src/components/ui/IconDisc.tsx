import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  name: IconName;
  size?: number;
  colors?: { tint: string; onTint: string };
}

export function IconDisc({ name, size = 44, colors }: IconDiscProps) {
  const theme = useTheme();
  const { tint, onTint } = colors ?? { tint: theme.colors.primaryTint, onTint: theme.colors.link };
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tint }]}>
      <Icon name={name} color={onTint} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
