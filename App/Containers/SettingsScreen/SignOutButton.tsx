import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Button';
import { ConfirmSheet } from '../../Components/ConfirmSheet';
import { useAppDispatch } from '../../Stores/Hooks';
import { signedOut } from '../../Stores/Session/SessionSlice';
import { styles } from './SettingsScreenStyle';

export function SignOutButton({ isDemo }: { isDemo: boolean }): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function signOut(): void {
    dispatch(signedOut());
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="logout"
        label={t(isDemo ? 'settings.leaveDemo' : 'settings.signOut')}
        style={styles.signOutButton}
        onPress={isDemo ? signOut : () => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
