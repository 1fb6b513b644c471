import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { listOrphanedItems } from '@/domain/checklist';
import { useInspectionSelector } from '@/hooks/useInspection';
import { useItemDeletion } from '@/hooks/useItemDeletion';

import { ItemPhotos } from './ItemPhotos';

export function OrphanedItems() {
  const items = useInspectionSelector(listOrphanedItems);
  const deleteItem = useItemDeletion();
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeading title="Not applicable to this system" />
      <Text variant="secondary" color="textSecondary">
        You answered these under another system type or code pack. They do not count and are not
        printed. Change it back to restore them.
      </Text>
      {items.map((item) => (
        <Card key={item.id} style={styles.card}>
          <Text variant="bodyStrong">{item.label}</Text>
          {item.value !== null && (
            <Text color="textSecondary">
              {item.value} {item.unit}
            </Text>
          )}
          {item.note !== '' && <Text color="textSecondary">{item.note}</Text>}
          <ItemPhotos itemId={item.id} itemLabel={item.label} isCapturing={false} />
          <Row isSpread canWrap>
            <StatusBadge status={item.status} />
            <Button
              variant="dangerLink"
              icon="trash-outline"
              label="Delete"
              accessibilityLabel={`Delete: ${item.label}`}
              onPress={() => deleteItem(item)}
            />
          </Row>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderStyle: 'dashed' },
});
