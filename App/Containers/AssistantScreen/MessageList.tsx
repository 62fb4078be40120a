import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { AppText } from '../../Components/AppText';
import { ConfirmSheet } from '../../Components/ConfirmSheet';
import { Icon } from '../../Components/Icon';
import { Touchable } from '../../Components/Touchable';
import { getErrorMessage } from '../../Helpers/ErrorMessages';
import type { ChatMessageResponse } from '../../Models/Generated/api';
import { useServices } from '../../Services/Services';
import { useReportAnswerMutation } from '../../Stores/Assistant/AssistantApi';
import { useWriteGuard } from '../../Stores/Toast/useWriteGuard';
import { useStyles } from './AssistantScreenStyle';
import { MessageBubble } from './MessageBubble';

interface MessageListProps {
  messages: ChatMessageResponse[];
  /** Shown below the newest message. */
  pendingExchange: ReactElement | null;
  /** The list scrolls to its newest message when this changes. */
  latestRequestId: string | undefined;
}

export function MessageList({
  messages,
  pendingExchange,
  latestRequestId,
}: MessageListProps): ReactElement {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const { appVersion } = useServices().deviceInfo;
  const checkWriteAccess = useWriteGuard();
  const [reportAnswer, report] = useReportAnswerMutation();
  const [selectedAnswerId, setSelectedAnswerId] = useState<string | null>(null);
  const listRef = useRef<FlatList<ChatMessageResponse>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [latestRequestId]);

  function closeReport(): void {
    setSelectedAnswerId(null);
    report.reset();
  }

  async function sendReport(messageId: string): Promise<void> {
    const { error } = await reportAnswer({ messageId, appVersion });
    if (!error) {
      closeReport();
    }
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={[...messages].reverse()}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.messageList}
        ListHeaderComponent={pendingExchange}
        renderItem={({ item }) => (
          <MessageBubble author={item.role} text={item.text}>
            {item.role === 'assistant' && (
              <ReportButton
                isReported={item.isReported}
                onPress={() => checkWriteAccess() && setSelectedAnswerId(item.id)}
              />
            )}
          </MessageBubble>
        )}
      />
      <ConfirmSheet
        isVisible={selectedAnswerId !== null}
        title={t('report.title')}
        message={t('report.message')}
        confirmLabel={t('report.confirm')}
        isLoading={report.isLoading}
        errorMessage={report.error && getErrorMessage(report.error)}
        onConfirm={() => selectedAnswerId && sendReport(selectedAnswerId)}
        onCancel={closeReport}
      />
    </>
  );
}

function ReportButton({
  isReported,
  onPress,
}: {
  isReported: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('assistant');
  return (
    <Touchable disabled={isReported} onPress={onPress} style={useStyles().reportButton}>
      <Icon name={isReported ? 'check' : 'flag-outline'} size={16} color="textSecondary" />
      <AppText variant="caption" color="textSecondary">
        {t(isReported ? 'report.done' : 'report.action')}
      </AppText>
    </Touchable>
  );
}
