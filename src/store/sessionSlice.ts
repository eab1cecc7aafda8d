import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { HairParams } from '../../contract/generate';
import type { GeneratedResult, PhotoFile } from '../domain/entities';
import { getJobKey, type Job, type JobOutcome } from '../domain/job';
import type { Problem } from '../domain/problem';
import { allDataDeleted } from './recordsSlice';

/** `offline` also covers a sign-in that is slow or has failed. */
export type Connection = 'connecting' | 'online' | 'offline';
export type UploadKind = 'selfie' | 'garment';
export type ClosetTask = 'import' | 'check';

export interface Progress {
  doneCount: number;
  totalCount: number;
}

export interface SessionState {
  connection: Connection;
  /** The photos that are offered for reuse during this app run. */
  uploads: Partial<Record<UploadKind, PhotoFile>>;
  /** The latest failure for each job key. */
  problems: Record<string, Problem>;
  /** Results whose write failed. Their images are held in memory by the media store. */
  unsavedResults: Record<string, GeneratedResult>;
  closetProgress: Partial<Record<ClosetTask, Progress>>;
  /** The choices in Hair Studio. `cutId` is remembered while `keepCut` is on. */
  hairSelection: HairParams;
}

const initialState: SessionState = {
  connection: 'connecting',
  uploads: {},
  problems: {},
  unsavedResults: {},
  closetProgress: {},
  hairSelection: { cutId: null, colorId: null, keepCut: false },
};

/** State that lasts for one app run. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<Connection>) {
      state.connection = payload;
    },
    uploadChanged(state, { payload }: PayloadAction<{ kind: UploadKind; photo: PhotoFile }>) {
      state.uploads[payload.kind] = payload.photo;
    },
    jobSettled(state, { payload }: PayloadAction<{ job: Job; outcome: JobOutcome }>) {
      if (payload.outcome.status !== 'passed') {
        state.problems[getJobKey(payload.job.input)] = payload.outcome.problem;
      }
    },
    problemsCleared(state, { payload: jobKeys }: PayloadAction<string[]>) {
      jobKeys.forEach(jobKey => delete state.problems[jobKey]);
    },
    resultSaveFailed(state, { payload }: PayloadAction<GeneratedResult>) {
      state.unsavedResults[payload.id] = payload;
    },
    hairSelectionChanged(state, { payload }: PayloadAction<Partial<HairParams>>) {
      Object.assign(state.hairSelection, payload);
    },
    closetProgressChanged(
      state,
      { payload }: PayloadAction<{ task: ClosetTask; progress?: Progress }>,
    ) {
      state.closetProgress[payload.task] = payload.progress;
    },
  },
  extraReducers: builder =>
    builder.addCase(allDataDeleted, ({ connection }) => ({ ...initialState, connection })),
});

export const {
  connectionChanged,
  uploadChanged,
  jobSettled,
  problemsCleared,
  resultSaveFailed,
  hairSelectionChanged,
  closetProgressChanged,
} = sessionSlice.actions;
