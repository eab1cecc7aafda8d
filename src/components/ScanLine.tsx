import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { gradients } from '../config/theme';
import { useServices } from '../hooks/useServices';

const SWEEP_DURATION_MS = 2_000;
const BAND_HEIGHT_PERCENT = 30;

/** A band of light that sweeps down a photo while a job is running. */
export function ScanLine(): ReactNode {
  const { GradientView } = useServices();
  const topPercent = useSharedValue(-BAND_HEIGHT_PERCENT);
  useEffect(
    () => topPercent.set(withRepeat(withTiming(100, { duration: SWEEP_DURATION_MS }), -1)),
    [topPercent],
  );
  const animatedStyle = useAnimatedStyle(() => ({ top: `${topPercent.get()}%` }));
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <Animated.View style={[styles.band, animatedStyle]}>
        <GradientView colors={gradients.scanLine} direction="vertical" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  band: { position: 'absolute', left: 0, right: 0, height: `${BAND_HEIGHT_PERCENT}%` },
});
