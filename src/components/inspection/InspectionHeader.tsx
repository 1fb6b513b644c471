import { StyleSheet, View } from 'react-native';

import { HeaderFrame } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useInspectionId } from '@/contexts/appContexts';
import { splitAddress } from '@/domain/address';
import { computeOverallResult, STATUS_LABELS } from '@/domain/result';
import { SYSTEM_TYPE_LABELS } from '@/domain/systemType';
import { useInspectionSelector } from '@/hooks/useInspection';
import { useInspectionMenu } from '@/hooks/useInspectionMenu';
import { useLayout } from '@/hooks/useLayout';

function ResultBadge() {
  const result = useInspectionSelector(computeOverallResult);
  return (
    <View accessible role="status" aria-label={`Overall result: ${STATUS_LABELS[result]}`}>
      <StatusBadge status={result} />
    </View>
  );
}

export function InspectionHeader() {
  const id = useInspectionId();
  const details = useInspectionSelector((inspection) => inspection.details);
  const openMenu = useInspectionMenu();
  const { isCompact } = useLayout();
  return (
    <HeaderFrame kind="pushed">
      <View style={styles.titles}>
        <Text role="heading" variant="cardTitle" numberOfLines={2}>
          {splitAddress(details.address).street}
        </Text>
        {isCompact ? (
          <ResultBadge />
        ) : (
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {SYSTEM_TYPE_LABELS[details.systemType]} · {details.codePackName}
          </Text>
        )}
      </View>
      {!isCompact && <ResultBadge />}
      <View style={styles.menuButton}>
        <IconButton
          icon="ellipsis-vertical"
          label="Inspection options"
          onPress={() => openMenu({ id, ...details })}
        />
      </View>
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, alignItems: 'flex-start', gap: 2 },
  menuButton: { marginLeft: -spacing.md, marginRight: -spacing.lg },
});
