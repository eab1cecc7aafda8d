import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { spacing } from '../config/theme';

/** Makes a scroll view or a list a row that extends through the screen's gutters. */
export const HORIZONTAL_LIST_PROPS = {
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
  style: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  contentContainerStyle: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.gutter },
} satisfies ScrollViewProps;

export function HorizontalList(props: { ref?: Ref<ScrollView>; children: ReactNode }): ReactNode {
  return <ScrollView {...HORIZONTAL_LIST_PROPS} {...props} />;
}
