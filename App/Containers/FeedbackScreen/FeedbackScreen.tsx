import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Button';
import { EmptyState } from '../../Components/EmptyState';
import { FormTextField } from '../../Components/FormTextField';
import { Screen } from '../../Components/Screen';
import { useFormatter } from '../../Helpers/Formatter';
import { useServices } from '../../Services/Services';
import { useSendFeedbackMutation } from '../../Stores/Account/AccountApi';
import { feedbackSchema, MAXIMUM_FEEDBACK_LENGTH } from '../../Stores/Account/AccountForms';
import { useWriteGuard } from '../../Stores/Toast/useWriteGuard';
import { AccountErrorNotice } from '../Shared/AccountErrorNotice';
import { DiscardGuard } from '../Shared/DiscardGuard';
import { ScreenIntro } from '../Shared/ScreenIntro';

export function FeedbackScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const { appVersion } = useServices().deviceInfo;
  const checkWriteAccess = useWriteGuard();
  const [sendFeedback, feedback] = useSendFeedbackMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(feedbackSchema),
    defaultValues: { text: '' },
  });
  const textLength = useWatch({ control, name: 'text' }).trim().length;

  const submitFeedback = handleSubmit(async ({ text }) => {
    if (checkWriteAccess()) {
      await sendFeedback({ text, appVersion });
    }
  });

  if (feedback.isSuccess) {
    return (
      <Screen title={t('feedback.title')}>
        <EmptyState
          icon="check"
          title={t('feedback.sentTitle')}
          message={t('feedback.sentMessage')}
          action={{ label: t('common:actions.done'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('feedback.title')}>
      <ScreenIntro
        icon="message-text-outline"
        heading={t('feedback.heading')}
        message={t('feedback.message', { version: appVersion })}
      />
      <FormTextField
        control={control}
        name="text"
        multiline
        label={t('feedback.label')}
        hint={t('feedback.counter', {
          length: formatNumber(textLength),
          maximum: formatNumber(MAXIMUM_FEEDBACK_LENGTH),
        })}
      />
      <AccountErrorNotice error={feedback.error} />
      <Button
        label={t('feedback.submit')}
        isLoading={feedback.isLoading}
        onPress={submitFeedback}
      />
      <DiscardGuard hasUnsavedInput={textLength > 0} />
    </Screen>
  );
}
