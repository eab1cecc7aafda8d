import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../config/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useIsTabScreen } from '../hooks/useBottomInset';
import { IconButton } from './IconButton';
import { ChevronLeftIcon, XIcon } from './icons';
import { Row } from './Stack';
import { Text } from './Text';

export interface HeaderProps {
  title?: string;
  /** A screen that rose from the bottom closes with a cross instead of a back arrow. */
  isModal?: boolean;
  actions?: ReactNode;
}

export function Header({ title, isModal, actions }: HeaderProps): ReactNode {
  const navigation = useAppNavigation();
  const isTabScreen = useIsTabScreen();
  const { top } = useSafeAreaInsets();
  return (
    <Row style={[styles.header, { marginTop: top }]}>
      {!isTabScreen && (
        <IconButton
          icon={isModal ? XIcon : ChevronLeftIcon}
          label={isModal ? 'Close' : 'Back'}
          onPress={navigation.goBack}
        />
      )}
      <Row isFlexible>
        {title !== undefined && (
          <Text
            variant={isTabScreen ? 'title' : 'section'}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </Text>
        )}
      </Row>
      <Row gap="xs" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { flexShrink: 1 },
  header: { minHeight: sizes.header, paddingHorizontal: spacing.gutter },
});
