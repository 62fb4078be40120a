import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../Helpers/ErrorMessages';
import type { Channel, UserResponse } from '../../Models/Generated/api';
import { useUpdateAccountMutation } from '../../Stores/Account/AccountApi';
import { useAppDispatch } from '../../Stores/Hooks';
import { usePushPermission } from '../../Stores/Push/usePushPermission';
import { toastShown } from '../../Stores/Toast/ToastSlice';
import { useWriteGuard } from '../../Stores/Toast/useWriteGuard';
import { ChoiceRow } from './ChoiceRow';

const CHANNELS: Channel[] = ['push', 'email', 'inapp'];

export function DefaultChannelRow({ user }: { user: UserResponse }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const { requestPermission } = usePushPermission();
  const checkWriteAccess = useWriteGuard();
  const [updateAccount, update] = useUpdateAccountMutation();
  const pendingChannel = update.isLoading ? update.originalArgs?.defaultChannel : null;

  async function saveChannel(defaultChannel: Channel): Promise<void> {
    if (!checkWriteAccess()) {
      return;
    }
    if (defaultChannel === 'push' && (await requestPermission()) !== 'granted') {
      dispatch(toastShown({ kind: 'error', message: t('settings.pushDenied') }));
      return;
    }
    const { error } = await updateAccount({ defaultChannel });
    if (error) {
      dispatch(toastShown({ kind: 'error', message: getErrorMessage(error, 'account') }));
    }
  }

  return (
    <ChoiceRow
      icon="bell-outline"
      title={t('settings.defaultChannel')}
      sheetTitle={t('settings.defaultChannelTitle')}
      values={CHANNELS}
      selectedValue={pendingChannel ?? user.defaultChannel}
      getLabel={channel => t(`common:channels.${channel}`)}
      onSelect={saveChannel}
    />
  );
}
