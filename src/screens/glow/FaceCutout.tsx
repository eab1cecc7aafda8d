import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoredImage } from '../../components/StoredImage';
import type { Analysis } from '../../domain/entities';

/** The fraction of the oval's height that the face fills. */
const FACE_HEIGHT_FRACTION = 0.88;

/** An oval that shows only the face, wherever it is in the thumbnail. */
export function FaceCutout({
  thumbnailPath,
  thumbnailAspectRatio,
  faceBounds,
  undertoneDetails,
}: Analysis): ReactNode {
  const { x, y, width, height } = faceBounds;
  return (
    <View style={[styles.oval, { backgroundColor: undertoneDetails.skinHex }]}>
      {thumbnailPath !== null && (
        <StoredImage
          path={thumbnailPath}
          style={[
            styles.photo,
            {
              height: `${(100 * FACE_HEIGHT_FRACTION) / height}%`,
              aspectRatio: thumbnailAspectRatio,
              transform: [
                { translateX: `${-100 * (x + width / 2)}%` },
                { translateY: `${-100 * (y + height / 2)}%` },
              ],
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  oval: { width: '58%', aspectRatio: 3 / 4, borderRadius: '50%', overflow: 'hidden' },
  photo: { position: 'absolute', left: '50%', top: '50%' },
});
