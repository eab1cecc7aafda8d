import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, spacing } from '../config/theme';
import { useBottomInset, useIsTabScreen } from '../hooks/useBottomInset';
import { FailedJobBanners } from './FailedJobBanners';
import { Header, type HeaderProps } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { Stack } from './Stack';

interface ScreenProps extends HeaderProps {
  /** Shows the Offline banner while there is no connection. */
  needsConnection?: boolean;
  isPhotoPage?: boolean;
  /** Stays in view under the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Returns the content style for a screen's scroll view or list. */
export function useContentStyle(hasFooter = false): ViewStyle {
  const bottomInset = useBottomInset();
  return {
    flexGrow: 1,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm + (hasFooter ? 0 : bottomInset),
  };
}

export function Footer({ children }: { children: ReactNode }): ReactNode {
  return <Stack style={[styles.footer, { paddingBottom: useBottomInset() }]}>{children}</Stack>;
}

export function Screen({
  needsConnection,
  isPhotoPage,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const isTabScreen = useIsTabScreen();
  return (
    <View style={[styles.screen, isPhotoPage && styles.photoPage]}>
      <Header {...headerProps} />
      {needsConnection && <OfflineBanner />}
      {isTabScreen && <FailedJobBanners />}
      <Stack gap="none" isFlexible>
        {children}
      </Stack>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

export function ScrollContent({
  ref,
  hasFooter,
  children,
}: {
  ref?: Ref<ScrollView>;
  hasFooter?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentStyle(hasFooter), styles.sections]}
    >
      {children}
    </ScrollView>
  );
}

export function ScrollScreen({ children, ...props }: ScreenProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <Screen {...props}>
      <ScrollContent ref={scrollRef} hasFooter={Boolean(props.footer)}>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  photoPage: { backgroundColor: colors.photoPage },
  sections: { gap: spacing.lg },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
});
