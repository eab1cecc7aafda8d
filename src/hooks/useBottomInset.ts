import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../config/theme';

export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Returns the space that keeps content clear of the home indicator and the floating tab bar. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return bottom + spacing.sm + (useIsTabScreen() ? sizes.tabBarGap + sizes.tabBar : 0);
}
