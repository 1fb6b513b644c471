import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { brandColors, radius, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/appContexts';
import { useDialogs } from '@/contexts/dialogContext';
import { useTheme } from '@/hooks/useTheme';

const LOGO_SIZE = 64;

interface LogoFieldProps {
  uri: string | null;
  onChange(uri: string | null): void;
}

export function LogoField({ uri, onChange }: LogoFieldProps) {
  const { camera } = useServices();
  const { showMessage } = useDialogs();
  const { colors } = useTheme();

  function pickLogo(): Promise<void> {
    return camera.pickPhotos(1).then(
      ([pickedUri]) => (pickedUri ? onChange(pickedUri) : undefined),
      () =>
        showMessage({
          tone: 'danger',
          title: 'Could not open that picture',
          message: 'Try again, or choose another picture.',
        }),
    );
  }

  return (
    <Field label="Logo" isOptional hint="Prints at the top of every page.">
      <Row gap="lg" canWrap>
        {uri ? (
          <View style={[styles.frame, { borderColor: colors.border }]}>
            <Image source={uri} alt="Your logo" contentFit="contain" style={styles.logo} />
          </View>
        ) : (
          <IconDisc name="image-outline" size={LOGO_SIZE} />
        )}
        <Button
          variant="link"
          label={uri ? 'Change' : 'Add logo'}
          accessibilityLabel={uri ? 'Change logo' : 'Add logo'}
          onPress={pickLogo}
        />
        {uri && (
          <Button
            variant="dangerLink"
            label="Remove"
            accessibilityLabel="Remove logo"
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    padding: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    backgroundColor: brandColors.white,
  },
  logo: { flex: 1 },
});
