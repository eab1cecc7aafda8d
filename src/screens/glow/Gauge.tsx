import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { Text } from '../../components/Text';
import { colors } from '../../config/theme';

const RADIUS = 57;
const STROKE_WIDTH = 10;
const SIZE = { width: 2 * RADIUS + STROKE_WIDTH, height: RADIUS + STROKE_WIDTH };
const ARC_LENGTH = Math.PI * RADIUS;
const ARC_PROPS = {
  d: `M${STROKE_WIDTH / 2} ${RADIUS + STROKE_WIDTH / 2}a${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: 'round',
} as const;
const MAX_LEVEL = 100;

const AnimatedPath = Animated.createAnimatedComponent(Path);

export function Gauge({ level }: { level: number }): ReactNode {
  const gradientId = useId();
  const fraction = useSharedValue(0);
  useEffect(
    () =>
      fraction.set(
        withTiming(level / MAX_LEVEL, { duration: 1_200, easing: Easing.out(Easing.cubic) }),
      ),
    [fraction, level],
  );
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: (1 - fraction.get()) * ARC_LENGTH,
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Glow level"
      aria-valuemin={0}
      aria-valuemax={MAX_LEVEL}
      aria-valuenow={level}
      aria-valuetext={`${level} out of ${MAX_LEVEL}`}
      style={styles.gauge}
    >
      <Svg {...SIZE} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.accent} />
            <Stop offset={1} stopColor={colors.accentEnd} />
          </LinearGradient>
        </Defs>
        <Path {...ARC_PROPS} stroke={colors.chip} />
        <AnimatedPath
          {...ARC_PROPS}
          stroke={`url(#${gradientId})`}
          strokeDasharray={[ARC_LENGTH, ARC_LENGTH]}
          animatedProps={animatedProps}
        />
      </Svg>
      <Text variant="title" allowFontScaling={false}>
        {level}
      </Text>
      <Text variant="tab" color="textMuted" allowFontScaling={false}>
        out of {MAX_LEVEL}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { ...SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'flex-end' },
});
