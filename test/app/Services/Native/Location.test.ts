import type { LocationService } from '../../../../App/Services/DeviceServices';
import { EMITTER_METHODS, startPhone } from './fakePhone';

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';

function loadAdapter(platform: 'ios' | 'android') {
  const native = {
    ...EMITTER_METHODS,
    requestAuthorization: jest.fn(),
    getCurrentPosition: jest.fn(),
  };
  const { PermissionsAndroid } = startPhone(platform, { RNFusedLocation: native });
  const check = jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  const requestMultiple: jest.SpyInstance = jest.spyOn(PermissionsAndroid, 'requestMultiple');
  const location: LocationService = require('../../../../App/Services/Native/Location').location;
  return { location, native, check, requestMultiple };
}

describe('permission on iOS', () => {
  test('is read without showing the prompt', async () => {
    const { location, native } = loadAdapter('ios');

    expect(await location.getPermission()).toBe('undetermined');
    expect(native.requestAuthorization).not.toHaveBeenCalled();
  });

  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
    ['disabled', 'denied'],
  ])('a when-in-use request answered with %s is %s', async (answer, expected) => {
    const { location, native } = loadAdapter('ios');
    native.requestAuthorization.mockResolvedValue(answer);

    expect(await location.requestPermission()).toBe(expected);
    expect(native.requestAuthorization).toHaveBeenCalledWith('whenInUse');
  });

  test('follows the system settings after a denial', async () => {
    const { location, native } = loadAdapter('ios');
    native.requestAuthorization.mockResolvedValueOnce('denied').mockResolvedValue('granted');
    await location.requestPermission();

    expect(await location.getPermission()).toBe('granted');
  });
});

describe('permission on Android', () => {
  test('is undetermined before the first prompt', async () => {
    const { location } = loadAdapter('android');

    expect(await location.getPermission()).toBe('undetermined');
  });

  test('is granted when the system says so', async () => {
    const { location, check } = loadAdapter('android');
    check.mockResolvedValue(true);

    expect(await location.getPermission()).toBe('granted');
  });

  test('accepts the approximate location', async () => {
    const { location, requestMultiple } = loadAdapter('android');
    requestMultiple.mockResolvedValue({ [COARSE]: 'granted', [FINE]: 'denied' });

    expect(await location.requestPermission()).toBe('granted');
    expect(requestMultiple).toHaveBeenCalledWith([COARSE, FINE]);
  });

  test.each(['denied', 'never_ask_again'])('stays denied after the answer %s', async answer => {
    const { location, requestMultiple } = loadAdapter('android');
    requestMultiple.mockResolvedValue({ [COARSE]: answer, [FINE]: answer });
    await location.requestPermission();

    expect(await location.getPermission()).toBe('denied');
  });
});

describe('getCurrentPosition', () => {
  test.each([
    ['ios', 167.4, 8, 167],
    ['android', 214.4, 8, 167],
    ['ios', 0, -1, null],
    ['android', 0, 0, null],
    ['android', 214.4, undefined, null],
    ['ios', 167.4, 120, null],
  ] as const)(
    'on %s, altitude %s with accuracy %s is elevation %s',
    async (platform, altitude, altitudeAccuracy, elevationM) => {
      const { location, native } = loadAdapter(platform);
      native.getCurrentPosition.mockImplementation((_options, onSuccess) =>
        onSuccess({ coords: { latitude: 51.3, longitude: 9.5, altitude, altitudeAccuracy } }),
      );

      expect(await location.getCurrentPosition()).toEqual({ lat: 51.3, lon: 9.5, elevationM });
    },
  );

  test('rejects when the library reports a timeout', async () => {
    const { location, native } = loadAdapter('android');
    native.getCurrentPosition.mockImplementation((_options, _onSuccess, onError) =>
      onError({ code: 3, message: 'Location request timed out.' }),
    );

    await expect(location.getCurrentPosition()).rejects.toThrow('failed with code 3');
  });
});
