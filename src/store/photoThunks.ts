import { MIN_SHORT_SIDE_PX, type PhotoKind } from '../../contract/photo';
import type { PhotoFile } from '../domain/entities';
import { getSubjectFaces } from '../domain/faceFraming';
import type { JobKind } from '../domain/job';
import { ProblemError, rethrowAs } from '../domain/problem';
import { SINGLETON_ID } from './persistence/collections';
import { createRecordWithFiles, releaseFiles } from './persistence/recordThunks';
import { problemsCleared, uploadChanged, type UploadKind } from './sessionSlice';
import type { AppThunk, RuntimeServices } from './types';

const THUMBNAIL_SIDE_PX = 480;
const MAX_SIDE_PX: Record<PhotoKind, number> = { selfie: 1920, body: 1920, garment: 1280 };

/** The jobs whose last failure no longer applies once the photo is replaced. */
const JOB_KINDS_BY_PHOTO: Record<PhotoKind, JobKind[]> = {
  selfie: ['analysis', 'hair', 'bestLook', 'profile'],
  body: ['tryOn'],
  garment: ['tryOn'],
};

/** Converts a photo from the camera or the picker to an uploadable JPEG and removes the temporary file. */
export async function normalizePhoto(
  { photoResizer, temporaryFiles }: RuntimeServices,
  uri: string,
  kind: PhotoKind,
): Promise<{ base64: string; aspectRatio: number }> {
  try {
    const { base64, widthPx, heightPx } = await photoResizer
      .resizePhoto(uri, MAX_SIDE_PX[kind])
      .catch(rethrowAs('unreadable_photo'));
    if (Math.min(widthPx, heightPx) < MIN_SHORT_SIDE_PX[kind]) {
      throw new ProblemError('photo_too_small');
    }
    return { base64, aspectRatio: widthPx / heightPx };
  } finally {
    await Promise.allSettled([temporaryFiles.remove(uri)]);
  }
}

/** Returns a thumbnail of the stored photo at `path`, in base64. */
export async function createThumbnail(
  { photoResizer, mediaStore }: RuntimeServices,
  path: string,
): Promise<string> {
  const thumbnail = await photoResizer
    .resizePhoto(mediaStore.getUri(path), THUMBNAIL_SIDE_PX)
    .catch(rethrowAs('storage_failed'));
  return thumbnail.base64;
}

export function readPhoto({ mediaStore }: RuntimeServices, path: string): Promise<string> {
  return mediaStore.read(path).catch(rethrowAs('photo_missing'));
}

async function assertSingleFace(
  { faceDetector, mediaStore }: RuntimeServices,
  path: string,
): Promise<void> {
  const faceCount = getSubjectFaces(await faceDetector.detectFaces(mediaStore.getUri(path))).length;
  if (faceCount !== 1) {
    throw new ProblemError(faceCount === 0 ? 'no_face' : 'multiple_faces');
  }
}

/** Makes the photo at `uri` this app run's selfie or garment photo, replacing the previous one. */
export function importUpload(kind: UploadKind, uri: string): AppThunk<PhotoFile> {
  return async (dispatch, getState, { services }) => {
    const { base64, aspectRatio } = await normalizePhoto(services, uri, kind);
    const path = await services.mediaStore
      .save('upload', base64)
      .catch(rethrowAs('storage_failed'));
    const previous = getState().session.uploads[kind];
    try {
      if (kind === 'selfie') {
        await assertSingleFace(services, path);
      }
      const photo = { path, aspectRatio };
      dispatch(uploadChanged({ kind, photo }));
      dispatch(problemsCleared(JOB_KINDS_BY_PHOTO[kind]));
      return photo;
    } finally {
      await dispatch(releaseFiles(previous ? [path, previous.path] : [path]));
    }
  };
}

export function importBodyPhoto(uri: string): AppThunk {
  return async (dispatch, _getState, { services, abortController }) => {
    const { base64, aspectRatio } = await normalizePhoto(services, uri, 'body');
    await dispatch(
      createRecordWithFiles('bodyPhoto', SINGLETON_ID, abortController.signal, async saveFile => ({
        path: await saveFile('body', base64),
        aspectRatio,
        savedAt: new Date().toISOString(),
      })),
    );
    dispatch(problemsCleared(JOB_KINDS_BY_PHOTO.body));
  };
}
