import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ScanLine } from '../../components/ScanLine';
import { Footer } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { StoredImage } from '../../components/StoredImage';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../config/theme';
import { useAppSelector } from '../../hooks/useStore';
import { selectPersonPhoto } from '../../store/selectors';

export function ScanProgress(): ReactNode {
  const selfie = useAppSelector(state => selectPersonPhoto(state, 'selfie'));
  return (
    <>
      <View style={styles.photo}>
        {selfie && <StoredImage path={selfie.path} style={StyleSheet.absoluteFill} />}
        <ScanLine />
      </View>
      <Footer>
        <Stack accessible aria-live="polite" gap="xs" style={styles.status}>
          <ActivityIndicator color={colors.text} />
          <Text variant="section" isCentered>
            Reading your shape and colors
          </Text>
          <Text color="textMuted" isCentered>
            You can look around. We’ll tell you when it’s ready.
          </Text>
        </Stack>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  photo: {
    flex: 1,
    marginHorizontal: spacing.xs,
    borderRadius: radii.dialog,
    overflow: 'hidden',
    backgroundColor: colors.placeholder,
  },
  status: { paddingVertical: spacing.xs },
});
