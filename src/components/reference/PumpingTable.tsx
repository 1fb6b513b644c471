import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import type { CodePack } from '@/domain/codePack';
import { formatNumber } from '@/domain/numberInput';
import { listPumpingValues, type PumpingRow } from '@/domain/pumping';
import { formatCount } from '@/domain/text';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

/** In points at the default text size. */
const CELL_HEIGHT = 36;
const CELL_PADDING = 3;

interface PumpingTableProps {
  pack: CodePack;
  selectedRow: PumpingRow | null;
}

/** The tank sizes stay in view while the intervals scroll sideways on a narrow screen. */
export function PumpingTable({ pack, selectedRow }: PumpingTableProps) {
  const { colors } = useTheme();
  const { fontScale } = useLayout();
  const tankSizes = listPumpingValues(pack, 'tankGallons');
  const cellStyle = [
    styles.cell,
    { height: CELL_HEIGHT * fontScale, paddingHorizontal: CELL_PADDING * fontScale },
  ];

  function renderInterval(tankGallons: number, occupants: number) {
    const row = pack.pumping.find(
      (candidate) => candidate.tankGallons === tankGallons && candidate.occupants === occupants,
    );
    const years = row?.yearsInterval.toFixed(1);
    const isSelected = row === selectedRow;
    const isInSelectedLine = tankGallons === selectedRow?.tankGallons;
    return (
      <View
        key={tankGallons}
        accessible
        aria-label={`${formatNumber(tankGallons)} gallons, ${formatCount(occupants, 'occupant')}: ${years ? `${years} years` : 'not listed'}`}
        style={[
          cellStyle,
          isInSelectedLine && { backgroundColor: colors.primaryTint },
          isSelected && [styles.selectedCell, { backgroundColor: colors.primary }],
        ]}
      >
        <Text
          variant={isSelected ? 'label' : 'secondary'}
          color={isSelected ? 'onPrimary' : 'text'}
        >
          {years ?? '–'}
        </Text>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <Text variant="secondary" color="textSecondary" isCentered>
        Tank gallons down, occupants across
      </Text>
      <View style={styles.table}>
        <View aria-hidden>
          <View style={[cellStyle, styles.headerCell, { borderColor: colors.border }]} />
          {tankSizes.map((tankGallons) => (
            <View
              key={tankGallons}
              style={[
                cellStyle,
                styles.gallonsCell,
                tankGallons === selectedRow?.tankGallons && { backgroundColor: colors.primaryTint },
              ]}
            >
              <Text variant="label">{formatNumber(tankGallons)}</Text>
            </View>
          ))}
        </View>
        <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.columns}>
          {listPumpingValues(pack, 'occupants').map((occupants) => (
            <View key={occupants} style={styles.column}>
              <View
                aria-hidden
                style={[cellStyle, styles.headerCell, { borderColor: colors.border }]}
              >
                <Text variant="label">{occupants}</Text>
              </View>
              {tankSizes.map((tankGallons) => renderInterval(tankGallons, occupants))}
            </View>
          ))}
        </ScrollView>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md, gap: 0 },
  table: { flexDirection: 'row' },
  columns: { flexGrow: 1 },
  column: { flexGrow: 1 },
  cell: { alignItems: 'center', justifyContent: 'center' },
  headerCell: { borderBottomWidth: 1 },
  gallonsCell: { alignItems: 'flex-end', paddingLeft: spacing.xs, paddingRight: spacing.sm },
  selectedCell: { borderRadius: radius.chip },
});
