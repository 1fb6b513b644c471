import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { CodePack } from '@/domain/codePack';
import { useLayout } from '@/hooks/useLayout';

interface PackCardProps {
  pack: Pick<CodePack, 'name' | 'changeSummary'>;
  versionText: string;
  isAccented?: boolean;
  children: ReactNode;
}

export function PackCard({ pack, versionText, isAccented, children }: PackCardProps) {
  const { isCompact } = useLayout();
  return (
    <Card isAccented={isAccented}>
      <Row gap="md">
        {!isCompact && <IconDisc name="book-outline" />}
        <View style={styles.titles}>
          <Text variant="cardTitle" role="heading">
            {pack.name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {versionText}
          </Text>
        </View>
      </Row>
      <Text>{pack.changeSummary}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, gap: 2 },
});
