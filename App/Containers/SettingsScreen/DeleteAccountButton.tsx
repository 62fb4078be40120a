import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Button';
import { ConfirmSheet } from '../../Components/ConfirmSheet';
import { getErrorMessage } from '../../Helpers/ErrorMessages';
import { useDeleteAccountMutation } from '../../Stores/Account/AccountApi';
import { useAppDispatch } from '../../Stores/Hooks';
import { signedOut } from '../../Stores/Session/SessionSlice';
import { toastShown } from '../../Stores/Toast/ToastSlice';
import { useWriteGuard } from '../../Stores/Toast/useWriteGuard';

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const checkWriteAccess = useWriteGuard();
  const [deleteAccount, deletion] = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    deletion.reset();
    setIsConfirming(checkWriteAccess());
  }

  async function confirmDeletion(): Promise<void> {
    const { error } = await deleteAccount();
    if (!error) {
      dispatch(signedOut());
      dispatch(toastShown({ kind: 'success', message: t('settings.deleted') }));
    }
  }

  return (
    <>
      <Button
        variant="danger"
        icon="delete-outline"
        label={t('settings.delete')}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        isLoading={deletion.isLoading}
        title={t('settings.deleteTitle')}
        message={t('settings.deleteMessage')}
        confirmLabel={t('settings.deleteConfirm')}
        errorMessage={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
