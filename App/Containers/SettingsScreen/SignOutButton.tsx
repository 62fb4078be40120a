import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Button';
import { ConfirmSheet } from '../../Components/ConfirmSheet';
import { signOut } from '../../Stores/Account/AccountThunks';
import { useAppDispatch } from '../../Stores/Hooks';
import { styles } from './SettingsScreenStyle';

export function SignOutButton({ isDemo }: { isDemo: boolean }): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function endSession(): Promise<void> {
    setIsSigningOut(true);
    await dispatch(signOut());
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="logout"
        label={t(isDemo ? 'settings.leaveDemo' : 'settings.signOut')}
        style={styles.signOutButton}
        onPress={isDemo ? endSession : () => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isLoading={isSigningOut}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        onConfirm={endSession}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
