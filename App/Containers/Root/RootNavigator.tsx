import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../Stores/Hooks';
import { selectIsSignedIn } from '../../Stores/Session/SessionSlice';
import { ApiaryEditScreen } from '../ApiaryEditScreen/ApiaryEditScreen';
import { BloomRecordScreen } from '../BloomRecordScreen/BloomRecordScreen';
import { CreditsScreen } from '../CreditsScreen/CreditsScreen';
import { FeedbackScreen } from '../FeedbackScreen/FeedbackScreen';
import { ForgotPasswordScreen } from '../ForgotPasswordScreen/ForgotPasswordScreen';
import { ImprintScreen } from '../ImprintScreen/ImprintScreen';
import { LocationPickerScreen } from '../LocationPickerScreen/LocationPickerScreen';
import { PrivacyScreen } from '../PrivacyScreen/PrivacyScreen';
import { RegisterScreen } from '../RegisterScreen/RegisterScreen';
import { ResetPasswordScreen } from '../ResetPasswordScreen/ResetPasswordScreen';
import { SettingsScreen } from '../SettingsScreen/SettingsScreen';
import { VerifyEmailScreen } from '../VerifyEmailScreen/VerifyEmailScreen';
import { WelcomeScreen } from '../WelcomeScreen/WelcomeScreen';
import type { RootStackParams } from './Routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ApiaryEdit" component={ApiaryEditScreen} />
          <Stack.Screen name="LocationPicker" component={LocationPickerScreen} />
          <Stack.Screen name="BloomRecord" component={BloomRecordScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
          <Stack.Screen name="Feedback" component={FeedbackScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </Stack.Group>
      )}
      <Stack.Group navigationKey={isSignedIn ? 'signedIn' : 'signedOut'}>
        <Stack.Screen name="Register" component={RegisterScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Imprint" component={ImprintScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
