import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle, type ScrollView } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radii, sizes, spacing } from '../config/theme';
import { HorizontalList } from './HorizontalList';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SLIDE_TIMING = { duration: 200 };

interface PillTabsProps<Value extends string> {
  /** The label of each value, in display order. */
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

function Indicator({ x, width }: LayoutRectangle): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({
    left: withTiming(x, SLIDE_TIMING),
    width: withTiming(width, SLIDE_TIMING),
  }));
  return <Animated.View style={[styles.indicator, animatedStyle]} />;
}

/** A single choice whose white selection slides between pills. It scrolls if the pills overflow. */
export function PillTabs<Value extends string>({
  labels,
  value,
  onChange,
}: PillTabsProps<Value>): ReactNode {
  const listRef = useRef<ScrollView>(null);
  const [layouts, setLayouts] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const selectedLayout: LayoutRectangle | undefined = layouts[value];

  function selectOption(option: Value): void {
    listRef.current?.scrollTo({ x: Math.max(0, (layouts[option]?.x ?? 0) - spacing.xxl) });
    onChange(option);
  }

  return (
    <HorizontalList ref={listRef}>
      <View role="tablist" style={styles.track}>
        {selectedLayout && <Indicator {...selectedLayout} />}
        {(Object.keys(labels) as Value[]).map(option => (
          <Touchable
            key={option}
            role="tab"
            label={labels[option]}
            aria-selected={option === value}
            onPress={() => selectOption(option)}
            onLayout={({ nativeEvent: { layout } }) =>
              setLayouts(current => ({ ...current, [option]: layout }))
            }
            style={styles.tab}
          >
            <Text
              variant="label"
              color={option === value && selectedLayout ? 'textInverse' : 'textSecondary'}
            >
              {labels[option]}
            </Text>
          </Touchable>
        ))}
      </View>
    </HorizontalList>
  );
}

const styles = StyleSheet.create({
  track: {
    flexGrow: 1,
    flexDirection: 'row',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.placeholder,
  },
  tab: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  indicator: {
    position: 'absolute',
    top: spacing.xxs,
    bottom: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
