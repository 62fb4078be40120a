import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Button';
import { FormTextField } from '../../Components/FormTextField';
import { Screen } from '../../Components/Screen';
import { getErrorMessage } from '../../Helpers/ErrorMessages';
import {
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
} from '../../Stores/Account/AccountApi';
import { MINIMUM_PASSWORD_LENGTH, resetPasswordSchema } from '../../Stores/Account/AccountForms';
import { useAppDispatch } from '../../Stores/Hooks';
import { signedIn } from '../../Stores/Session/SessionSlice';
import { toastShown } from '../../Stores/Toast/ToastSlice';
import type { ScreenProps } from '../Root/Routes';
import { CREDENTIAL_INPUTS } from '../Shared/CredentialInputs';
import { ResendCodeButton } from '../Shared/ResendCodeButton';
import { ScreenIntro } from '../Shared/ScreenIntro';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const [resetPassword, passwordReset] = useResetPasswordMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { code: '', password: '' },
  });

  const submitPassword = handleSubmit(async ({ code, password }) => {
    const { data, error } = await resetPassword({ email, code, password });
    if (data) {
      dispatch(signedIn(data));
      dispatch(toastShown({ kind: 'success', message: t('reset.done') }));
    } else {
      setError('code', { message: getErrorMessage(error, 'account') });
    }
  });

  return (
    <Screen title={t('reset.title')}>
      <ScreenIntro
        icon="email-open-outline"
        heading={t('reset.heading')}
        message={t('reset.message', { email })}
      />
      <FormTextField
        control={control}
        name="code"
        label={t('fields.code')}
        {...CREDENTIAL_INPUTS.code}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('fields.newPassword')}
        hint={t('fields.passwordHint', { length: MINIMUM_PASSWORD_LENGTH })}
        enterKeyHint="go"
        onSubmitEditing={() => submitPassword()}
        {...CREDENTIAL_INPUTS.newPassword}
      />
      <Button
        label={t('reset.submit')}
        isLoading={passwordReset.isLoading}
        onPress={submitPassword}
      />
      <ResendCodeButton sendCode={() => requestPasswordReset({ email })} />
    </Screen>
  );
}
