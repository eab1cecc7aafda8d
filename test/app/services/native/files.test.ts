import ImageResizer from '@bam.tech/react-native-image-resizer';
import * as fileSystem from '@dr.pogodin/react-native-fs';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Image } from 'expo-image';
import { PermissionsAndroid, Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import Share from 'react-native-share';
import { nativeGallery } from '../../../../src/services/gallery/nativeGallery';
import { nativeMediaStore } from '../../../../src/services/mediaStore/nativeMediaStore';
import { nativePhotoPicker } from '../../../../src/services/photoPicker/nativePhotoPicker';
import { nativePhotoResizer } from '../../../../src/services/photoResizer/nativePhotoResizer';
import { nativeShareSheet } from '../../../../src/services/shareSheet/nativeShareSheet';
import { nativeTemporaryFiles } from '../../../../src/services/temporaryFiles/nativeTemporaryFiles';

const mockFiles = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => {
  const { basename, dirname, resolve } = jest.requireActual('node:path').posix;
  return {
    CachesDirectoryPath: '/cache',
    DocumentDirectoryPath: '/documents',
    TemporaryDirectoryPath: '/tmp/',
    mkdir: jest.fn(),
    exists: async path => [...mockFiles.keys()].some(filePath => filePath.startsWith(path)),
    writeFile: jest.fn(async (path, content) => mockFiles.set(path, content)),
    readFile: async path => mockFiles.get(path),
    unlink: async path => mockFiles.delete(path) || Promise.reject(new Error('ENOENT')),
    readDir: async directory =>
      [...mockFiles.keys()]
        .filter(path => dirname(path) === resolve(directory))
        .map(path => ({ path, name: basename(path), isFile: () => true })),
  };
});
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn() } }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({
  Images: {
    loadFromFileAsync: async () => ({ width: 600, height: 800 }),
    createBlankImage: jest.fn(() => ({
      renderInto: () => ({
        async saveToTemporaryFileAsync() {
          mockFiles.set('/cache/flattened.jpg', 'flattened bytes');
          return '/cache/flattened.jpg';
        },
      }),
    })),
  },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const CACHE_JPEG_URI = expect.stringMatching(/^file:\/\/\/cache\/[^/]+\.jpg$/);

beforeEach(() => mockFiles.clear());

describe('nativeMediaStore', () => {
  test('save returns a relative id that read, listIds and getUri resolve', async () => {
    const id = await nativeMediaStore.save('closet', 'bytes');
    expect(fileSystem.writeFile).toHaveBeenCalledWith(`/documents/media/${id}`, 'bytes', 'base64');
    expect(await nativeMediaStore.read(id)).toBe('bytes');
    expect(await nativeMediaStore.listIds()).toEqual([id]);
    expect(nativeMediaStore.getUri(id)).toBe(`file:///documents/media/${id}`);
  });

  test('the directory is excluded from iCloud backups', async () => {
    await nativeMediaStore.save('body', 'bytes');
    expect(fileSystem.mkdir).toHaveBeenCalledWith('/documents/media/body/', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('an upload is stored in the cache', async () => {
    expect(nativeMediaStore.getUri(await nativeMediaStore.save('upload', 'bytes'))).toMatch(
      'file:///cache/media/upload/',
    );
  });

  test('remove succeeds twice', async () => {
    const id = await nativeMediaStore.save('result', 'bytes');
    await nativeMediaStore.remove(id);
    await nativeMediaStore.remove(id);
    expect(mockFiles.size).toBe(0);
  });
});

describe('nativeTemporaryFiles', () => {
  test('remove deletes a temporary copy and never an original', async () => {
    mockFiles.set('/tmp/copy.jpg', '').set('/photos/original.jpg', '');
    await nativeTemporaryFiles.remove('file:///private/tmp/copy.jpg');
    await nativeTemporaryFiles.remove('file:///photos/original.jpg');
    expect([...mockFiles.keys()]).toEqual(['/photos/original.jpg']);
  });

  test('removeAll deletes loose images and the image cache, and keeps a job’s upload', async () => {
    mockFiles
      .set('/tmp/a.heic', '')
      .set('/cache/b.JPEG', '')
      .set('/cache/media/upload/c.jpg', '')
      .set('/cache/other.db', '');
    await nativeTemporaryFiles.removeAll();
    expect([...mockFiles.keys()]).toEqual(['/cache/media/upload/c.jpg', '/cache/other.db']);
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });
});

test('nativePhotoResizer requests a JPEG without metadata and removes the output file', async () => {
  mockFiles.set('/cache/resized.jpg', 'bytes');
  ImageResizer.createResizedImage.mockResolvedValue({
    path: '/cache/resized.jpg',
    width: 1440,
    height: 1920,
  });

  expect(await nativePhotoResizer.resizePhoto('file:///tmp/a.heic', 1920)).toEqual({
    base64: 'bytes',
    widthPx: 1440,
    heightPx: 1920,
  });

  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///tmp/a.heic',
    1920,
    1920,
    'JPEG',
    92,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
  expect(mockFiles.size).toBe(0);
});

test('nativePhotoResizer draws a PNG on white on Android and leaves no file', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  mockFiles.set('/cache/resized.PNG', 'bytes');
  ImageResizer.createResizedImage.mockResolvedValue({ path: '/cache/resized.PNG' });

  const { base64 } = await nativePhotoResizer
    .resizePhoto('file:///cache/cutout.png', 1280)
    .finally(platform.restore);

  expect(Images.createBlankImage).toHaveBeenCalledWith(600, 800, true, { r: 1, g: 1, b: 1 });
  expect(base64).toBe('flattened bytes');
  expect(mockFiles.size).toBe(0);
});

describe('nativePhotoPicker', () => {
  test.each([
    [{ didCancel: true }, []],
    [{ assets: [{ uri: 'a' }, {}, { uri: 'b' }, { uri: 'c' }] }, ['a', 'b']],
  ])('maps the response %j to %j for a limit of 2', async (response, expected) => {
    launchImageLibrary.mockResolvedValue(response);
    expect(await nativePhotoPicker.pickPhotos(2)).toEqual(expected);
  });

  test('stays under the selection limit of the Android picker', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    await nativePhotoPicker.pickPhotos(200);
    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({ mediaType: 'photo', selectionLimit: 50 }),
    );
  });

  test('rejects when the response has an error code', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });
    await expect(nativePhotoPicker.pickPhotos(1)).rejects.toThrow('library_failed');
  });
});

