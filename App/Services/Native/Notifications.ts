import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { i18n } from '../../Localization';
import { lightColors } from '../../Theme';
import type { LocalNotification, NotificationService, PermissionStatus } from '../DeviceServices';
import { createTapSource } from './NotificationTaps';
import { loadPromptResult, savePromptResult } from './PromptResults';

const CHANNEL_ID = 'alerts';
const FIRST_ANDROID_API_LEVEL_WITH_PROMPT = 33;

async function getPermission(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return (await isAndroidPromptPending()) ? 'undetermined' : 'denied';
  }
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
}

async function isAndroidPromptPending(): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= FIRST_ANDROID_API_LEVEL_WITH_PROMPT &&
    (await loadPromptResult('notifications')) === 'undetermined'
  );
}

async function requestPermission(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.requestPermission({ badge: false, carPlay: false });
  const isDenied = authorizationStatus === AuthorizationStatus.DENIED;
  await savePromptResult('notifications', isDenied ? 'denied' : 'granted');
  return getPermission();
}

async function show({ id, title, body, apiaryId }: LocalNotification): Promise<void> {
  // For an existing channel, this only updates the name to the current language.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('tabs.alerts'),
    // A lower importance shows no banner, and an app cannot raise it later.
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: apiaryId === null ? {} : { apiaryId },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: lightColors.primaryStrong,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
    },
    ios: { sound: 'default' },
  });
}

/** Notifee parses texts as HTML on Android, and they contain apiary names. */
function encodeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

/** Call this while the bundle loads: notifee requires its background handler that early. */
export function createNotifications(): NotificationService {
  return {
    getPermission,
    requestPermission,
    openSettings: () => Linking.openSettings(),
    show,
    subscribeToTaps: createTapSource(),
  };
}
