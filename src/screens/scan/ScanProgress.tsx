import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ScanLine } from '../../components/ScanLine';
import { Footer } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { StoredImage } from '../../components/StoredImage';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../config/theme';
import type { PhotoFile } from '../../domain/entities';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import { selectJob, selectPersonPhoto } from '../../store/selectors';
import type { RootState } from '../../store/types';

const STATUS_TEXT = 'Reading your shape and colors';

/** A job that resumed after a restart has a photo, although the app run has no selfie. */
function selectScannedPhoto(state: RootState): PhotoFile | undefined {
  const input = selectJob(state, 'analysis')?.input;
  return input?.kind === 'analysis' ? input.photo : selectPersonPhoto(state, 'selfie');
}

export function ScanProgress(): ReactNode {
  const selfie = useAppSelector(selectScannedPhoto);
  useAnnouncement(STATUS_TEXT);
  return (
    <>
      <View style={styles.photo}>
        {selfie && <StoredImage path={selfie.path} style={StyleSheet.absoluteFill} />}
        <ScanLine />
      </View>
      <Footer>
        <Stack accessible gap="xs" style={styles.status}>
          <ActivityIndicator color={colors.text} />
          <Text variant="section" isCentered>
            {STATUS_TEXT}{' '}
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
