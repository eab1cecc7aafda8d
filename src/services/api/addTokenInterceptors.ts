import axios, { HttpStatusCode, isAxiosError, type AxiosInstance } from 'axios';
import type { Authentication } from '../authentication/Authentication';

/** Sends the ID token with every request, and repeats a request once with a new token on a 401. */
export function addTokenInterceptors(client: AxiosInstance, authentication: Authentication): void {
  client.interceptors.request.use(async config => {
    config.headers.setAuthorization(`Bearer ${await authentication.getIdToken(false)}`);
    return config;
  });

  client.interceptors.response.use(undefined, async (error: unknown) => {
    if (
      !isAxiosError(error) ||
      !error.config ||
      error.response?.status !== HttpStatusCode.Unauthorized
    ) {
      throw error;
    }
    error.config.headers.setAuthorization(`Bearer ${await authentication.getIdToken(true)}`);
    // The default instance has no interceptors, so a second 401 is final.
    return axios.request(error.config);
  });
}
