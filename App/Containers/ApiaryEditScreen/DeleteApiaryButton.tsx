import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Button';
import { ConfirmSheet } from '../../Components/ConfirmSheet';
import { getErrorMessage } from '../../Helpers/ErrorMessages';
import type { ApiaryResponse } from '../../Models/Generated/api';
import { useDeleteApiaryMutation } from '../../Stores/Apiaries/ApiariesApi';
import { useWriteGuard } from '../../Stores/Toast/useWriteGuard';

export function DeleteApiaryButton({
  apiary,
  onDeleted,
}: {
  apiary: ApiaryResponse;
  onDeleted: () => void;
}): ReactElement {
  const { t } = useTranslation(['apiaries', 'common']);
  const checkWriteAccess = useWriteGuard();
  const [deleteApiary, { error, isLoading }] = useDeleteApiaryMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const result = await deleteApiary(apiary.id);
    if (!result.error) {
      setIsConfirming(false);
      onDeleted();
    }
  }

  return (
    <>
      <Button
        variant="danger"
        icon="delete-outline"
        label={t('edit.delete')}
        onPress={() => setIsConfirming(checkWriteAccess())}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        isLoading={isLoading}
        title={t('edit.deleteTitle', { name: apiary.name })}
        message={t('edit.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        errorMessage={error && getErrorMessage(error, 'apiaries')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
