import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraIcon } from '../../components/icons';
import { StoredImage } from '../../components/StoredImage';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useCaptureMutation } from '../../hooks/useCaptureMutation';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline, selectPersonPhoto } from '../../store/selectors';

/** Shows the selfie that the next cut will reuse, and replaces it when tapped. */
export function SelfieButton(): ReactNode {
  const selfie = useAppSelector(state => selectPersonPhoto(state, 'selfie'));
  const isOnline = useAppSelector(selectIsOnline);
  const capture = useCaptureMutation('hair');
  return (
    selfie && (
      <Touchable
        label="Change selfie"
        disabled={!isOnline}
        onPress={() => capture.mutate('selfie')}
      >
        <StoredImage path={selfie.path} style={styles.photo} />
        <View style={styles.mark}>
          <CameraIcon size={12} color={colors.textInverse} />
        </View>
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  photo: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.pill },
  mark: {
    position: 'absolute',
    right: -spacing.xxs,
    bottom: -spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
