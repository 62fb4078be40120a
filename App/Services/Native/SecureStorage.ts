import * as Keychain from 'react-native-keychain';

import type { SecureStorage } from '../DeviceServices';

export const secureStorage: SecureStorage = {
  async read(name) {
    const credentials = await Keychain.getGenericPassword({ service: name });
    return credentials ? credentials.password : null;
  },

  async write(name, value) {
    // The background task reads the secrets while the phone is locked.
    const result = await Keychain.setGenericPassword(name, value, {
      service: name,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store ${name}.`);
    }
  },

  async remove(name) {
    await Keychain.resetGenericPassword({ service: name });
  },
};
