import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { colors, floatingShadow, radii, sizes, spacing } from '../config/theme';
import { getProblem } from '../domain/problem';
import { PROBLEM_MESSAGES } from '../domain/problemMessages';
import { ChevronRightIcon, CircleAlertIcon, CircleCheckIcon, InfoIcon } from './icons';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 6_000;
const APPEARANCES = {
  success: { ToastIcon: CircleCheckIcon, color: colors.success },
  error: { ToastIcon: CircleAlertIcon, color: colors.danger },
  info: { ToastIcon: InfoIcon, color: colors.text },
};

interface ToastContent {
  type: keyof typeof APPEARANCES;
  title: string;
  message?: string;
  onPress?: () => void;
}

function getSpokenText({ title, message }: ToastContent): string {
  return message ? `${title}. ${message}` : title;
}

export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'default',
    props: content,
    visibilityTime: content.message ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(getSpokenText(content));
}

export function showErrorToast(error: unknown): void {
  const { title, advice } = PROBLEM_MESSAGES[getProblem(error).code];
  showToast({ type: 'error', title, message: advice });
}

function renderToast({ props: content }: { props: ToastContent }): ReactNode {
  const { ToastIcon, color } = APPEARANCES[content.type];

  function handlePress(): void {
    Toast.hide();
    content.onPress?.();
  }

  return (
    <Touchable label={getSpokenText(content)} onPress={handlePress} style={styles.toast}>
      <ToastIcon size={22} color={color} />
      <Stack gap="xxs" isFlexible>
        <Text variant="label">{content.title}</Text>
        {content.message !== undefined && (
          <Text variant="caption" color="textSecondary">
            {content.message}
          </Text>
        )}
      </Stack>
      {content.onPress && <ChevronRightIcon size={18} color={colors.text} />}
    </Touchable>
  );
}

/** Shows toasts below the header, where they do not cover its buttons. */
export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <ToastManager
      config={{ default: renderToast }}
      useModal={false}
      showProgressBar={false}
      topOffset={top + sizes.header}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    padding: spacing.md,
    borderRadius: radii.toast,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.chip,
    boxShadow: floatingShadow,
  },
});
