import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiRequest = Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'data' | 'headers' | 'timeout'
> & { url: string };

/** `code` is the server's error code, or `offline`, `timeout` or `server_error`. */
export interface ApiError {
  status: number | null;
  code: string;
}

/** Sends `request`. Rejects for a network failure and for a status of 400 or above. */
export function sendApiRequest(
  apiBaseUrl: string,
  accessToken: string | null,
  request: ApiRequest,
): Promise<AxiosResponse> {
  return axios.request({
    baseURL: apiBaseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: status => status < 400,
    ...request,
    headers: { ...request.headers, ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
  });
}

export function convertToApiError(error: unknown): ApiError {
  if (!axios.isAxiosError(error)) {
    throw error;
  }
  if (error.response) {
    return { status: error.response.status, code: error.response.data?.code ?? 'server_error' };
  }
  return { status: null, code: error.code === 'ECONNABORTED' ? 'timeout' : 'offline' };
}

/** Returns the `code` of a failed query or mutation. */
export function getErrorCode(error: unknown): string {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : 'server_error';
}
