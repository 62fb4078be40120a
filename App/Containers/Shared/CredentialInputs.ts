import type { TextInputProps } from 'react-native';

/** Keyboard and autofill settings of the fields that several account screens have. */
export const CREDENTIAL_INPUTS = {
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    textContentType: 'username',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  password: {
    secureTextEntry: true,
    autoComplete: 'current-password',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  newPassword: {
    secureTextEntry: true,
    autoComplete: 'new-password',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
} satisfies Record<string, TextInputProps>;
