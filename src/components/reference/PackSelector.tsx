import { StyleSheet } from 'react-native';

import { toPackOption } from '@/components/inspection/packOptions';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useDialogs } from '@/contexts/dialogContext';
import type { CodePack } from '@/domain/codePack';
import { useTheme } from '@/hooks/useTheme';

interface PackSelectorProps {
  packs: CodePack[];
  activePack: CodePack;
  onChange(packId: string): void;
}

export function PackSelector({ packs, activePack, onChange }: PackSelectorProps) {
  const { colors } = useTheme();
  const { askChoice } = useDialogs();

  async function choosePack(): Promise<void> {
    const packId = await askChoice({
      title: 'Choose a code pack',
      message: 'For these tables only. Your default stays the same.',
      choices: packs.map((pack) => ({
        ...toPackOption(pack),
        variant: pack.id === activePack.id ? 'primary' : 'secondary',
      })),
    });
    if (packId !== null) onChange(packId);
  }

  return (
    <Touchable
      label={`Code pack, ${activePack.name}`}
      onPress={choosePack}
      style={[styles.button, { borderColor: colors.inputBorder }]}
    >
      <Text variant="label" numberOfLines={1}>
        {activePack.name}
      </Text>
      <Icon name="chevron-down" color={colors.text} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '42%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
