import { StyleSheet } from 'react-native';

import { ProfileFields } from '@/components/profile/ProfileFields';
import { Banner } from '@/components/ui/Banner';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/appContexts';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useProfileForm } from '@/hooks/useProfileForm';

import type { ScreenProps } from '../navigation/routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { wasUnreadable } = useStores().profile;
  const { form, saveProfile } = useProfileForm();
  const { isRunning, runTask } = useExclusiveTask();
  const submitForm = form.handleSubmit(async (values) => {
    await saveProfile(values);
  });
  return (
    <Screen
      header={
        <Header
          kind="root"
          title="Tankside"
          subtitle="Signed reports before you leave the site"
          leading={<BrandMark size={44} />}
        />
      }
      footer={<Button label="Get started" isBusy={isRunning} onPress={() => runTask(submitForm)} />}
    >
      {wasUnreadable && (
        <Banner
          tone="warning"
          title="Could not read your profile"
          message="Enter it again. Your inspections are still here."
        />
      )}
      <Text variant="heading" role="heading">
        Set up your reports
      </Text>
      <Text color="textSecondary">
        Enter this once and it prints on every report. There is no account, and your records stay on
        this device.
      </Text>
      <Button
        variant="link"
        icon="archive-outline"
        label="Restore from a backup"
        onPress={() => navigation.navigate('Restore')}
        style={styles.restoreLink}
      />
      <ProfileFields form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  restoreLink: { alignSelf: 'flex-start', marginTop: -spacing.md, marginBottom: -spacing.sm },
});
