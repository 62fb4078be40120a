import type {
  DevicePosition,
  LocalNotification,
  PermissionStatus,
  SharedFile,
  WidgetEntry,
} from '../../App/Services/DeviceServices';
import type { Services } from '../../App/Services/Services';

/** What the fake phone answers and what it has received. Tests read and change it. */
export interface FakeDevice {
  locationPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** The answer to a permission prompt. */
  promptResult: PermissionStatus;
  /** `null` makes `getCurrentPosition` reject. */
  position: DevicePosition | null;
  shownNotifications: LocalNotification[];
  sharedFiles: SharedFile[];
  widgetSnapshot: readonly WidgetEntry[];
  tapNotification: (apiaryId: string | null) => void;
  runBackgroundTask: () => Promise<void>;
}

export function createFakeDevice(): FakeDevice {
  return {
    locationPermission: 'undetermined',
    notificationPermission: 'undetermined',
    promptResult: 'granted',
    position: { lat: 51.3127, lon: 9.4797, elevationM: 167 },
    shownNotifications: [],
    sharedFiles: [],
    widgetSnapshot: [],
    tapNotification: () => {},
    runBackgroundTask: async () => {},
  };
}

function createPermissionMethods(
  device: FakeDevice,
  key: 'locationPermission' | 'notificationPermission',
): Pick<Services['location'], 'getPermission' | 'requestPermission'> {
  return {
    getPermission: async () => device[key],
    requestPermission: async () => {
      if (device[key] === 'undetermined') {
        device[key] = device.promptResult;
      }
      return device[key];
    },
  };
}

export function createFakeServices(device: FakeDevice = createFakeDevice()): Services {
  const secrets = new Map<string, string>();
  return {
    apiBaseUrl: '/api',
    MapView: null,
    deviceInfo: { appVersion: '1.0.0 (preview)', platform: 'android' },
    location: {
      ...createPermissionMethods(device, 'locationPermission'),
      getCurrentPosition: async () =>
        device.position ?? Promise.reject(new Error('No position is available.')),
    },
    notifications: {
      ...createPermissionMethods(device, 'notificationPermission'),
      openSettings: async () => {},
      show: async notification => {
        device.shownNotifications.push(notification);
      },
      subscribeToTaps: listener => {
        device.tapNotification = listener;
        return () => (device.tapNotification = () => {});
      },
    },
    secureStorage: {
      read: async name => secrets.get(name) ?? null,
      write: async (name, value) => {
        secrets.set(name, value);
      },
      remove: async name => {
        secrets.delete(name);
      },
    },
    backgroundTasks: {
      schedule: async task => {
        device.runBackgroundTask = task;
      },
    },
    widget: {
      setSnapshot: async entries => {
        device.widgetSnapshot = entries;
      },
    },
    sharing: {
      shareFile: async file => {
        device.sharedFiles.push(file);
      },
    },
  };
}
