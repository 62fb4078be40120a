import { getErrorMessage } from '../../Helpers/ErrorMessages';
import { i18n } from '../../Localization';
import { UNTRACKED } from '../Api/Api';
import type { AppThunk } from '../CreateStore';
import {
  accessTokenRefreshed,
  selectIsSignedIn,
  selectUser,
  userUpdated,
} from '../Session/SessionSlice';
import { selectLanguage } from '../Settings/SettingsSlice';
import { toastShown } from '../Toast/ToastSlice';
import { accountApi } from './AccountApi';

const { exportAccount, refreshToken, updateAccount } = accountApi.endpoints;

/** Extends the session and fetches the user. After a failure the stored session stays in use. */
export function refreshSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) {
      return;
    }
    const { data } = await dispatch(refreshToken.initiate(undefined, UNTRACKED));
    // Another user may have signed in while the request was pending.
    if (data && data.user.id === selectUser(getState())?.id) {
      dispatch(accessTokenRefreshed(data.accessToken));
      dispatch(userUpdated(data.user));
      await dispatch(uploadLanguage());
    }
  };
}

/** Makes mail and push follow the app's language. `refreshSession` repeats a failed upload. */
export function uploadLanguage(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const user = selectUser(getState());
    const locale = selectLanguage(getState());
    if (user && !user.isDemo && user.locale !== locale) {
      await dispatch(updateAccount.initiate({ locale }, UNTRACKED));
    }
  };
}

export function shareAccountExport(): AppThunk<Promise<void>> {
  return async (dispatch, _, { sharing }) => {
    try {
      const accountExport = await dispatch(exportAccount.initiate(undefined, UNTRACKED)).unwrap();
      await sharing.shareFile({
        fileName: i18n.t('settings.exportFileName', { ns: 'account' }),
        mimeType: 'application/json',
        content: JSON.stringify(accountExport, null, 2),
      });
    } catch (error) {
      dispatch(toastShown({ kind: 'error', message: getErrorMessage(error) }));
    }
  };
}
