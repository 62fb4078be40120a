import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Button } from '../../Components/Button';
import { Icon } from '../../Components/Icon';
import { RowCard } from '../../Components/RowCard';
import { Screen } from '../../Components/Screen';
import { SectionTitle } from '../../Components/SectionTitle';
import { ScreenIntro } from '../Shared/ScreenIntro';
import { styles } from './PrivacyScreenStyle';

const SECTIONS = [
  { name: 'stored', topics: ['account', 'apiaries', 'alerts', 'messages', 'abuse', 'phone'] },
  { name: 'recipients', topics: ['mapbox', 'model', 'mail'] },
  { name: 'rights', topics: ['control', 'legal'] },
] as const;

const TOPIC_ICONS = {
  account: 'account-outline',
  apiaries: 'beehive-outline',
  alerts: 'bell-outline',
  messages: 'message-text-outline',
  abuse: 'shield-check-outline',
  phone: 'cellphone',
  mapbox: 'map-outline',
  model: 'chat-question-outline',
  mail: 'email-outline',
  control: 'tray-arrow-down',
  legal: 'scale-balance',
} as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Screen title={t('privacy.title')}>
      <ScreenIntro
        icon="shield-lock-outline"
        heading={t('privacy.heading')}
        message={t('privacy.message')}
      />
      {SECTIONS.map(({ name, topics }) => (
        <Fragment key={name}>
          <SectionTitle title={t(`privacy.sections.${name}`)} />
          <RowCard>
            {topics.map(topic => (
              <View key={topic} style={styles.topic}>
                <View style={styles.topicHeader}>
                  <Icon name={TOPIC_ICONS[topic]} color="accentText" />
                  <AppText variant="label" style={styles.topicTitle}>
                    {t(`privacy.topics.${topic}.title`)}
                  </AppText>
                </View>
                <AppText variant="secondary" color="textSecondary">
                  {t(`privacy.topics.${topic}.text`)}
                </AppText>
              </View>
            ))}
          </RowCard>
        </Fragment>
      ))}
      <Button
        variant="secondary"
        label={t('imprint.title')}
        onPress={() => navigation.navigate('Imprint')}
      />
    </Screen>
  );
}
