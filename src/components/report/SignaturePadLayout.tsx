import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { brandColors, lightTheme, radius, sizes, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/appContexts';
import { useDialogs } from '@/contexts/dialogContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { SIGNATURE_FAILURE } from '@/hooks/useSignatureStorage';
import type { SignaturePadHandle } from '@/services/views/deviceViews';

interface SignaturePadLayoutProps {
  title: string;
  subtitle: string;
  onSave(pngBase64: string): Promise<void>;
  /** Shown in the footer, before the button. */
  children?: ReactNode;
}

/** The pad is outside any scroll view, where strokes would scroll the page. */
export function SignaturePadLayout({ title, subtitle, onSave, children }: SignaturePadLayoutProps) {
  const navigation = useNavigation();
  const { SignaturePad } = useServices().views;
  const { showMessage } = useDialogs();
  const padRef = useRef<SignaturePadHandle>(null);
  const [hasStrokes, setHasStrokes] = useState(false);
  const runSave = useDiscardGuard(hasStrokes);
  const { isRunning, runTask } = useExclusiveTask();

  function clearPad(): void {
    padRef.current?.clearStrokes();
    setHasStrokes(false);
  }

  async function saveSignature(): Promise<void> {
    const pngBase64 = await padRef.current?.readPng();
    if (!pngBase64) {
      return showMessage({ title: 'The pad is empty', message: 'Sign in the white box first.' });
    }
    await onSave(pngBase64).then(
      () => runSave(navigation.goBack),
      () => showMessage(SIGNATURE_FAILURE),
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          kind="fullScreen"
          title={title}
          subtitle={subtitle}
          trailing={
            <Button
              variant="dangerLink"
              label="Clear"
              isDisabled={!hasStrokes}
              onPress={clearPad}
            />
          }
        />
      }
      footer={
        <ButtonGroup>
          {children}
          <Button
            label="Save signature"
            isBusy={isRunning}
            onPress={() => runTask(saveSignature)}
          />
        </ButtonGroup>
      }
    >
      <View style={styles.column}>
        <View style={styles.pad}>
          <View style={styles.signatureLine}>
            <Text variant="secondary" maxFontSizeMultiplier={1.3} style={styles.hint}>
              Sign above the line
            </Text>
          </View>
          <SignaturePad
            ref={padRef}
            penColor={brandColors.navy}
            onStrokeEnd={() => setHasStrokes(true)}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pad: {
    flex: 1,
    maxHeight: 340,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: brandColors.orange,
    backgroundColor: brandColors.white,
  },
  signatureLine: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    top: '72%',
    borderTopWidth: 1,
    borderTopColor: lightTheme.colors.inputBorder,
    paddingTop: spacing.xs,
  },
  hint: { color: lightTheme.colors.textSecondary, textAlign: 'center' },
});
