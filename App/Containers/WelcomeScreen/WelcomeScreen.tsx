import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '../../Components/Notice';
import type { ScreenProps } from '../Root/Routes';
import { LegalLinks } from '../Shared/LegalLinks';
import { WelcomeHeader } from './WelcomeHeader';
import { LoginForm } from './LoginForm';
import { useStyles } from './WelcomeScreenStyle';

// Keeps the password's error message and the sign-in button above the keyboard.
const KEYBOARD_OFFSET = 104;

/** The `email` parameter is the address that has just been registered. */
export function WelcomeScreen({ route }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const registeredEmail = route.params?.email ?? '';
  return (
    <View style={[styles.screen, { paddingBottom: bottom }]}>
      <View style={[styles.statusBar, { height: top }]} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <WelcomeHeader />
        <View style={styles.form}>
          {!!registeredEmail && (
            <Notice tone="success" icon="email-check-outline" message={t('welcome.registered')} />
          )}
          <LoginForm key={registeredEmail} initialEmail={registeredEmail} />
          <LegalLinks note={t('welcome.promise')} />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
