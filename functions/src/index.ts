import { createFunctions } from './createFunctions';
import { createReleaseDependencies } from './createReleaseDependencies';

export const { analyze, generate, catalog, allowance, entitlement } = createFunctions(
  createReleaseDependencies(),
);
