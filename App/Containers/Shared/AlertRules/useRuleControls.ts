import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { setRuleEnabled, toggleRuleChannel } from '../../../Helpers/AlertRules';
import type { AlertRuleUpdate } from '../../../Models/Generated/api';
import { useAppDispatch, useAppSelector } from '../../../Stores/Hooks';
import { usePushPermission } from '../../../Stores/Push/usePushPermission';
import { selectUser } from '../../../Stores/Session/SessionSlice';
import { toastShown } from '../../../Stores/Toast/ToastSlice';
import { useWriteGuard } from '../../../Stores/Toast/useWriteGuard';
import type { RuleControls } from './RuleRow';

/** Returns the rows' handlers. Adding a channel first checks what that channel requires. */
export function useRuleControls(
  saveRules: (updates: AlertRuleUpdate[]) => unknown,
  setIsVerificationPromptVisible: (isVisible: boolean) => void,
): RuleControls {
  const { t } = useTranslation('alerts');
  const dispatch = useAppDispatch();
  const checkWriteAccess = useWriteGuard();
  const { permission, requestPermission } = usePushPermission();
  const isEmailVerified = useAppSelector(state => selectUser(state)?.emailVerified);

  return useMemo(
    () => ({
      isPushDenied: permission === 'denied',
      onEnabledChange(rule, enabled) {
        if (checkWriteAccess()) {
          saveRules([setRuleEnabled(rule, enabled)]);
        }
      },
      async onChannelPress(rule, channel) {
        if (!checkWriteAccess()) {
          return;
        }
        const addedChannel = rule.channels.includes(channel) ? null : channel;
        if (addedChannel === 'email' && !isEmailVerified) {
          setIsVerificationPromptVisible(true);
        } else if (
          addedChannel === 'push' &&
          permission !== 'granted' &&
          (await requestPermission()) !== 'granted'
        ) {
          dispatch(toastShown({ kind: 'error', message: t('push.denied') }));
        } else {
          saveRules([toggleRuleChannel(rule, channel)]);
        }
      },
    }),
    [
      checkWriteAccess,
      dispatch,
      isEmailVerified,
      permission,
      requestPermission,
      saveRules,
      setIsVerificationPromptVisible,
      t,
    ],
  );
}
