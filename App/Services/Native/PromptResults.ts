/**
 * The result of each permission's latest prompt. Android reports a permission that was never
 * requested and a denied one alike, and the location library cannot query iOS without a prompt.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PermissionStatus } from '../DeviceServices';

type PermissionName = 'location' | 'notifications';

export async function loadPromptResult(name: PermissionName): Promise<PermissionStatus> {
  const result = await AsyncStorage.getItem(`permission:${name}`);
  return result === 'granted' || result === 'denied' ? result : 'undetermined';
}

export function savePromptResult(name: PermissionName, result: PermissionStatus): Promise<void> {
  return AsyncStorage.setItem(`permission:${name}`, result);
}
