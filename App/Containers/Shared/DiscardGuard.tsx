import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../Components/ConfirmSheet';

/** Asks before the user leaves a screen while `hasUnsavedInput` is true. */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setPendingAction(data.action));

  return (
    <ConfirmSheet
      isVisible={pendingAction !== null}
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onCancel={() => setPendingAction(null)}
      onConfirm={() => {
        setPendingAction(null);
        if (pendingAction) {
          navigation.dispatch(pendingAction);
        }
      }}
    />
  );
}
