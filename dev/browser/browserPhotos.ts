import type { ResizedPhoto } from '../../src/services/photoResizer/PhotoResizer';

const JPEG_QUALITY = 0.92;

export function pickPhotos(maxCount: number): Promise<string[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: maxCount > 1,
  });
  return new Promise(resolve => {
    input.onchange = () =>
      resolve(
        Array.from(input.files ?? [])
          .slice(0, maxCount)
          .map(file => URL.createObjectURL(file)),
      );
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Returns `source` as a JPEG data URI of the given size, on white where it is transparent. */
export function encodeJpeg(source: CanvasImageSource, width: number, height: number): string {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context || width === 0) throw new Error(`Cannot draw an image of ${width} × ${height} px`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

export async function resizePhoto(uri: string, maxSidePx: number): Promise<ResizedPhoto> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
  const [widthPx, heightPx] = [Math.round(bitmap.width * scale), Math.round(bitmap.height * scale)];
  const dataUri = encodeJpeg(bitmap, widthPx, heightPx);
  return { base64: dataUri.slice(dataUri.indexOf(',') + 1), widthPx, heightPx };
}
