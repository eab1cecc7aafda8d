import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns the largest size of `aspectRatio` inside the view that receives the layout handler. */
export function useFittedSize(
  aspectRatio: number,
  reservedHeight = 0,
): [Size, (event: LayoutChangeEvent) => void] {
  const [area, setArea] = useState<Size>({ width: 0, height: reservedHeight });
  const width = Math.max(0, Math.min(area.width, (area.height - reservedHeight) * aspectRatio));
  return [{ width, height: width / aspectRatio }, event => setArea(event.nativeEvent.layout)];
}
