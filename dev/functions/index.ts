import path from 'node:path';
import { createFunctions } from '../../functions/src/createFunctions';
import { createReleaseDependencies } from '../../functions/src/createReleaseDependencies';
import { fakeReceiptVerifier } from './fakeReceiptVerifier';

// The emulator's working directory is dev/functions.
process.env.MODEL_DIRECTORY ??= path.resolve('../../functions/models');

export const { analyze, generate, catalog, allowance, entitlement } = createFunctions({
  ...createReleaseDependencies(),
  receiptVerifier: fakeReceiptVerifier,
});
