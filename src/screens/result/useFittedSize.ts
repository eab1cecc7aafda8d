import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** `reservedHeight` never reduces the size below this. */
const MIN_HEIGHT = 260;

export interface Size {
  width: number;
  height: number;
}

/** Returns the largest size of `aspectRatio` inside the view that receives the layout handler. */
export function useFittedSize(
  aspectRatio: number,
  reservedHeight = 0,
): [Size, (event: LayoutChangeEvent) => void] {
  const [area, setArea] = useState<Size>({ width: 0, height: 0 });
  const maxHeight = Math.max(area.height - reservedHeight, Math.min(area.height, MIN_HEIGHT));
  const width = Math.min(area.width, maxHeight * aspectRatio);
  return [{ width, height: width / aspectRatio }, event => setArea(event.nativeEvent.layout)];
}
