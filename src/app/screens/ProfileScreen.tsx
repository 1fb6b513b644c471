import { ProfileFields } from '@/components/profile/ProfileFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { useProfileForm } from '@/hooks/useProfileForm';

import type { ScreenProps } from '../navigation/routes';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { form, saveProfile } = useProfileForm();
  return (
    <FormSheet
      title="Profile"
      submitLabel="Save"
      form={form}
      onSubmit={async (values) => {
        if (await saveProfile(values)) navigation.goBack();
      }}
    >
      <ProfileFields form={form} />
    </FormSheet>
  );
}
