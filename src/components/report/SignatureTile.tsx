import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/appContexts';
import { useDialogs } from '@/contexts/dialogContext';
import { formatDateTime } from '@/domain/dates';
import type { Inspection, Signer } from '@/domain/inspection';
import { deleteSignature, findPrintedSignature, findSignature } from '@/domain/signatures';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useEditInspection } from '@/hooks/useInspection';
import { useLayout } from '@/hooks/useLayout';
import { useProfile } from '@/hooks/useProfile';
import { SIGNATURE_FAILURE, useSignatureStorage } from '@/hooks/useSignatureStorage';
import { useTheme } from '@/hooks/useTheme';

import { SignatureImage } from './SignatureImage';

const SIGNER_LABELS: Record<Signer, string> = { inspector: 'Inspector', client: 'Client' };
const PICTURE_HEIGHT = 52;
/** At the default text size. A tile that lacks this width gets a row of its own. */
const MIN_TILE_WIDTH = 130;

function describeSignature(inspection: Inspection, signer: Signer, hasSavedSignature: boolean) {
  const printedSignature = findPrintedSignature(inspection, signer);
  if (printedSignature) return `Signed ${formatDateTime(printedSignature.signedAt)}`;
  if (findSignature(inspection, signer)) return 'Findings changed. Tap to sign again';
  if (signer === 'client') return 'Optional';
  return hasSavedSignature ? 'Tap to use your saved signature' : 'Tap to sign';
}

export function SignatureTile({ inspection, signer }: { inspection: Inspection; signer: Signer }) {
  const navigation = useNavigation();
  const { colors, statusColors } = useTheme();
  const { fontScale } = useLayout();
  const { files } = useServices();
  const { askChoice, showMessage } = useDialogs();
  const editInspection = useEditInspection();
  const { signInspection } = useSignatureStorage();
  const { runTask } = useExclusiveTask();
  const { signaturePath } = useProfile();
  const savedPath = signer === 'inspector' ? signaturePath : null;
  const signature = findSignature(inspection, signer);
  const printedSignature = findPrintedSignature(inspection, signer);
  const isOutdated = signature !== printedSignature;
  const title = `${SIGNER_LABELS[signer]} signature`;
  const description = describeSignature(inspection, signer, savedPath !== null);
  const openPad = () => navigation.navigate('Signature', { inspectionId: inspection.id, signer });

  async function offerChanges(): Promise<void> {
    const choice = await askChoice({
      icon: 'create-outline',
      title,
      message: isOutdated
        ? 'The findings changed after signing, so it does not print.'
        : description,
      choices: [
        { label: 'Sign again', value: 'sign' },
        { label: 'Remove signature', value: 'remove', variant: 'dangerLink' },
      ],
    });
    if (choice === 'sign') openPad();
    if (choice === 'remove') editInspection((current) => deleteSignature(current, signer));
  }

  async function handlePress(): Promise<void> {
    if (signature) return offerChanges();
    if (!savedPath) return openPad();
    // A saved signature whose file has not arrived from another device is drawn instead.
    const pngBase64 = await files.readBase64(savedPath).catch(() => null);
    if (pngBase64 === null) return openPad();
    await signInspection(inspection.id, signer, pngBase64).catch(() =>
      showMessage(SIGNATURE_FAILURE),
    );
  }

  return (
    <Card
      isAccented={!printedSignature}
      action={{ label: `${title}, ${description}`, onPress: () => runTask(handlePress) }}
      style={[
        styles.tile,
        { flexBasis: MIN_TILE_WIDTH * fontScale },
        !printedSignature && { borderStyle: 'dashed', backgroundColor: colors.primaryTint },
      ]}
    >
      {printedSignature ? (
        <SignatureImage path={printedSignature.filePath} height={PICTURE_HEIGHT} />
      ) : (
        <IconDisc
          name={isOutdated ? 'warning-outline' : 'create-outline'}
          size={PICTURE_HEIGHT}
          colors={
            isOutdated
              ? statusColors.concern
              : { tint: colors.primaryTintStrong, onTint: colors.link }
          }
        />
      )}
      <Text variant="bodyStrong">{SIGNER_LABELS[signer]}</Text>
      <Text variant="secondary" color="textSecondary" isCentered>
        {description}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 132,
    alignItems: 'center',
    gap: 2,
    padding: spacing.md,
  },
});
