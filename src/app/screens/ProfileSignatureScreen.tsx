import { useState } from 'react';

import { SignatureImage } from '@/components/report/SignatureImage';
import { SignaturePadLayout } from '@/components/report/SignaturePadLayout';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDialogs } from '@/contexts/dialogContext';
import { useProfile } from '@/hooks/useProfile';
import { useSignatureStorage } from '@/hooks/useSignatureStorage';

import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Saved signature';

export function ProfileSignatureScreen({ navigation }: ScreenProps<'ProfileSignature'>) {
  const { name, signaturePath } = useProfile();
  const { askConfirmation } = useDialogs();
  const { setSavedSignature } = useSignatureStorage();
  const [isSigning, setIsSigning] = useState(signaturePath === null);

  async function removeSignature(): Promise<void> {
    const isConfirmed = await askConfirmation({
      tone: 'danger',
      title: 'Remove your saved signature?',
      message: 'Reports you already signed keep theirs.',
      confirmLabel: 'Remove',
    });
    if (!isConfirmed) return;
    await setSavedSignature(null);
    navigation.goBack();
  }

  if (isSigning || signaturePath === null) {
    return <SignaturePadLayout title={TITLE} subtitle={name} onSave={setSavedSignature} />;
  }
  return (
    <Screen
      header={<Header kind="fullScreen" title={TITLE} subtitle={name} />}
      footer={
        <Button icon="create-outline" label="Sign again" onPress={() => setIsSigning(true)} />
      }
    >
      <Card isAccented>
        <SignatureImage path={signaturePath} height={160} />
      </Card>
      <Text color="textSecondary" isCentered>
        One tap on the Report tab applies it. It is never added by itself.
      </Text>
      <Button variant="dangerLink" label="Remove signature" onPress={removeSignature} />
    </Screen>
  );
}
