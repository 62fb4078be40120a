import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { AppText } from '../../Components/AppText';
import { ConfirmSheet } from '../../Components/ConfirmSheet';
import { CONTROLS_FONT_SCALE, FontScaleLimitContext } from '../../Components/FontScaleLimit';
import { Notice } from '../../Components/Notice';
import { getErrorMessage } from '../../Helpers/ErrorMessages';
import type { ConversationResponse } from '../../Models/Generated/api';
import { getErrorCode } from '../../Services/ApiService';
import { useAskQuestionMutation } from '../../Stores/Assistant/AssistantApi';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import {
  assistantNoticeAccepted,
  selectHasAcceptedAssistantNotice,
} from '../../Stores/Session/SessionSlice';
import { useWriteGuard } from '../../Stores/Toast/useWriteGuard';
import { useStyles } from './AssistantScreenStyle';
import { Composer } from './Composer';
import { DeleteHistoryButton } from './DeleteHistoryButton';
import { MessageBubble } from './MessageBubble';
import { MessageList } from './MessageList';
import { Suggestions } from './Suggestions';
import { TypingIndicator } from './TypingIndicator';

const LIMIT_ERROR_CODES = ['question_limit_reached', 'assistant_capacity_reached'];

interface ChatProps {
  conversation: ConversationResponse;
  dataNotice: ReactElement;
}

export function Chat({ conversation, dataNotice }: ChatProps): ReactElement {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const checkWriteAccess = useWriteGuard();
  const hasAcceptedNotice = useAppSelector(selectHasAcceptedAssistantNotice);
  const [askQuestion, request] = useAskQuestionMutation();
  const [draft, setDraft] = useState('');
  const [unconfirmedQuestion, setUnconfirmedQuestion] = useState<string | null>(null);
  const { messages, isAvailable, remainingQuestionCount } = conversation;

  function sendQuestion(question: string): void {
    // A suggestion or a retry leaves other typed text in the field.
    setDraft(text => (text.trim() === question ? '' : text));
    askQuestion({ question });
  }

  function submitQuestion(question: string): void {
    if (!checkWriteAccess()) {
      return;
    }
    if (hasAcceptedNotice) {
      sendQuestion(question);
    } else {
      setUnconfirmedQuestion(question);
    }
  }

  function acceptNotice(question: string): void {
    dispatch(assistantNoticeAccepted());
    setUnconfirmedQuestion(null);
    sendQuestion(question);
  }

  const pendingQuestion = request.isSuccess ? undefined : request.originalArgs?.question;
  const pendingExchange = pendingQuestion ? (
    <PendingExchange
      question={pendingQuestion}
      error={request.error}
      onRetry={() => sendQuestion(pendingQuestion)}
    />
  ) : null;

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
      <View style={styles.statusRow}>
        <AppText
          variant="secondary"
          color="textSecondary"
          maxFontSizeMultiplier={CONTROLS_FONT_SCALE}
          style={styles.fill}
        >
          {t('remaining', { count: remainingQuestionCount })}
        </AppText>
        <DeleteHistoryButton isDisabled={messages.length === 0} />
      </View>
      {messages.length > 0 || pendingExchange ? (
        <MessageList
          messages={messages}
          pendingExchange={pendingExchange}
          latestRequestId={request.requestId}
        />
      ) : (
        <Suggestions onSelect={submitQuestion} />
      )}
      <FontScaleLimitContext value={CONTROLS_FONT_SCALE}>
        <View style={styles.composer}>
          {!pendingExchange && dataNotice}
          {isAvailable ? (
            <Composer
              draft={draft}
              isSending={request.isLoading}
              onChangeDraft={setDraft}
              onSend={() => submitQuestion(draft.trim())}
            />
          ) : (
            <Notice message={t('errors.assistant_unavailable')} />
          )}
          <AppText variant="caption" color="textSecondary" align="center">
            {t('disclaimer')}
          </AppText>
        </View>
      </FontScaleLimitContext>
      <ConfirmSheet
        isVisible={unconfirmedQuestion !== null}
        title={t('notice.title')}
        message={t('notice.message')}
        confirmLabel={t('notice.confirm')}
        onConfirm={() => unconfirmedQuestion && acceptNotice(unconfirmedQuestion)}
        onCancel={() => setUnconfirmedQuestion(null)}
      />
    </KeyboardAvoidingView>
  );
}

interface PendingExchangeProps {
  question: string;
  error: unknown;
  onRetry: () => void;
}

function PendingExchange({ question, error, onRetry }: PendingExchangeProps): ReactElement {
  const { t } = useTranslation();
  const message = getErrorMessage(error, 'assistant');
  const failureNotice = LIMIT_ERROR_CODES.includes(getErrorCode(error)) ? (
    <Notice icon="timer-sand" message={message} />
  ) : (
    <Notice
      tone="danger"
      icon="alert-outline"
      message={message}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
  return (
    <View style={useStyles().messageGroup}>
      <MessageBubble author="user" text={question} />
      {error ? failureNotice : <TypingIndicator />}
    </View>
  );
}
