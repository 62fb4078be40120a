import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Button';
import { FormTextField } from '../../Components/FormTextField';
import { Screen } from '../../Components/Screen';
import { useRequestPasswordResetMutation } from '../../Stores/Account/AccountApi';
import { forgotPasswordSchema } from '../../Stores/Account/AccountForms';
import type { ScreenProps } from '../Root/Routes';
import { AccountErrorNotice } from '../Shared/AccountErrorNotice';
import { CREDENTIAL_INPUTS } from '../Shared/CredentialInputs';
import { ScreenIntro } from '../Shared/ScreenIntro';

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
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
