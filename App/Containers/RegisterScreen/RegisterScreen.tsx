import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Button';
import { FormTextField } from '../../Components/FormTextField';
import { Screen } from '../../Components/Screen';
import { navigationRef } from '../../Services/NavigationService';
import { useRegisterMutation } from '../../Stores/Account/AccountApi';
import { MINIMUM_PASSWORD_LENGTH, registrationSchema } from '../../Stores/Account/AccountForms';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { selectIsSignedIn, signedOut } from '../../Stores/Session/SessionSlice';
import { selectLanguage } from '../../Stores/Settings/SettingsSlice';
import { AccountErrorNotice } from '../Shared/AccountErrorNotice';
import { CREDENTIAL_INPUTS } from '../Shared/CredentialInputs';
import { LegalLinks } from '../Shared/LegalLinks';
import { ScreenIntro } from '../Shared/ScreenIntro';

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const isInDemo = useAppSelector(selectIsSignedIn);
  const locale = useAppSelector(selectLanguage);
  const [register, registration] = useRegisterMutation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { email: '', password: '' },
  });

  /** Resolves when the navigator has the signed-out screens. */
  function leaveDemo(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = navigationRef.addListener('state', () => {
        unsubscribe();
        resolve();
      });
      dispatch(signedOut());
    });
  }

  const submitRegistration = handleSubmit(async ({ email, password }) => {
    const { error } = await register({ email, password, locale });
    if (error) {
      return;
    }
    if (isInDemo) {
      await leaveDemo();
    }
    navigationRef.dispatch(StackActions.popTo('Welcome', { email }));
  });

  return (
    <Screen title={t('register.title')}>
      <ScreenIntro
        icon="beehive-outline"
        heading={t('register.heading')}
        message={t('register.message')}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('fields.email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
        {...CREDENTIAL_INPUTS.email}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('fields.password')}
        hint={t('fields.passwordHint', { length: MINIMUM_PASSWORD_LENGTH })}
        enterKeyHint="go"
        onSubmitEditing={() => submitRegistration()}
        {...CREDENTIAL_INPUTS.newPassword}
      />
      <AccountErrorNotice error={registration.error} />
      <Button
        label={t('register.submit')}
        isLoading={registration.isLoading}
        onPress={submitRegistration}
      />
      <LegalLinks note={t('register.privacy')} />
    </Screen>
  );
}
