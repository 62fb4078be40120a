import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Badge } from '../../Components/Badge';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { Hexagon } from '../../Components/Hexagon';
import { Icon } from '../../Components/Icon';
import type { UserResponse } from '../../Models/Generated/api';
import { useColors } from '../../Theme';
import { styles } from './SettingsScreenStyle';

const ACCOUNT_STATES = {
  demo: {
    badgeKey: 'settings.demoBadge',
    tone: 'accent',
    prompt: {
      messageKey: 'settings.demoMessage',
      actionKey: 'register.title',
      screenName: 'Register',
    },
  },
  unverified: {
    badgeKey: 'settings.unverified',
    tone: 'accent',
    prompt: {
      messageKey: 'settings.verifyMessage',
      actionKey: 'settings.verifyAction',
      screenName: 'VerifyEmail',
    },
  },
  verified: { badgeKey: 'settings.verified', tone: 'success', prompt: null },
} as const;

export function AccountCard({ user }: { user: UserResponse }): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const verificationState = user.emailVerified ? 'verified' : 'unverified';
  const { badgeKey, tone, prompt } = ACCOUNT_STATES[user.isDemo ? 'demo' : verificationState];
  return (
    <Card style={styles.accountCard}>
      <View style={styles.identity}>
        <Hexagon size={48} fill={useColors().primary}>
          <Icon name="account-outline" size={24} color="onPrimary" />
        </Hexagon>
        <View style={styles.identityTexts}>
          <AppText variant="label">{user.isDemo ? t('settings.demoTitle') : user.email}</AppText>
          <View style={styles.badgeRow}>
            <Badge tone={tone} label={t(badgeKey)} />
          </View>
        </View>
      </View>
      {prompt && (
        <>
          <AppText variant="secondary" color="textSecondary">
            {t(prompt.messageKey)}
          </AppText>
          <Button
            label={t(prompt.actionKey)}
            onPress={() => navigation.navigate(prompt.screenName)}
          />
        </>
      )}
    </Card>
  );
}
