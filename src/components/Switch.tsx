import type { ReactNode } from 'react';
import { Switch as NativeSwitch, View } from 'react-native';
import { colors, spacing } from '../config/theme';

export interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactNode {
  return (
    // The wrapper lets a row center the switch, which on iOS has `alignSelf: 'flex-start'`.
    <View>
      <NativeSwitch
        // Unlike View, Switch does not translate aria-label for the native view.
        accessibilityLabel={label}
        value={isOn}
        onValueChange={onChange}
        hitSlop={spacing.xs}
        thumbColor={colors.text}
        trackColor={{ false: colors.outline, true: colors.accent }}
      />
    </View>
  );
}
