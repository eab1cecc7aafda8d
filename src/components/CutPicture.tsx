import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCutPicture } from '../assets/cuts/getCutPicture';
import { ScissorsIcon } from './icons';
import { CARD_IMAGE_PROPS } from './PhotoCard';
import { colors } from '../config/theme';

/** Fills its parent with a cut on the mannequin, or with an icon for a cut newer than this app. */
export function CutPicture({
  cutId,
  colorId,
}: {
  cutId: string;
  colorId: string | null;
}): ReactNode {
  const source = getCutPicture(cutId, colorId);
  if (source === undefined) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
        <ScissorsIcon size={32} color={colors.textMuted} />
      </View>
    );
  }
  return <Image source={source} {...CARD_IMAGE_PROPS} />;
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
