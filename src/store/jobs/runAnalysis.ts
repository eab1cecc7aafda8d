import type { AnalysisInput, JobOutcome } from '../../domain/job';
import { createRecordWithFiles } from '../persistence/recordThunks';
import { createThumbnail, readPhoto } from '../photoThunks';
import { buildRoutinePlan } from '../routineThunks';
import { selectRoutinePlan } from '../selectors';
import type { AppThunk } from '../types';

export function runAnalysis(
  requestId: string,
  { photo }: AnalysisInput,
  signal: AbortSignal,
): AppThunk<JobOutcome> {
  return async (dispatch, getState, { services }) => {
    const response = await services.api.analyzeSelfie(
      { requestId, photoType: 'selfie', photo: await readPhoto(services, photo.path) },
      signal,
    );
    await dispatch(
      createRecordWithFiles('analyses', requestId, signal, async saveFile => ({
        ...response,
        id: requestId,
        createdAt: new Date().toISOString(),
        steps: response.steps.map(step => ({ ...step, done: false, doneAt: null })),
        thumbnailAspectRatio: photo.aspectRatio,
        // The reading is worth keeping without its picture.
        thumbnailPath: await createThumbnail(services, photo.path)
          .then(thumbnail => saveFile('analysis', thumbnail))
          .catch(() => null),
      })),
    );

    const analysis = getState().records.analyses[requestId];
    if (analysis && !selectRoutinePlan(getState())) {
      // If this write fails, the Routine screen offers to build the plan.
      await Promise.allSettled([dispatch(buildRoutinePlan(analysis))]);
    }
    return { status: 'passed', isSaved: true };
  };
}
