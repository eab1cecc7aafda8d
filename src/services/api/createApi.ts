import axios, { type AxiosRequestConfig } from 'axios';
import { withTimeout } from 'es-toolkit';
import type { ZodType } from 'zod';
import { allowanceStatusSchema } from '../../../contract/allowance';
import { selfieAnalysisSchema, wardrobeCheckSchema } from '../../../contract/analyze';
import { catalogSchema } from '../../../contract/catalog';
import { generateResponseSchema } from '../../../contract/generate';
import { CLIENT_TIMEOUT_MS } from '../../../contract/timeouts';
import type { Authentication } from '../authentication/Authentication';
import { addTokenInterceptors } from './addTokenInterceptors';
import type { Api } from './Api';
import { mapRequestError } from './mapRequestError';

export function createApi(functionsUrl: string, authentication: Authentication): Api {
  const client = axios.create({ baseURL: functionsUrl, timeout: CLIENT_TIMEOUT_MS });
  addTokenInterceptors(client, authentication);

  async function sendRequest<Body>(
    schema: ZodType<Body>,
    config: AxiosRequestConfig,
  ): Promise<Body> {
    // The timeout of axios excludes waiting for a token, and starts again for a repeated request.
    try {
      const response = await withTimeout(() => client.request(config), CLIENT_TIMEOUT_MS);
      return schema.parse(response.data);
    } catch (error) {
      throw mapRequestError(error);
    }
  }

  return {
    analyzeSelfie: (data, signal) =>
      sendRequest(selfieAnalysisSchema, { method: 'POST', url: '/analyze', data, signal }),
    analyzeGarment: (data, signal) =>
      sendRequest(wardrobeCheckSchema, { method: 'POST', url: '/analyze', data, signal }),
    generateImage: (data, signal) =>
      sendRequest(generateResponseSchema, { method: 'POST', url: '/generate', data, signal }),
    getCatalog: () => sendRequest(catalogSchema, { url: '/catalog' }),
    getAllowance: () => sendRequest(allowanceStatusSchema, { url: '/allowance' }),
    submitReceipt: receipt =>
      sendRequest(allowanceStatusSchema, {
        method: 'POST',
        url: '/entitlement',
        data: { receipt },
      }),
  };
}
