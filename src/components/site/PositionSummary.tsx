import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { formatAccuracy, formatCoordinate, hasPoorAccuracy } from '@/domain/coordinates';
import { formatDateTime } from '@/domain/dates';
import type { Position } from '@/domain/inspection';
import { useTheme } from '@/hooks/useTheme';

export function PositionSummary({ position }: { position: Position }) {
  const { colors, statusColors } = useTheme();
  const { latitude, longitude, accuracyM, capturedAt } = position;
  return (
    <>
      <Row canWrap>
        {Object.entries({ Latitude: latitude, Longitude: longitude }).map(([label, degrees]) => (
          <View
            key={label}
            accessible
            style={[styles.tile, { backgroundColor: colors.surfaceMuted }]}
          >
            <Text variant="secondary" color="textSecondary">
              {label}
            </Text>
            <Text variant="cardTitle" selectable>
              {formatCoordinate(degrees)}
            </Text>
          </View>
        ))}
      </Row>
      <Row canWrap>
        {accuracyM !== null && (
          <Tag
            icon="locate-outline"
            label={formatAccuracy(accuracyM)}
            colors={hasPoorAccuracy(position) ? statusColors.concern : statusColors.pass}
          />
        )}
        {capturedAt === null ? (
          <Tag icon="create-outline" label="Entered manually" />
        ) : (
          <Tag icon="time-outline" label={formatDateTime(capturedAt)} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, padding: spacing.md, borderRadius: radius.control },
});
