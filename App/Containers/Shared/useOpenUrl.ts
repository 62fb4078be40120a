import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAppDispatch } from '../../Stores/Hooks';
import { toastShown } from '../../Stores/Toast/ToastSlice';

/** Returns a function that opens a URL in another app, or says that none handles it. */
export function useOpenUrl(): (url: string) => Promise<unknown> {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  return url =>
    Linking.openURL(url).catch(() =>
      dispatch(toastShown({ kind: 'error', message: t('linkFailed') })),
    );
}
