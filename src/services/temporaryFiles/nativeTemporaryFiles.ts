import {
  CachesDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Image } from 'expo-image';
import type { TemporaryFiles } from './TemporaryFiles';

const IMAGE_FILE_PATTERN = /\.(jpe?g|png|gif|webp|hei[cf]|avif|dng|tiff?|bmp)$/i;

/** Searches only the app's own temporary directories, so an original is never removed. */
async function removeMatchingFiles(isMatch: (fileName: string) => boolean): Promise<void> {
  // In sequence, because both paths name the same directory on Android.
  for (const directory of [CachesDirectoryPath, TemporaryDirectoryPath]) {
    const files = (await readDir(directory)).filter(entry => entry.isFile() && isMatch(entry.name));
    await Promise.all(files.map(file => unlink(file.path)));
  }
}

/**
 * Writes a JPEG for another app to read and returns its URI. It is in the cache, the only directory
 * that Android shares, and stays until the next launch, because the receiver reads it later.
 */
export async function writeExportFile(base64: string): Promise<string> {
  const path = `${CachesDirectoryPath}/Becoming-${Date.now()}.jpg`;
  await writeFile(path, base64, 'base64');
  return `file://${path}`;
}

export const nativeTemporaryFiles: TemporaryFiles = {
  remove: uri => removeMatchingFiles(fileName => uri.endsWith(`/${encodeURIComponent(fileName)}`)),
  async removeAll() {
    await removeMatchingFiles(fileName => IMAGE_FILE_PATTERN.test(fileName));
    await Image.clearMemoryCache();
  },
};
