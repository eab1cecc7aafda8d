import { pick } from 'es-toolkit';
import type { JobOutcome, WardrobeCheckInput } from '../../domain/job';
import { ProblemError } from '../../domain/problem';
import { updateRecord } from '../persistence/recordThunks';
import { readPhoto } from '../photoThunks';
import { selectLatestAnalysis } from '../selectors';
import type { AppThunk } from '../types';

export function runWardrobeCheck(
  requestId: string,
  { itemId }: WardrobeCheckInput,
  signal: AbortSignal,
): AppThunk<JobOutcome> {
  return async (dispatch, getState, { services }) => {
    const item = getState().records.closetItems[itemId];
    const analysis = selectLatestAnalysis(getState());
    if (!item || !analysis) {
      throw new ProblemError('photo_missing');
    }
    const check = await services.api.analyzeGarment(
      {
        requestId,
        photoType: 'garment',
        photo: await readPhoto(services, item.imagePath),
        palette: pick(analysis, ['undertone', 'bestColors', 'cautionColors']),
        category: item.isCategoryCorrected && item.category ? item.category : undefined,
      },
      signal,
    );
    await dispatch(
      updateRecord('closetItems', itemId, current =>
        // A category that the user corrected during the request makes this check obsolete.
        current?.category === item.category
          ? { ...current, ...check, checkedAgainstAnalysisId: analysis.id }
          : undefined,
      ),
    );
    return { status: 'passed', isSaved: true };
  };
}
