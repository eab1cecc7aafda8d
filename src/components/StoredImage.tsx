import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useServices } from '../hooks/useServices';

/** Shows a MediaStore file. A disk cache would keep a copy after the file is deleted. */
export function StoredImage({ path, ...props }: ImageProps & { path: string }): ReactNode {
  const { mediaStore } = useServices();
  return (
    <Image
      source={{ uri: mediaStore.getUri(path) }}
      cachePolicy="memory"
      recyclingKey={path}
      {...props}
    />
  );
}
