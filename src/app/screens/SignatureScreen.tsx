import { useState } from 'react';

import { SignaturePadLayout } from '@/components/report/SignaturePadLayout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useInspectionSelector } from '@/hooks/useInspection';
import { useProfile } from '@/hooks/useProfile';
import { useSignatureStorage } from '@/hooks/useSignatureStorage';

import type { ScreenProps } from '../navigation/routes';

export function SignatureScreen({ route }: ScreenProps<'Signature'>) {
  const { inspectionId, signer } = route.params;
  const profile = useProfile();
  const clientName = useInspectionSelector(({ details }) => details.clientName);
  const { signInspection, setSavedSignature } = useSignatureStorage();
  const [shouldKeep, setShouldKeep] = useState(false);
  const isInspector = signer === 'inspector';
  return (
    <SignaturePadLayout
      title={isInspector ? 'Inspector signature' : 'Client signature'}
      subtitle={isInspector ? profile.name : clientName}
      onSave={async (pngBase64) => {
        await signInspection(inspectionId, signer, pngBase64);
        if (shouldKeep) await setSavedSignature(pngBase64);
      }}
    >
      {isInspector && (
        <SwitchRow title="Keep for next time" isOn={shouldKeep} onChange={setShouldKeep} />
      )}
    </SignaturePadLayout>
  );
}
