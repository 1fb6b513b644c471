import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { TableSource } from '@/domain/codePack';

export function UnverifiedNotice({ sources }: { sources: TableSource[] }) {
  if (sources.every(({ isVerified }) => isVerified)) return null;
  return <Banner tone="warning" title="Not yet checked against the published rule" />;
}

export function SourceCard({ title, source }: { title: string; source: TableSource }) {
  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="label" role="heading">
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {source.source}
        </Text>
      </View>
      {source.notes?.map((note) => (
        <Row key={note} style={styles.note}>
          <Text variant="secondary" color="link" aria-hidden style={styles.bullet}>
            •
          </Text>
          <Text variant="secondary">{note}</Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  note: { alignItems: 'flex-start' },
  bullet: { flexShrink: 0 },
});
