import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PackSelector } from '@/components/reference/PackSelector';
import { PumpingPanel } from '@/components/reference/PumpingPanel';
import { SetbacksPanel } from '@/components/reference/SetbacksPanel';
import { TankSizingPanel } from '@/components/reference/TankSizingPanel';
import { Banner } from '@/components/ui/Banner';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { DISCLAIMER } from '@/domain/text';
import { useDefaultPack, useLatestPacks } from '@/hooks/useCodePacks';
import { useTheme } from '@/hooks/useTheme';

const TOPICS = [
  { value: 'setbacks', label: 'Setbacks', Panel: SetbacksPanel },
  { value: 'tankSizing', label: 'Tank sizing', Panel: TankSizingPanel },
  { value: 'pumping', label: 'Pumping', Panel: PumpingPanel },
] as const;

export function ReferenceScreen() {
  const { colors } = useTheme();
  const packs = useLatestPacks();
  const defaultPack = useDefaultPack();
  const [topic, setTopic] = useState<(typeof TOPICS)[number]['value']>('setbacks');
  // A choice made here lasts until the default pack changes.
  const [choice, setChoice] = useState<{ packId: string; defaultPackId: string }>();
  const chosenPackId = choice?.defaultPackId === defaultPack.id ? choice.packId : undefined;
  const pack = packs.find(({ id }) => id === chosenPackId) ?? defaultPack;

  const packSelector = (
    <PackSelector
      packs={packs}
      activePack={pack}
      onChange={(packId) => setChoice({ packId, defaultPackId: defaultPack.id })}
    />
  );
  return (
    <Screen header={<Header kind="root" title="Reference" trailing={packSelector} />}>
      <SegmentedControl options={TOPICS} value={topic} onChange={(value) => setTopic(value)} />
      {TOPICS.map(({ value, Panel }) => (
        // A hidden panel stays mounted, so it keeps what was entered.
        <View key={value} style={[styles.panel, value !== topic && styles.hidden]}>
          <Panel pack={pack} />
        </View>
      ))}
      {pack.notice && <Banner title={`${pack.name} notice`} message={pack.notice} />}
      <Row style={styles.disclaimer}>
        <Icon name="information-circle-outline" color={colors.textSecondary} size={20} />
        <Text variant="secondary" color="textSecondary">
          {DISCLAIMER}
        </Text>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: spacing.md },
  hidden: { display: 'none' },
  disclaimer: { alignItems: 'flex-start', marginTop: spacing.xs },
});
