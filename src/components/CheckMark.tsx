import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../config/theme';
import { CheckIcon } from './icons';

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View style={[styles.mark, isChecked && styles.checkedMark]}>
      {isChecked && <CheckIcon size={16} strokeWidth={3} color={colors.textInverse} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checkedMark: { borderColor: colors.text, backgroundColor: colors.text },
});
