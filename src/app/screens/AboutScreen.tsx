import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { PRIVACY_TOPICS } from '@/components/about/privacyStatement';
import { BrandMark } from '@/components/ui/BrandMark';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { DISCLAIMER } from '@/domain/text';

import type { ScreenProps } from '../navigation/routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  return (
    <Screen header={<Header kind="pushed" title="About" />}>
      <View style={styles.identity}>
        <BrandMark size={72} />
        <Text variant="title" style={styles.name}>
          Tankside
        </Text>
        <Text color="textSecondary">Version {Constants.expoConfig?.version}</Text>
      </View>

      <SectionHeading title="Disclaimer" />
      <Card>
        <Text>{DISCLAIMER}</Text>
      </Card>

      <SectionHeading title="Privacy" />
      <ListGroup>
        {PRIVACY_TOPICS.map(({ icon, title, text }) => (
          <ListRow key={title} icon={icon} title={title} subtitle={text} />
        ))}
      </ListGroup>

      <ListGroup>
        <ListRow
          icon="document-text-outline"
          title="Licenses"
          subtitle="Open-source software in Tankside"
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: spacing.sm },
  name: { marginTop: spacing.sm },
});
