import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  createEmptyRecords,
  type CollectionName,
  type RecordTypes,
} from './persistence/collections';

interface RecordReference {
  collection: CollectionName;
  id: string;
}

export const allDataDeleted = createAction('allDataDeleted');

/** Mirrors the stored records. Change them through the thunks of persistence/recordThunks. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState: createEmptyRecords,
  reducers: {
    recordSaved(
      state,
      { payload }: PayloadAction<RecordReference & { record: RecordTypes[CollectionName] }>,
    ) {
      Object.assign(state[payload.collection], { [payload.id]: payload.record });
    },
    recordRemoved(state, { payload }: PayloadAction<RecordReference>) {
      delete state[payload.collection][payload.id];
    },
  },
  extraReducers: builder => builder.addCase(allDataDeleted, createEmptyRecords),
});

export const { recordSaved, recordRemoved } = recordsSlice.actions;
