import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { brandColors, spacing } from '@/constants/theme';

import { Row } from './Row';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  detail?: string;
  trailing?: ReactNode;
}

export function SectionHeading({ title, detail, trailing }: SectionHeadingProps) {
  return (
    <Row isSpread canWrap style={styles.heading}>
      <Row canWrap style={styles.titles}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {detail ? (
          <Text variant="secondary" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </Row>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
  titles: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    rowGap: 0,
    alignItems: 'baseline',
    borderLeftWidth: 4,
    borderLeftColor: brandColors.orange,
    paddingLeft: spacing.md,
  },
});
