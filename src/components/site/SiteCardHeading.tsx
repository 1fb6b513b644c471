import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';

interface SiteCardHeadingProps {
  icon: IconName;
  title: string;
  subtitle: string;
}

export function SiteCardHeading({ icon, title, subtitle }: SiteCardHeadingProps) {
  const { isCompact, isNarrow } = useLayout();
  const subtitleText = (
    <Text variant="secondary" color="textSecondary">
      {subtitle}
    </Text>
  );
  return (
    <>
      <Row gap="md">
        {!isNarrow && <IconDisc name={icon} />}
        <View style={styles.text}>
          <Text variant="cardTitle" role="heading">
            {title}
          </Text>
          {!isCompact && subtitleText}
        </View>
      </Row>
      {isCompact && subtitleText}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
