import { sendApiRequest } from '../../Services/ApiService';
import type { StartListening } from '../CreateStore';
import { selectAccessToken, signedOut } from '../Session/SessionSlice';

export function registerPushListeners(startListening: StartListening): void {
  startListening({
    actionCreator: signedOut,
    effect: async (_, { extra: { apiBaseUrl, secureStorage }, getOriginalState }) => {
      const accessToken = selectAccessToken(getOriginalState());
      const token = await secureStorage.read('deviceToken');
      if (token === null) {
        return;
      }
      await secureStorage.remove('deviceToken');
      // If this request fails, the device still fetches nothing, and its pushes expire.
      await Promise.allSettled([
        sendApiRequest(apiBaseUrl, accessToken, { url: `/devices/${token}`, method: 'DELETE' }),
      ]);
    },
  });
}
