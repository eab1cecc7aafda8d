import {
  generateRequestSchema,
  type GenerateRequest,
  type GenerateResponse,
} from '../../../contract/generate';
import { generationSchema, type GeneratedResult } from '../../domain/entities';
import type { GenerationInput, JobOutcome } from '../../domain/job';
import { createRecordWithFiles } from '../persistence/recordThunks';
import { createThumbnail, readPhoto } from '../photoThunks';
import { resultSaveFailed } from '../sessionSlice';
import type { AppThunk, RuntimeServices } from '../types';

type PassedResponse = Extract<GenerateResponse, { status: 'passed' }>;
type ResultPaths = Pick<GeneratedResult, 'imagePath' | 'thumbnailPath' | 'sourceThumbnailPath'>;

async function buildRequest(
  services: RuntimeServices,
  requestId: string,
  input: GenerationInput,
): Promise<GenerateRequest> {
  return generateRequestSchema.parse({
    requestId,
    kind: input.kind,
    params: input.params,
    photo: await readPhoto(services, input.photo.path),
    garmentPhoto: input.garmentPath && (await readPhoto(services, input.garmentPath)),
  });
}

function buildResult(
  id: string,
  input: GenerationInput,
  response: PassedResponse,
  paths: ResultPaths,
): GeneratedResult {
  return {
    ...generationSchema.parse(input),
    ...paths,
    id,
    createdAt: new Date().toISOString(),
    status: 'passed',
    aspectRatio: input.kind === 'profile' ? 1 : input.photo.aspectRatio,
    sourcePath: input.photo.path,
    salonCard: response.salonCard ?? null,
    appliedItems: response.appliedItems ?? [],
  };
}

export function runGeneration(
  requestId: string,
  input: GenerationInput,
  signal: AbortSignal,
): AppThunk<JobOutcome> {
  return async (dispatch, _getState, { services }) => {
    const request = await buildRequest(services, requestId, input);
    const response = await services.api.generateImage(request, signal);
    const { allowance } = response;
    if (response.status === 'rejected') {
      return { status: 'rejected', problem: { code: 'result_rejected' }, allowance };
    }

    try {
      await dispatch(
        createRecordWithFiles('results', requestId, signal, async saveFile => {
          const imagePath = await saveFile('result', response.image);
          return buildResult(requestId, input, response, {
            imagePath,
            thumbnailPath: await saveFile('result', await createThumbnail(services, imagePath)),
            sourceThumbnailPath: await saveFile(
              'result',
              await createThumbnail(services, input.photo.path),
            ),
          });
        }),
      );
      return { status: 'passed', isSaved: true, allowance };
    } catch (error) {
      if (signal.aborted) throw error;
      const imagePath = services.mediaStore.holdInMemory(response.image);
      const sourceThumbnailPath = services.mediaStore.holdInMemory(request.photo);
      dispatch(
        resultSaveFailed(
          buildResult(requestId, input, response, {
            imagePath,
            thumbnailPath: imagePath,
            sourceThumbnailPath,
          }),
        ),
      );
      return { status: 'passed', isSaved: false, allowance };
    }
  };
}
