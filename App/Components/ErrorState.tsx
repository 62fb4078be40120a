import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../Helpers/ErrorMessages';
import { getErrorCode } from '../Services/ApiService';
import { EmptyState } from './EmptyState';

/** Replaces content whose query failed and that has no cached data. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isOffline = getErrorCode(error) === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-outline'}
      title={t(isOffline ? 'offlineTitle' : 'errorTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
