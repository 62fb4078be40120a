import { expect } from '@playwright/test';

import { createHttpClient } from './http';
import type { Stack } from './stack';

export interface Mail {
  to: { address: string }[];
  subject: string;
  text: string;
  html?: string;
}

/** Returns the mail that MailDev has received for `recipient`, oldest first. */
async function listMail(stack: Stack, recipient: string): Promise<Mail[]> {
  const { data } = await createHttpClient(stack.mailUrl).get<Mail[]>('/api/email');
  return data.filter(mail => mail.to.some(({ address }) => address === recipient));
}

/** Waits for the mail to `recipient` at the zero-based `index`, and returns it. */
export async function waitForMail(stack: Stack, recipient: string, index = 0): Promise<Mail> {
  const countMail = async () => (await listMail(stack, recipient)).length;
  await expect.poll(countMail, `mail to ${recipient}`).toBeGreaterThan(index);
  return (await listMail(stack, recipient))[index] as Mail;
}
