import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../Components/ConfirmSheet';
import { IconButton } from '../../Components/IconButton';
import { getErrorMessage } from '../../Helpers/ErrorMessages';
import { useDeleteConversationMutation } from '../../Stores/Assistant/AssistantApi';
import { useWriteGuard } from '../../Stores/Toast/useWriteGuard';

export function DeleteHistoryButton({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const checkWriteAccess = useWriteGuard();
  const [deleteConversation, deletion] = useDeleteConversationMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    setIsConfirming(false);
    deletion.reset();
  }

  async function deleteHistory(): Promise<void> {
    const { error } = await deleteConversation();
    if (!error) {
      closeSheet();
    }
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        size={22}
        color="textSecondary"
        label={t('deleteHistory.action')}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(checkWriteAccess())}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('deleteHistory.title')}
        message={t('deleteHistory.message')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        isLoading={deletion.isLoading}
        errorMessage={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={deleteHistory}
        onCancel={closeSheet}
      />
    </>
  );
}
