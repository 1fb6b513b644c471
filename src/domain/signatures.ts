import { computeFindingsHash } from './findings';
import type { Inspection, Signature, Signer } from './inspection';
import { createTimestamp, isLiveRecord, markDeletedById } from './record';

export function findSignature(inspection: Inspection, signer: Signer): Signature | undefined {
  return inspection.signatures.filter(isLiveRecord).find((signature) => signature.id === signer);
}

/** A client's signature covers only the findings as they stood when the client signed. */
export function isSignatureOutdated(inspection: Inspection, signature: Signature): boolean {
  return signature.id === 'client' && signature.findingsHash !== computeFindingsHash(inspection);
}

export function findPrintedSignature(
  inspection: Inspection,
  signer: Signer,
): Signature | undefined {
  const signature = findSignature(inspection, signer);
  return signature && !isSignatureOutdated(inspection, signature) ? signature : undefined;
}

export function setSignature(inspection: Inspection, signer: Signer, filePath: string): Inspection {
  const previousSignature = inspection.signatures.find(({ id }) => id === signer);
  const signature: Signature = {
    id: signer,
    filePath,
    signedAt: createTimestamp(),
    findingsHash: computeFindingsHash(inspection),
    updatedAt: createTimestamp(previousSignature?.updatedAt),
    deletedAt: null,
  };
  const otherSignatures = inspection.signatures.filter(({ id }) => id !== signer);
  return { ...inspection, signatures: [...otherSignatures, signature] };
}

export function deleteSignature(inspection: Inspection, signer: Signer): Inspection {
  return { ...inspection, signatures: markDeletedById(inspection.signatures, signer) };
}
