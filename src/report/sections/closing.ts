import { formatDateTime } from '@/domain/dates';
import type { Signature } from '@/domain/inspection';
import { findPrintedSignature } from '@/domain/signatures';
import { DISCLAIMER } from '@/domain/text';

import { arrangeColumns, computeColumnWidth, frameBox, stackBoxes, type Box } from '../layout/box';
import { CONTENT_WIDTH } from '../layout/pageGeometry';
import type { Block } from '../layout/paginate';
import { createText } from '../layout/text';
import { markup } from '../markup';
import { createFigure, createPlaceholder } from '../parts/image';
import { createParagraphs, createSection } from '../parts/section';
import type { ReportImages, ReportInput } from '../reportInput';

const GAP = 40;
const SIGNATURE_SIZE = { width: computeColumnWidth(CONTENT_WIDTH, 2, GAP), height: 60 };

function createSignatureImage(signature: Signature | undefined, images: ReportImages): Box {
  if (!signature) return createFigure(markup``, SIGNATURE_SIZE);
  const dataUri = images.get(signature.filePath);
  if (!dataUri) return createPlaceholder('Signature', SIGNATURE_SIZE);
  const image = markup`<img src="${dataUri}" alt="Signature of the ${signature.id}">`;
  return createFigure(image, SIGNATURE_SIZE, 'signature');
}

function createSignatures({ inspection, profile }: ReportInput, images: ReportImages): Box {
  const { width } = SIGNATURE_SIZE;
  const signers = [
    { id: 'inspector', name: profile.name, role: `Inspector, license ${profile.licenseNumber}` },
    { id: 'client', name: inspection.details.clientName, role: 'Client' },
  ] as const;

  const columns = signers.map(({ id, name, role }) => {
    const signature = findPrintedSignature(inspection, id);
    const signedText = signature ? `Signed ${formatDateTime(signature.signedAt)}` : 'Not signed';
    const line = frameBox(createSignatureImage(signature, images), {
      bottom: 4,
      className: 'signature-rule',
    });
    const caption = stackBoxes([
      createText(name, 'strong', width),
      createText(role, 'small', width),
      createText(signedText, 'small', width),
    ]);
    return { box: stackBoxes([line, caption], 6), width };
  });
  return arrangeColumns(columns, { gap: GAP });
}

/** The signatures, the pack and the disclaimer, kept on one page. */
export function createClosingSection(input: ReportInput, images: ReportImages): Block[] {
  const { codePackName, codePackVersion } = input.inspection.details;
  const packText = `Written under the ${codePackName} code pack, version ${codePackVersion}.`;
  const notices = [`${packText} ${input.pack?.notice ?? ''}`, DISCLAIMER].flatMap((text) =>
    createParagraphs(text, 'small').map((block, index) => ({
      ...block,
      spaceBefore: index === 0 ? 6 : 0,
    })),
  );
  const blocks = [frameBox(createSignatures(input, images), { bottom: 12 }), ...notices];
  return createSection(
    'Signatures',
    blocks.map((block) => ({ ...block, keepsWithNext: true })),
  );
}
