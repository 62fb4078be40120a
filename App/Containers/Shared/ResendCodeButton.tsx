import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../Components/AppText';
import { Button } from '../../Components/Button';
import { getErrorMessage } from '../../Helpers/ErrorMessages';
import { useAppDispatch } from '../../Stores/Hooks';
import { toastShown } from '../../Stores/Toast/ToastSlice';

export function ResendCodeButton({
  sendCode,
}: {
  sendCode: () => Promise<{ error?: unknown }>;
}): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const [isSending, setIsSending] = useState(false);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    const { error } = await sendCode();
    setIsSending(false);
    dispatch(
      toastShown(
        error
          ? { kind: 'error', message: getErrorMessage(error, 'account') }
          : { kind: 'success', message: t('code.resent') },
      ),
    );
  }

  return (
    <>
      <Button variant="text" label={t('code.resend')} isLoading={isSending} onPress={resendCode} />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('code.hint')}
      </AppText>
    </>
  );
}
