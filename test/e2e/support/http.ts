import axios, { type AxiosInstance, isAxiosError } from 'axios';

/** Creates a client that rejects an unexpected status with the request and the response body. */
export function createHttpClient(baseURL: string, accessToken?: string): AxiosInstance {
  const client = axios.create({
    baseURL,
    proxy: false,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
  });
  client.interceptors.response.use(null, (error: unknown) => {
    if (isAxiosError(error) && error.response) {
      error.message += `: ${error.config?.url} ${JSON.stringify(error.response.data)}`;
    }
    throw error;
  });
  return client;
}
