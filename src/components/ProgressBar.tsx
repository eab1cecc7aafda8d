import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../config/theme';

/** A decorative bar; the text beside it states the value. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${100 * fraction}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.chip, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
});
