import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { CodePack } from '@/domain/codePack';

interface PackCardProps {
  pack: Pick<CodePack, 'name' | 'changeSummary'>;
  versionText: string;
  isAccented?: boolean;
  children: ReactNode;
}

export function PackCard({ pack, versionText, isAccented, children }: PackCardProps) {
  return (
    <Card isAccented={isAccented}>
      <Row gap="md">
        <IconDisc name="book-outline" />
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
