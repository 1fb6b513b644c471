import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Row } from './Row';
import { Text } from './Text';

interface SummaryCardProps {
  title: string;
  icon: IconName;
  isEmpty: boolean;
  /** Says what the card is for while it is empty. */
  emptyMessage: string;
  addLabel: string;
  onEdit(): void;
  children: ReactNode;
}

/** Summarizes an optional part of an inspection, and opens its editor. */
export function SummaryCard({
  title,
  icon,
  isEmpty,
  emptyMessage,
  addLabel,
  onEdit,
  children,
}: SummaryCardProps) {
  const { isNarrow } = useLayout();
  return (
    <Card>
      <Row gap="md">
        {!isNarrow && <IconDisc name={icon} />}
        <Text variant="cardTitle" role="heading" style={styles.title}>
          {title}
        </Text>
        {!isEmpty && (
          <Button
            label="Edit"
            accessibilityLabel={`Edit ${title.toLowerCase()}`}
            variant="link"
            onPress={onEdit}
          />
        )}
      </Row>
      {isEmpty ? (
        <>
          <Text color="textSecondary">{emptyMessage}</Text>
          <Button label={addLabel} icon="add" variant="secondary" onPress={onEdit} />
        </>
      ) : (
        children
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
