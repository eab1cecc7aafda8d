import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  createMediaId,
  hasMediaKind,
  MEDIA_KINDS,
  type MediaKind,
  type MediaStore,
} from './MediaStore';

function getAbsolutePath(relativePath: string): string {
  const rootDirectory = hasMediaKind(relativePath, 'upload')
    ? CachesDirectoryPath
    : DocumentDirectoryPath;
  return `${rootDirectory}/media/${relativePath}`;
}

async function listKindIds(kind: MediaKind): Promise<string[]> {
  const directory = getAbsolutePath(`${kind}/`);
  const files = (await exists(directory)) ? await readDir(directory) : [];
  return files.map(file => `${kind}/${file.name}`);
}

export const nativeMediaStore: MediaStore = {
  async save(kind, base64Bytes) {
    const id = createMediaId(kind);
    await mkdir(getAbsolutePath(`${kind}/`), { NSURLIsExcludedFromBackupKey: true });
    await writeFile(getAbsolutePath(id), base64Bytes, 'base64');
    return id;
  },
  read: id => readFile(getAbsolutePath(id), 'base64'),
  async remove(id) {
    if (await exists(getAbsolutePath(id))) {
      await unlink(getAbsolutePath(id));
    }
  },
  listIds: async () => (await Promise.all(MEDIA_KINDS.map(listKindIds))).flat(),
  getUri: id => `file://${getAbsolutePath(id)}`,
};
