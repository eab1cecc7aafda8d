import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Badge } from '../../components/Badge';
import { EyeIcon } from '../../components/icons';
import { StoredImage } from '../../components/StoredImage';
import { colors, radii, spacing } from '../../config/theme';
import type { GeneratedResult } from '../../domain/entities';
import { useAppSelector } from '../../hooks/useStore';
import { selectSourcePath } from '../../store/selectors';
import type { Size } from './useFittedSize';

const HOLD_DURATION_MS = 120;
const HOLD_MAX_DISTANCE = 60;
/** Lets the screen finish sliding in. */
const REVEAL_DELAY_MS = 350;
const REVEAL_DURATION_MS = 1_500;

interface CompareViewProps {
  result: GeneratedResult;
  size: Size;
  shouldReveal: boolean;
  isCircular: boolean;
}

/** Shows the result over its source photo, and the source alone while pressed. */
export function CompareView({
  result,
  size,
  shouldReveal,
  isCircular,
}: CompareViewProps): ReactNode {
  const sourcePath = useAppSelector(state => selectSourcePath(state, result));
  const [isShowingSource, setIsShowingSource] = useState(false);
  const revealedFraction = useSharedValue(shouldReveal ? 0 : 1);
  // Reanimated skips both the delay and the timing under the system's reduced motion setting.
  useEffect(
    () =>
      revealedFraction.set(
        withDelay(REVEAL_DELAY_MS, withTiming(1, { duration: REVEAL_DURATION_MS })),
      ),
    [revealedFraction],
  );
  const revealStyle = useAnimatedStyle(() => ({ height: `${100 * revealedFraction.get()}%` }));

  const holdGesture = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId('holdToCompare')
        .runOnJS(true)
        .minDuration(HOLD_DURATION_MS)
        .maxDistance(HOLD_MAX_DISTANCE)
        .onStart(() => setIsShowingSource(true))
        .onFinalize(() => setIsShowingSource(false)),
    [],
  );

  return (
    <GestureDetector gesture={holdGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={isShowingSource ? 'Your original photo' : `Your result: ${result.title}`}
        accessibilityHint="Double-tap to switch between before and after"
        accessibilityActions={[{ name: 'activate', label: 'Switch between before and after' }]}
        onAccessibilityAction={() => setIsShowingSource(!isShowingSource)}
        style={[styles.frame, size, isCircular && styles.circularFrame]}
      >
        <StoredImage path={sourcePath} style={StyleSheet.absoluteFill} />
        <Animated.View style={[styles.resultLayer, revealStyle, isShowingSource && styles.hidden]}>
          <StoredImage path={result.imagePath} style={size} />
        </Animated.View>
        <View style={styles.overlay}>
          <Badge
            icon={EyeIcon}
            label={isShowingSource ? 'Before' : 'Hold to compare'}
            tone={isShowingSource ? 'text' : 'chip'}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    borderRadius: radii.dialog,
    overflow: 'hidden',
    backgroundColor: colors.placeholder,
  },
  circularFrame: { borderRadius: radii.pill },
  resultLayer: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden' },
  hidden: { opacity: 0 },
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', padding: spacing.sm },
});
