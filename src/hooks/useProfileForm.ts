import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { LOGO_OPTIONS } from '@/constants/limits';
import { useServices, useStores } from '@/contexts/appContexts';
import { useDialogs } from '@/contexts/dialogContext';
import { PROFILE_DIRECTORY } from '@/domain/filePaths';
import { profileFormSchema, type ProfileFormValues } from '@/domain/forms';
import { mergeProfiles } from '@/domain/merge';
import { createProfile, editProfile } from '@/domain/profile';

interface ProfileForm {
  form: UseFormReturn<ProfileFormValues>;
  /** Resolves with false, after telling the user, when the logo could not be stored. */
  saveProfile(values: ProfileFormValues): Promise<boolean>;
}

export function useProfileForm(): ProfileForm {
  const { files, images, createId } = useServices();
  const { profile } = useStores();
  const { showMessage } = useDialogs();
  const [storedProfile] = useState(profile.getState);
  const storedLogoPath = storedProfile?.logoPath ?? null;
  const storedLogoUri = storedLogoPath && files.getUri(storedLogoPath);
  const form = useForm<ProfileFormValues>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      name: storedProfile?.name ?? '',
      company: storedProfile?.company ?? '',
      licenseNumber: storedProfile?.licenseNumber ?? '',
      phone: storedProfile?.phone ?? '',
      email: storedProfile?.email ?? '',
      logoUri: storedLogoUri,
    },
  });

  async function storeLogo(logoUri: string | null): Promise<string | null> {
    if (logoUri === null) return null;
    if (logoUri === storedLogoUri) return storedLogoPath;
    const logoPath = `${PROFILE_DIRECTORY}/${createId()}.png`;
    const image = await images.resizeImage(logoUri, LOGO_OPTIONS);
    await files.importFile(image.uri, logoPath);
    return logoPath;
  }

  async function saveProfile({ logoUri, ...textFields }: ProfileFormValues): Promise<boolean> {
    const logoPath = await storeLogo(logoUri).catch(() => undefined);
    if (logoPath === undefined) {
      await showMessage({
        tone: 'danger',
        title: 'Could not save the logo',
        message: 'Choose another picture or remove it. If this device is full, free up some space.',
      });
      return false;
    }
    const fields = { ...textFields, logoPath };
    const edited = storedProfile ? editProfile(storedProfile, fields) : createProfile(fields);
    // Sync may have changed another field since the form opened.
    profile.setValue(mergeProfiles(profile.getState() ?? edited, edited));
    return true;
  }

  return { form, saveProfile };
}
