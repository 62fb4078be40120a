/** The interfaces to the phone. An entry point passes their implementations to the app. */
import type { WidgetEntry } from './Native/Specs/NativeHomeWidget';

export type { WidgetEntry };
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
export type Unsubscribe = () => void;

export interface DevicePosition {
  lat: number;
  lon: number;
  elevationM: number | null;
}

export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects when no position is available. */
  getCurrentPosition(): Promise<DevicePosition>;
}

export interface LocalNotification {
  /** Showing the same `id` again replaces the notification. */
  id: string;
  title: string;
  body: string;
  apiaryId: string | null;
}

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Opens the system settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** Calls `listener` for each tapped notification, including one that launched the app. */
  subscribeToTaps(listener: (apiaryId: string | null) => void): Unsubscribe;
}

type SecretName = 'accessToken' | 'deviceToken';

export interface SecureStorage {
  read(name: SecretName): Promise<string | null>;
  write(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}

export interface DeviceInfo {
  appVersion: string;
  platform: 'ios' | 'android';
}

export interface BackgroundTaskService {
  /** Runs `task` whenever the operating system grants background time. */
  schedule(task: () => Promise<void>): Promise<void>;
}

export interface WidgetService {
  /** Replaces the widget's entries, which are sorted by `startsAt`. An empty array clears it. */
  setSnapshot(entries: readonly WidgetEntry[]): Promise<void>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface SharingService {
  /** Opens the share sheet. Resolves when the user cancels, too. */
  shareFile(file: SharedFile): Promise<void>;
}
