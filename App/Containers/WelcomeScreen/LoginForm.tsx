import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../Components/Button';
import { FontScaleLimit } from '../../Components/FontScaleLimit';
import { FormTextField } from '../../Components/FormTextField';
import { getErrorMessage } from '../../Helpers/ErrorMessages';
import { useLogInMutation, useStartDemoMutation } from '../../Stores/Account/AccountApi';
import { loginSchema } from '../../Stores/Account/AccountForms';
import { useAppDispatch } from '../../Stores/Hooks';
import { signedIn } from '../../Stores/Session/SessionSlice';
import { AccountErrorNotice } from '../Shared/AccountErrorNotice';
import { CREDENTIAL_INPUTS } from '../Shared/CredentialInputs';
import { useStyles } from './WelcomeScreenStyle';

export function LoginForm({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [logIn, login] = useLogInMutation();
  const [startDemo, demo] = useStartDemoMutation();
  const { control, getValues, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(loginSchema),
    defaultValues: { email: initialEmail, password: '' },
  });

  const submitLogin = handleSubmit(async credentials => {
    demo.reset();
    const { data, error } = await logIn(credentials);
    if (data) {
      dispatch(signedIn(data));
    } else {
      setError('password', { message: getErrorMessage(error, 'account') });
    }
  });

  async function openDemo(): Promise<void> {
    const { data } = await startDemo();
    if (data) {
      dispatch(signedIn(data));
    }
  }

  return (
    <>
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
        enterKeyHint="go"
        onSubmitEditing={() => submitLogin()}
        {...CREDENTIAL_INPUTS.password}
      />
      <Button label={t('welcome.logIn')} isLoading={login.isLoading} onPress={submitLogin} />
      <Button
        variant="secondary"
        label={t('welcome.demo')}
        isLoading={demo.isLoading}
        onPress={openDemo}
      />
      <AccountErrorNotice error={demo.error} />
      <FontScaleLimit>
        <View style={styles.links}>
          <Button
            variant="text"
            label={t('common:actions.register')}
            onPress={() => navigation.navigate('Register')}
          />
          <Button
            variant="text"
            label={t('welcome.forgot')}
            onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
          />
        </View>
      </FontScaleLimit>
    </>
  );
}
