import { readConfiguration } from '../../Config/Configuration';
import type { Services } from '../Services';
import { backgroundTasks } from './BackgroundTasks';
import { readDeviceInfo } from './DeviceInfo';
import { location } from './Location';
import { createMapboxMap } from './MapboxMap';
import { createNotifications } from './Notifications';
import { secureStorage } from './SecureStorage';
import { sharing } from './Sharing';
import NativeHomeWidget from './Specs/NativeHomeWidget';

export function createNativeServices(): Services {
  const { apiBaseUrl, mapboxAccessToken } = readConfiguration();
  return {
    apiBaseUrl,
    MapView: createMapboxMap(mapboxAccessToken),
    location,
    notifications: createNotifications(),
    secureStorage,
    deviceInfo: readDeviceInfo(),
    backgroundTasks,
    widget: NativeHomeWidget,
    sharing,
  };
}
