import { randomUUID } from 'node:crypto';
import type { AxiosInstance } from 'axios';

import type { AuthResponse } from '../../../App/Models/Generated/api';
import { createHttpClient } from './http';
import type { Stack } from './stack';

export const PASSWORD = 'Honigraum-2026';
export const KASSEL = { name: 'Kassel', lat: 51.3, lon: 9.5 };

export interface Account extends AuthResponse {
  /** A client that sends this account's token. */
  api: AxiosInstance;
}

interface AccountOptions {
  /** Default: true. */
  emailVerified?: boolean;
  locale?: 'de' | 'en';
  /** The number of sample apiaries to create, up to 20. The first is near Kassel. */
  apiaryCount?: number;
}

export function createEmailAddress(): string {
  return `imker-${randomUUID().slice(0, 8)}@example.org`;
}

/** Creates an account with `PASSWORD`. It sends no mail and counts against no rate limit. */
export async function createAccount(stack: Stack, options: AccountOptions = {}): Promise<Account> {
  const body = { email: createEmailAddress(), password: PASSWORD, ...options };
  return requestAccount(stack, '/dev/accounts', body);
}

export function getDemoAccount(stack: Stack): Promise<Account> {
  return requestAccount(stack, '/auth/demo');
}

async function requestAccount(stack: Stack, path: string, body?: object): Promise<Account> {
  const { data } = await stack.api.post<AuthResponse>(path, body);
  return { ...data, api: createHttpClient(stack.apiUrl, data.accessToken) };
}

/** Creates an apiary through the API and returns its id. */
export async function createApiary(account: Account, fields: object = KASSEL): Promise<string> {
  const { data } = await account.api.post<{ id: string }>('/apiaries', fields);
  return data.id;
}
