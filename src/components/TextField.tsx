import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../config/theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown opposite the label, such as a character count. */
  detail?: string;
  error?: string;
}

export function TextField({ label, detail, error, ...props }: TextFieldProps): ReactNode {
  return (
    <Stack gap="xs">
      <Row style={styles.labelRow}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </Row>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        style={[styles.input, error !== undefined && styles.invalidInput]}
        {...props}
      />
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  labelRow: { justifyContent: 'space-between' },
  input: {
    minHeight: sizes.button,
    maxHeight: 2 * sizes.button,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
    color: colors.text,
    fontSize: typography.button.fontSize,
  },
  invalidInput: { borderColor: colors.danger },
});
