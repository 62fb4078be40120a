import { i18n } from '../../../../App/Localization';
import {
  feedbackSchema,
  forgotPasswordSchema,
  registrationSchema,
  verificationSchema,
} from '../../../../App/Stores/Account/AccountForms';

test.each([
  [' imkerin@example.org ', 'imkerin@example.org'],
  ['post@blüte.example.org', 'post@blüte.example.org'],
])('accepts the address %p', (input, expectedEmail) => {
  expect(forgotPasswordSchema.parse({ email: input })).toEqual({ email: expectedEmail });
});

test.each([
  '',
  'imkerin',
  'imkerin@example',
  'a b@example.org',
  'imkerin@example.org.',
  'imkerin@example..org',
  'a,b@example.org',
  'müller@example.org',
])('rejects the address %p', email => {
  expect(forgotPasswordSchema.safeParse({ email }).success).toBe(false);
});

test('removes separators from a pasted code', () => {
  expect(verificationSchema.parse({ code: ' 0123 4567\n' })).toEqual({ code: '01234567' });
});

test.each([
  ['de', 'Das Passwort braucht mindestens 10 Zeichen.'],
  ['en', 'The password needs at least 10 characters.'],
])('words an error in the active language %p', async (language, expectedMessage) => {
  await i18n.changeLanguage(language);

  const { error } = registrationSchema.safeParse({ email: 'a@example.org', password: '123456789' });

  expect(error?.issues.map(issue => issue.message)).toEqual([expectedMessage]);
});

test('names the number of excess characters in feedback', async () => {
  await i18n.changeLanguage('de');

  const { error } = feedbackSchema.safeParse({ text: 'a'.repeat(2003) });

  expect(error?.issues[0]?.message).toBe('Bitte kürze den Text um 3 Zeichen.');
});
