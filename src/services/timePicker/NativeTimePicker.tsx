import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../../config/theme';
import { setTimeOfDay } from '../../domain/routine/reminders';
import type { TimePickerProps } from './TimePickerProps';

export function NativeTimePicker({
  time,
  accessibilityLabel,
  onChange,
}: TimePickerProps): ReactNode {
  const value = setTimeOfDay(new Date(), time);
  const onValueChange = (_event: unknown, date: Date): void => onChange(format(date, 'HH:mm'));

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        mode="time"
        display="compact"
        themeVariant="dark"
        value={value}
        onValueChange={onValueChange}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }
  const timeText = value.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return (
    <Pressable
      role="button"
      aria-label={`${accessibilityLabel}, ${timeText}`}
      android_ripple={{ color: colors.control }}
      style={styles.button}
      onPress={() => DateTimePickerAndroid.open({ mode: 'time', value, onValueChange })}
    >
      <Text style={styles.text}>{timeText}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.chip,
  },
  text: { ...typography.button, color: colors.text },
});
