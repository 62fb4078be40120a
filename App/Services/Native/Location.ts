import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { type GeoCoordinates } from 'react-native-geolocation-service';

import type { DevicePosition, LocationService, PermissionStatus } from '../DeviceServices';
import { loadPromptResult, savePromptResult } from './PromptResults';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;

const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 20_000, maximumAge: 60_000 };
const MAXIMUM_ELEVATION_ERROR_M = 50;
// Android measures altitude from the WGS 84 ellipsoid, which is about 47 m below sea level in
// Germany, Austria and Switzerland.
const GEOID_HEIGHT_M = 47;

async function getPermission(): Promise<PermissionStatus> {
  const wasDenied = (await loadPromptResult('location')) === 'denied';
  if (Platform.OS === 'ios') {
    // After a denial, a request shows no prompt and reports a change made in the system settings.
    // An earlier grant may have expired ("Allow Once"), so it counts as undetermined.
    return wasDenied ? requestPermission() : 'undetermined';
  }
  if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) {
    return 'granted';
  }
  return wasDenied ? 'denied' : 'undetermined';
}

async function requestPermission(): Promise<PermissionStatus> {
  const isGranted =
    Platform.OS === 'ios'
      ? (await Geolocation.requestAuthorization('whenInUse')) === 'granted'
      : await requestAndroidPermission();
  const status = isGranted ? 'granted' : 'denied';
  await savePromptResult('location', status);
  return status;
}

/** Android 12 ignores a request for the precise location without the approximate one. */
async function requestAndroidPermission(): Promise<boolean> {
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  return results[ACCESS_COARSE_LOCATION] === PermissionsAndroid.RESULTS.GRANTED;
}

function getCurrentPosition(): Promise<DevicePosition> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ lat: coords.latitude, lon: coords.longitude, elevationM: getElevation(coords) }),
      error => reject(new Error(`getCurrentPosition failed with code ${error.code}.`)),
      POSITION_OPTIONS,
    );
  });
}

function getElevation({ altitude, altitudeAccuracy }: GeoCoordinates): number | null {
  // Without a measured altitude, Android reports an accuracy of 0 and iOS a negative one.
  const errorM = altitudeAccuracy ?? 0;
  if (altitude === null || errorM <= 0 || errorM > MAXIMUM_ELEVATION_ERROR_M) {
    return null;
  }
  return Math.round(Platform.OS === 'android' ? altitude - GEOID_HEIGHT_M : altitude);
}

export const location: LocationService = { getPermission, requestPermission, getCurrentPosition };
