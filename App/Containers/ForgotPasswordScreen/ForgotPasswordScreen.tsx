import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Button';
import { FormTextField } from '../../Components/FormTextField';
import { Screen } from '../../Components/Screen';
import { useRequestPasswordResetMutation } from '../../Stores/Account/AccountApi';
import { forgotPasswordSchema } from '../../Stores/Account/AccountForms';
import type { RootStackParams } from '../Root/Routes';
import { AccountErrorNotice } from '../Shared/AccountErrorNotice';
import { CREDENTIAL_INPUTS } from '../Shared/CredentialInputs';
import { ScreenIntro } from '../Shared/ScreenIntro';

export function ForgotPasswordScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParams, 'ForgotPassword'>): ReactElement {
  const { t } = useTranslation('account');
  const [requestPasswordReset, request] = useRequestPasswordResetMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });

  const openCodeEntry = handleSubmit(({ email }) =>
    navigation.navigate('ResetPassword', { email }),
  );

  const submitRequest = handleSubmit(async ({ email }) => {
    const { error } = await requestPasswordReset({ email });
    if (!error) {
      navigation.navigate('ResetPassword', { email });
    }
  });

  return (
    <Screen title={t('forgot.title')}>
      <ScreenIntro icon="key-outline" heading={t('forgot.heading')} message={t('forgot.message')} />
      <FormTextField
        control={control}
        name="email"
        label={t('fields.email')}
        enterKeyHint="send"
        onSubmitEditing={() => submitRequest()}
        {...CREDENTIAL_INPUTS.email}
      />
      <AccountErrorNotice error={request.error} />
      <Button label={t('forgot.submit')} isLoading={request.isLoading} onPress={submitRequest} />
      <Button variant="text" label={t('forgot.hasCode')} onPress={openCodeEntry} />
    </Screen>
  );
}
