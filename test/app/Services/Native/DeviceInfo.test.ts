import { EMITTER_METHODS, startPhone } from './fakePhone';

test.each(['ios', 'android'] as const)('reads the version and build number on %s', platform => {
  startPhone(platform, {
    RNDeviceInfo: { ...EMITTER_METHODS, appVersion: '1.2.0', buildNumber: '7' },
  });

  const deviceInfo = require('../../../../App/Services/Native/DeviceInfo').readDeviceInfo();

  expect(deviceInfo).toEqual({ appVersion: '1.2.0 (7)', platform });
});
