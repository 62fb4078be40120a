import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../Components/Notice';
import { useServices } from '../../../Services/Services';
import { useAppSelector } from '../../../Stores/Hooks';
import { usePushPermission } from '../../../Stores/Push/usePushPermission';
import { selectIsDemo } from '../../../Stores/Session/SessionSlice';

/** Says that push is blocked, or asks for the permission when a rule already uses push. */
export function PushNotice({ hasPushRule }: { hasPushRule: boolean }): ReactElement | null {
  const { t } = useTranslation('alerts');
  const { notifications } = useServices();
  const { permission, requestPermission } = usePushPermission();
  const isDemo = useAppSelector(selectIsDemo);

  if (permission === 'denied') {
    const action = { label: t('push.openSettings'), onPress: () => notifications.openSettings() };
    return <Notice icon="bell-off-outline" message={t('push.denied')} action={action} />;
  }
  if (permission === 'undetermined' && hasPushRule && !isDemo) {
    const action = { label: t('push.allow'), onPress: requestPermission };
    return <Notice icon="bell-outline" message={t('push.undetermined')} action={action} />;
  }
  return null;
}
