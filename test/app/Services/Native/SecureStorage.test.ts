import type { SecureStorage } from '../../../../App/Services/DeviceServices';
import { startPhone } from './fakePhone';

function loadAdapter() {
  const native = {
    setGenericPasswordForOptions: jest.fn().mockResolvedValue({ service: 'accessToken' }),
    getGenericPasswordForOptions: jest.fn().mockResolvedValue(false),
    resetGenericPasswordForOptions: jest.fn().mockResolvedValue(true),
  };
  startPhone('ios', { RNKeychainManager: native });
  const storage: SecureStorage =
    require('../../../../App/Services/Native/SecureStorage').secureStorage;
  return { storage, native };
}

test('write stores a secret that is readable while the phone is locked', async () => {
  const { storage, native } = loadAdapter();

  await storage.write('accessToken', 'secret');

  expect(native.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: 'accessToken',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'accessToken',
    'secret',
  );
});

test('write rejects when the keychain stores nothing', async () => {
  const { storage, native } = loadAdapter();
  native.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(storage.write('accessToken', 'secret')).rejects.toThrow('did not store');
});

test('read returns the secret of the named service', async () => {
  const { storage, native } = loadAdapter();
  native.getGenericPasswordForOptions.mockImplementation(async ({ service }) => ({
    password: `secret of ${service}`,
  }));

  expect(await storage.read('deviceToken')).toBe('secret of deviceToken');
});

test('read returns null for a missing secret', async () => {
  const { storage } = loadAdapter();

  expect(await storage.read('accessToken')).toBeNull();
});

test('read rejects when the keychain is unavailable', async () => {
  const { storage, native } = loadAdapter();
  native.getGenericPasswordForOptions.mockRejectedValue(new Error('Interaction is not allowed.'));

  await expect(storage.read('accessToken')).rejects.toThrow('not allowed');
});

test('remove resets the named service only', async () => {
  const { storage, native } = loadAdapter();

  await storage.remove('deviceToken');

  expect(native.resetGenericPasswordForOptions.mock.calls).toEqual([[{ service: 'deviceToken' }]]);
});
