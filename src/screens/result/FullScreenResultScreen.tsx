import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { Badge } from '../../components/Badge';
import { Screen } from '../../components/Screen';
import { StoredImage } from '../../components/StoredImage';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectResult } from '../../store/selectors';
import { SalonCardSheet } from './SalonCardSheet';
import { useFittedSize } from './useFittedSize';

const MAX_ZOOM_SCALE = 4;

export function FullScreenResultScreen({ route }: ScreenProps<'FullScreen'>): ReactNode {
  const result = useAppSelector(state => selectResult(state, route.params.resultId));
  const [photoSize, handleLayout] = useFittedSize(result?.aspectRatio ?? 1);
  return (
    <Screen isModal isPhotoPage actions={<Badge label="AI preview · pinch to zoom" />}>
      <View style={styles.photoArea} onLayout={handleLayout}>
        {result && (
          <ResumableZoom maxScale={MAX_ZOOM_SCALE} extendGestures>
            <StoredImage
              path={result.imagePath}
              accessible
              accessibilityLabel={result.title}
              allowDownscaling={false}
              style={photoSize}
            />
          </ResumableZoom>
        )}
      </View>
      {result?.salonCard && <SalonCardSheet {...result.salonCard} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ photoArea: { flex: 1, overflow: 'hidden' } });
