import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { generateImage } from '../../../functions/src/generation/generateImage';
import { createBlankPhoto } from '../../fixtures/photos';
import { createHairColorRequest } from '../../fixtures/requests';

const photo = await createBlankPhoto(1200, 1600);

async function generateWithVerdicts(verdicts, request = createHairColorRequest(photo)) {
  const render = vi.fn(async input => ({ image: input.photo }));
  const result = await generateImage(
    request,
    { render },
    { findViolations: async () => verdicts.shift() },
  );
  return { result, seeds: render.mock.calls.map(([{ seed }]) => seed) };
}

test('a safe rendering is returned as a JPEG with a long side of 1024 px and no metadata', async () => {
  const { result } = await generateWithVerdicts([[]]);
  const { format, width, height, exif } = await sharp(
    Buffer.from(result.image, 'base64'),
  ).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 768, height: 1024 });
});

test('an unsafe rendering is retried with another seed', async () => {
  const { result, seeds } = await generateWithVerdicts([['distortedFace'], []]);
  expect(result).not.toBeNull();
  expect(new Set(seeds).size).toBe(2);
});

test('two unsafe renderings give no image', async () => {
  const { result } = await generateWithVerdicts([['nudity'], ['nudity'], []]);
  expect(result).toBeNull();
});

test('the seed depends only on requestId', async () => {
  const request = createHairColorRequest(photo);
  const { seeds } = await generateWithVerdicts([[]], request);
  expect((await generateWithVerdicts([[]], request)).seeds).toEqual(seeds);
  expect((await generateWithVerdicts([[]])).seeds).not.toEqual(seeds);
});

test('a safety check that throws lets nothing through', async () => {
  const imageModel = { render: async input => ({ image: input.photo }) };
  const safetyCheck = { findViolations: () => Promise.reject(new Error('model failure')) };
  await expect(
    generateImage(createHairColorRequest(photo), imageModel, safetyCheck),
  ).rejects.toThrow('model failure');
});
