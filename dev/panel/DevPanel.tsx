import { reloadAppAsync } from 'expo';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

import { listDevSettingDefinitions } from '../settings/definitions';
import { setDevSettings, useDevSettings } from '../settings/devSettings';
import { DevSheet } from './DevSheet';

const definitions = listDevSettingDefinitions().filter(
  ({ isBrowserOnly }) => !isBrowserOnly || Platform.OS === 'web',
);

export function DevPanel({ onClose }: { onClose(): void }) {
  const values: Record<string, string> = useDevSettings();
  return (
    <DevSheet
      title="Dev panel"
      actions={<Button label="Done" variant="link" onPress={onClose} />}
      onRequestClose={onClose}
    >
      {definitions.map(({ name, label, options, isReadAtLaunch }) => (
        <View key={name} role="radiogroup" aria-label={label} style={styles.group}>
          <Text variant="bodyStrong">{label}</Text>
          <Row canWrap>
            {options.map((option) => (
              <Chip
                key={option}
                label={option}
                isSelected={option === values[name]}
                onPress={async () => {
                  await setDevSettings({ [name]: option });
                  if (isReadAtLaunch) await reloadAppAsync();
                }}
              />
            ))}
          </Row>
        </View>
      ))}
    </DevSheet>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