describe('nativeGallery', () => {
  function setSystemVersion(version) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  }
  beforeEach(() => setSystemVersion(34));

  test('saves a file from the cache as a photo', async () => {
    await nativeGallery.saveImage('bytes');
    expect(CameraRoll.saveAsset).toHaveBeenCalledWith(CACHE_JPEG_URI, { type: 'photo' });
  });

  test.each([
    [{ code: 'E_PHOTO_LIBRARY_AUTH_DENIED' }, 'gallery_denied'],
    [{ code: 'E_UNABLE_TO_SAVE', domain: 'PHPhotosErrorDomain' }, 'gallery_failed'],
  ])('maps the error %j to %s', async (error, expectedCode) => {
    CameraRoll.saveAsset.mockRejectedValueOnce(error);
    await expect(nativeGallery.saveImage('bytes')).rejects.toThrow(expectedCode);
  });

  test('succeeds when only reading the saved asset back fails', async () => {
    CameraRoll.saveAsset.mockRejectedValueOnce({
      code: 'E_UNABLE_TO_SAVE',
      domain: 'RCTErrorDomain',
    });
    await expect(nativeGallery.saveImage('bytes')).resolves.toBeUndefined();
  });

  test('asks for the storage permission only on Android 9 and older', async () => {
    const requestPermission = jest
      .spyOn(PermissionsAndroid, 'request')
      .mockResolvedValue('granted');
    await nativeGallery.saveImage('bytes');
    setSystemVersion(28);
    await nativeGallery.saveImage('bytes');
    expect(requestPermission).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});

test('nativeShareSheet shares a file from the cache and does not fail on cancel', async () => {
  await nativeShareSheet.shareImage('bytes');
  expect(Share.open).toHaveBeenCalledWith({
    url: CACHE_JPEG_URI,
    type: 'image/jpeg',
    failOnCancel: false,
  });
});
