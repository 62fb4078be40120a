import { createContext, useContext } from 'react';

import type {
  BackgroundTaskService,
  DeviceInfo,
  LocationService,
  NotificationService,
  SecureStorage,
  SharingService,
  WidgetService,
} from './DeviceServices';
import type { MapViewComponent } from './MapService';

export interface Services {
  apiBaseUrl: string;
  /** `null` in a build without a Mapbox access token. */
  MapView: MapViewComponent | null;
  location: LocationService;
  notifications: NotificationService;
  secureStorage: SecureStorage;
  deviceInfo: DeviceInfo;
  backgroundTasks: BackgroundTaskService;
  widget: WidgetService;
  sharing: SharingService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesContext provider.');
  }
  return services;
}
