import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../Components/EmptyState';
import { ErrorState } from '../../Components/ErrorState';
import { Screen } from '../../Components/Screen';
import { SkeletonBlock } from '../../Components/Skeleton';
import { useGetConversationQuery } from '../../Stores/Assistant/AssistantApi';
import { useAppSelector } from '../../Stores/Hooks';
import { selectIsDemo } from '../../Stores/Session/SessionSlice';
import { DataNotice } from '../Shared/DataNotice';
import { useStyles } from './AssistantScreenStyle';
import { Chat } from './Chat';
import { ExampleConversation } from './ExampleConversation';

export function AssistantScreen(): ReactElement {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const isDemo = useAppSelector(selectIsDemo);
  const query = useGetConversationQuery(undefined, { skip: isDemo });
  const conversation = query.data;

  if (isDemo) {
    return <ExampleConversation />;
  }
  if (conversation === undefined) {
    return (
      <Screen title={t('title')} isTabRoot>
        {query.isError ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <ChatSkeleton />
        )}
      </Screen>
    );
  }
  if (!conversation.isAvailable && conversation.messages.length === 0) {
    const openKnowledge = (): void => navigation.navigate('KnowledgeTab');
    return (
      <Screen title={t('title')} isTabRoot>
        <EmptyState
          icon="chat-remove-outline"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{ label: t('unavailable.action'), onPress: openKnowledge }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} isTabRoot isScrollable={false}>
      <Chat conversation={conversation} dataNotice={<DataNotice query={query} />} />
    </Screen>
  );
}

function ChatSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.messageGroup}>
      {[112, 88].map(answerHeight => (
        <View key={answerHeight} style={styles.messageGroup}>
          <View style={styles.questionSkeleton}>
            <SkeletonBlock width="60%" height={48} />
          </View>
          <SkeletonBlock width="85%" height={answerHeight} />
        </View>
      ))}
    </View>
  );
}
