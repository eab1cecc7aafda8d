import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { colors, floatingShadow, gradients, radii, sizes, spacing } from '../config/theme';
import { useServices } from '../hooks/useServices';

const ICON_SIZE = 24;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { haptics, GradientView } = useServices();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function selectTab(route: { key: string; name: string }): void {
    haptics.playTap();
    scale.set(
      withSequence(
        withTiming(0.97, { duration: 80 }),
        withSpring(1, { duration: 300, dampingRatio: 0.5 }),
      ),
    );
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.container, { paddingBottom: insets.bottom + sizes.tabBarGap }]}>
      <GradientView colors={gradients.pageBottom} direction="vertical" />
      <Animated.View role="tablist" style={[styles.capsule, animatedStyle]}>
        {state.routes.map((route, index) => {
          const focused = index === state.index;
          const color = focused ? 'text' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={route.name}
              aria-selected={focused}
              onPress={() => selectTab(route)}
              style={[styles.tab, focused && styles.focusedTab]}
            >
              {descriptors[route.key]?.options.tabBarIcon?.({
                focused,
                color: colors[color],
                size: ICON_SIZE,
              })}
              <Text variant="tab" color={color} numberOfLines={1}>
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: spacing.sm },
  capsule: {
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
    boxShadow: floatingShadow,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.pill,
  },
  focusedTab: { backgroundColor: colors.control },
});
