import { useTranslation } from 'react-i18next';

import type { SharedFile } from '../../Services/DeviceServices';
import { useServices } from '../../Services/Services';
import { useAppDispatch } from '../Hooks';
import { toastShown } from './ToastSlice';

/** Returns a function that opens the share sheet and reports a failure as a toast. */
export function useFileSharing(): (file: SharedFile) => Promise<void> {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const dispatch = useAppDispatch();
  return file =>
    sharing.shareFile(file).catch(() => {
      dispatch(toastShown({ kind: 'error', message: t('errors.share_failed') }));
    });
}
