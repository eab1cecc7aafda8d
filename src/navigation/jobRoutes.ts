import type { JobKind } from '../domain/job';
import type { StackParamList } from './routes';

/** For each announced kind of job: the screen that shows its progress, and its name in messages. */
export const JOB_ROUTES: Partial<
  Record<JobKind, { routeName: keyof StackParamList; noun: string }>
> = {
  analysis: { routeName: 'Scan', noun: 'Glow Profile' },
  hair: { routeName: 'HairPreview', noun: 'new hair' },
  tryOn: { routeName: 'TryOn', noun: 'try-on' },
  bestLook: { routeName: 'BestLook', noun: 'best look' },
  profile: { routeName: 'ProfilePhotos', noun: 'profile photo' },
};
