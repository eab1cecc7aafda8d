import { capitalize, orderBy } from 'es-toolkit';
import type { GenerationKind } from '../../contract/generate';
import type { Analysis, GeneratedResult } from './entities';

export const COMPARE_COUNT_RANGE = { min: 2, max: 4 };

export const GENERATION_LABELS: Record<GenerationKind, string> = {
  hair: 'Hair',
  tryOn: 'Try-on',
  bestLook: 'Best look',
  profile: 'Profile photo',
};

export interface HistoryEntry {
  collection: 'analyses' | 'results';
  id: string;
  title: string;
  detail: string;
  createdAt: string;
  thumbnailPath: string | null;
}

/** Merges analyses and results, newest first. */
export function getHistoryEntries(
  analyses: Analysis[],
  results: GeneratedResult[],
): HistoryEntry[] {
  const analysisEntries = analyses.map(
    ({ id, createdAt, thumbnailPath, faceShape, undertone, glowLevel }): HistoryEntry => {
      const title = `${capitalize(faceShape)}, ${undertone}`;
      return {
        collection: 'analyses',
        id,
        createdAt,
        thumbnailPath,
        title,
        detail: `Glow ${glowLevel}`,
      };
    },
  );
  const resultEntries = results.map(
    ({ id, createdAt, thumbnailPath, title, kind }): HistoryEntry => {
      const detail = GENERATION_LABELS[kind];
      return { collection: 'results', id, createdAt, thumbnailPath, title, detail };
    },
  );
  return orderBy([...analysisEntries, ...resultEntries], ['createdAt'], ['desc']);
}
