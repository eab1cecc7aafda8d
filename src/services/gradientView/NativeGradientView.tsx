import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientViewProps } from './GradientViewProps';

const START_POINT = { x: 0, y: 0 };
const END_POINTS = { horizontal: { x: 1, y: 0 }, vertical: { x: 0, y: 1 } };

/** Takes no children: with them, the library's legacy view can crash next to a Modal. */
export function NativeGradientView({ colors, direction }: GradientViewProps): ReactNode {
  return (
    <LinearGradient
      colors={[...colors]}
      start={START_POINT}
      end={END_POINTS[direction]}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
