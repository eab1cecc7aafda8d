import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../config/theme';
import { Button } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';

interface DialogProps {
  title: string;
  /** Called for a tap outside, Android's back action and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal card, visible while it is mounted. Mount it only on a tap: iOS does not present it while
 * a system picker is closing.
 */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View style={styles.backdrop} onAccessibilityEscape={onClose}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onClose} />
        <ScrollView
          bounces={false}
          style={[styles.card, { marginTop: top + spacing.sm, marginBottom: bottom + spacing.sm }]}
          contentContainerStyle={styles.content}
        >
          <Text variant="section" role="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

interface DeleteDialogProps extends Omit<DialogProps, 'children'> {
  message: string;
  confirmLabel?: string;
  onConfirm: () => void;
}

export function DeleteDialog({
  title,
  message,
  confirmLabel = 'Delete',
  onConfirm,
  onClose,
}: DeleteDialogProps): ReactNode {
  function confirmDeletion(): void {
    onClose();
    onConfirm();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <Stack gap="xs">
        <Button label={confirmLabel} variant="danger" onPress={confirmDeletion} />
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </Stack>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.scrim,
  },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  content: { gap: spacing.md, padding: spacing.gutter },
});
