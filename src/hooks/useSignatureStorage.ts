import { useServices, useStores } from '@/contexts/appContexts';
import { getInspectionDirectory, PROFILE_DIRECTORY } from '@/domain/filePaths';
import type { Signer } from '@/domain/inspection';
import { editProfile } from '@/domain/profile';
import { setSignature } from '@/domain/signatures';

export const SIGNATURE_FAILURE = {
  tone: 'danger',
  title: 'Could not save the signature',
  message: 'This device may be full. Free up some space and try again.',
} as const;

/** Each function rejects when the file cannot be written, and then changes no record. */
interface SignatureStorage {
  signInspection(inspectionId: string, signer: Signer, pngBase64: string): Promise<void>;
  /** Null removes the saved signature. */
  setSavedSignature(pngBase64: string | null): Promise<void>;
}

export function useSignatureStorage(): SignatureStorage {
  const { files, createId } = useServices();
  const { inspections, profile } = useStores();

  async function writePng(directory: string, pngBase64: string): Promise<string> {
    const path = `${directory}/${createId()}.png`;
    await files.writeBase64(path, pngBase64);
    return path;
  }

  return {
    async signInspection(inspectionId, signer, pngBase64) {
      const path = await writePng(getInspectionDirectory(inspectionId), pngBase64);
      await inspections.editInspection(inspectionId, (current) =>
        setSignature(current, signer, path),
      );
    },
    async setSavedSignature(pngBase64) {
      const signaturePath = pngBase64 && (await writePng(PROFILE_DIRECTORY, pngBase64));
      const current = profile.getState();
      if (current) profile.setValue(editProfile(current, { signaturePath }));
    },
  };
}
