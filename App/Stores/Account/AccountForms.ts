import { z } from 'zod';

import { i18n } from '../../Localization';

export const MINIMUM_PASSWORD_LENGTH = 10;
export const MAXIMUM_FEEDBACK_LENGTH = 2000;
const MAXIMUM_PASSWORD_LENGTH = 256;
const CODE_LENGTH = 8;

// Translates in the language that is active when a message is built.
const t = i18n.getFixedT(null, 'account', 'validation');

// Unlike zod's default pattern, this one accepts a domain with umlauts, as the server does.
const EMAIL_PATTERN = /^[\w%'+-]+(\.[\w%'+-]+)*@([^\s@.,;]+\.)+[^\s@.,;]{2,}$/;

const email = z
  .string()
  .trim()
  .regex(EMAIL_PATTERN, { error: () => t('email') });

const password = z.string().max(MAXIMUM_PASSWORD_LENGTH, {
  error: () => t('passwordTooLong', { length: MAXIMUM_PASSWORD_LENGTH }),
});

const newPassword = password.min(MINIMUM_PASSWORD_LENGTH, {
  error: () => t('passwordTooShort', { length: MINIMUM_PASSWORD_LENGTH }),
});

const code = z
  .string()
  .overwrite(text => text.replace(/\D/g, ''))
  .length(CODE_LENGTH, { error: () => t('code', { length: CODE_LENGTH }) });

export const loginSchema = z.object({
  email,
  password: password.min(1, { error: () => t('passwordMissing') }),
});
export const registrationSchema = z.object({ email, password: newPassword });
export const verificationSchema = z.object({ code });
export const forgotPasswordSchema = z.object({ email });
export const resetPasswordSchema = z.object({ code, password: newPassword });

export const feedbackSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, { error: () => t('feedbackMissing') })
    .max(MAXIMUM_FEEDBACK_LENGTH, {
      error: issue =>
        t('feedbackTooLong', { excess: String(issue.input).length - MAXIMUM_FEEDBACK_LENGTH }),
    }),
});
