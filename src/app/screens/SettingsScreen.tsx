import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { BackupSettingsRow } from '@/components/backup/BackupSettingsRow';
import { toPackOption } from '@/components/inspection/packOptions';
import { PurchaseSettings } from '@/components/purchase/PurchaseSettings';
import { SyncSettingsRow } from '@/components/sync/SyncSettingsRow';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SelectField } from '@/components/ui/SelectField';
import { useStores } from '@/contexts/appContexts';
import { useDefaultPack, useLatestPacks } from '@/hooks/useCodePacks';

export function SettingsScreen() {
  const navigation = useNavigation();
  const { profile: profileStore, settings } = useStores();
  const profile = useStore(profileStore);
  const packs = useLatestPacks();
  const defaultPack = useDefaultPack();
  return (
    <Screen header={<Header kind="root" title="Settings" />}>
      <ListGroup>
        <ListRow
          icon="person-outline"
          title="Profile"
          subtitle={profile ? `${profile.name} · ${profile.company}` : undefined}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon="create-outline"
          title="Saved signature"
          subtitle={profile?.signaturePath ? 'Signs a report with one tap' : 'None yet'}
          onPress={() => navigation.navigate('ProfileSignature')}
        />
      </ListGroup>

      <SectionHeading title="Local code" />
      <Card>
        <SelectField
          label="Default code pack"
          hint="For new inspections. Existing ones keep their own."
          options={packs.map(toPackOption)}
          value={defaultPack.id}
          onChange={(defaultCodePackId) =>
            settings.setValue({ ...settings.getState(), defaultCodePackId })
          }
        />
      </Card>
      <ListGroup>
        <ListRow
          icon="book-outline"
          title="Code packs"
          subtitle={packs.map((pack) => pack.name).join(', ')}
          onPress={() => navigation.navigate('CodePacks')}
        />
      </ListGroup>

      <SectionHeading title="Your records" />
      <ListGroup>
        <BackupSettingsRow />
        <SyncSettingsRow />
      </ListGroup>

      <SectionHeading title="Tankside" />
      <PurchaseSettings />
      <ListGroup>
        <ListRow
          icon="information-circle-outline"
          title="About"
          subtitle="Version, disclaimer and privacy"
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
    </Screen>
  );
}
