import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Button';
import { FormTextField } from '../../Components/FormTextField';
import { Screen } from '../../Components/Screen';
import { getErrorMessage } from '../../Helpers/ErrorMessages';
import {
  useResendVerificationCodeMutation,
  useVerifyEmailMutation,
} from '../../Stores/Account/AccountApi';
import { verificationSchema } from '../../Stores/Account/AccountForms';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { selectUser } from '../../Stores/Session/SessionSlice';
import { toastShown } from '../../Stores/Toast/ToastSlice';
import { CREDENTIAL_INPUTS } from '../Shared/CredentialInputs';
import { ResendCodeButton } from '../Shared/ResendCodeButton';
import { ScreenIntro } from '../Shared/ScreenIntro';

export function VerifyEmailScreen(): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const email = useAppSelector(selectUser)?.email;
  const [resendVerificationCode] = useResendVerificationCodeMutation();
  const [verifyEmail, verification] = useVerifyEmailMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(verificationSchema),
    defaultValues: { code: '' },
  });

  const submitCode = handleSubmit(async ({ code }) => {
    const { error } = await verifyEmail({ code });
    if (error) {
      setError('code', { message: getErrorMessage(error, 'account') });
    } else {
      dispatch(toastShown({ kind: 'success', message: t('verify.done') }));
      navigation.goBack();
    }
  });

  return (
    <Screen title={t('verify.title')}>
      <ScreenIntro
        icon="email-open-outline"
        heading={t('verify.heading')}
        message={t('verify.message', { email })}
      />
      <FormTextField
        control={control}
        name="code"
        label={t('fields.code')}
        onSubmitEditing={() => submitCode()}
        {...CREDENTIAL_INPUTS.code}
      />
      <Button label={t('verify.submit')} isLoading={verification.isLoading} onPress={submitCode} />
      <ResendCodeButton sendCode={() => resendVerificationCode()} />
    </Screen>
  );
}
