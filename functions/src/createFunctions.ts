import { type HttpsFunction, type HttpsOptions, onRequest } from 'firebase-functions/https';
import { CLIENT_TIMEOUT_MS } from '../../contract/timeouts';
import { createRequestHandler } from './http/createRequestHandler';
import type { Dependencies } from './http/Dependencies';
import {
  allowanceEndpoint,
  analyzeEndpoint,
  catalogEndpoint,
  entitlementEndpoint,
  generateEndpoint,
} from './http/endpoints';

type FunctionName = 'analyze' | 'generate' | 'catalog' | 'allowance' | 'entitlement';

const REGION = 'us-central1';

const INFERENCE_OPTIONS: HttpsOptions = {
  region: REGION,
  memory: '2GiB',
  cpu: 2,
  // Inference blocks the event loop, so a second request would only wait.
  concurrency: 1,
  timeoutSeconds: CLIENT_TIMEOUT_MS / 1000,
  maxInstances: 100,
};

const LIGHTWEIGHT_OPTIONS: HttpsOptions = {
  region: REGION,
  memory: '512MiB',
  cpu: 1,
  concurrency: 80,
  timeoutSeconds: 30,
  maxInstances: 20,
};

export function createFunctions(dependencies: Dependencies): Record<FunctionName, HttpsFunction> {
  return {
    analyze: onRequest(INFERENCE_OPTIONS, createRequestHandler(analyzeEndpoint, dependencies)),
    generate: onRequest(INFERENCE_OPTIONS, createRequestHandler(generateEndpoint, dependencies)),
    catalog: onRequest(LIGHTWEIGHT_OPTIONS, createRequestHandler(catalogEndpoint, dependencies)),
    allowance: onRequest(
      LIGHTWEIGHT_OPTIONS,
      createRequestHandler(allowanceEndpoint, dependencies),
    ),
    entitlement: onRequest(
      LIGHTWEIGHT_OPTIONS,
      createRequestHandler(entitlementEndpoint, dependencies),
    ),
  };
}
