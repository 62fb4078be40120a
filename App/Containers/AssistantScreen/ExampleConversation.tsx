import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../Components/AppText';
import { Button } from '../../Components/Button';
import { Notice } from '../../Components/Notice';
import { Screen } from '../../Components/Screen';
import { MessageBubble } from './MessageBubble';

/** The demo account's version of the screen. */
export function ExampleConversation(): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const navigation = useNavigation();
  const footer = (
    <>
      <Button
        label={t('common:actions.register')}
        onPress={() => navigation.navigate('Register')}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('disclaimer')}
      </AppText>
    </>
  );
  return (
    <Screen title={t('title')} isTabRoot footer={footer}>
      <Notice message={t('demo.notice')} />
      {t('demo.exchanges', { returnObjects: true }).map(({ question, answer }) => (
        <Fragment key={question}>
          <MessageBubble author="user" text={question} />
          <MessageBubble author="assistant" text={answer} />
        </Fragment>
      ))}
    </Screen>
  );
}
