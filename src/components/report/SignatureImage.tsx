import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { brandColors, radius, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/appContexts';

/** Navy strokes on white in both themes, as it prints. */
export function SignatureImage({ path, height }: { path: string; height: number }) {
  const { files } = useServices();
  return (
    <View style={[styles.frame, { height }]}>
      <Image
        source={files.getUri(path)}
        alt="Signature"
        contentFit="contain"
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'stretch',
    padding: spacing.xs,
    borderRadius: radius.chip,
    backgroundColor: brandColors.white,
  },
  image: { flex: 1 },
});
