import { Platform } from 'react-native';
import { getBuildNumber, getVersion } from 'react-native-device-info';

import type { DeviceInfo } from '../DeviceServices';

export function readDeviceInfo(): DeviceInfo {
  return {
    appVersion: `${getVersion()} (${getBuildNumber()})`,
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
  };
}
