import Config from 'react-native-config';

export interface Configuration {
  apiBaseUrl: string;
  mapboxAccessToken: string | null;
}

/** Reads the values that the build took from .env. */
export function readConfiguration(): Configuration {
  if (!Config.API_BASE_URL) {
    throw new Error('API_BASE_URL is not set. Copy .env.example to .env and rebuild the app.');
  }
  return {
    apiBaseUrl: Config.API_BASE_URL.replace(/\/+$/, ''),
    mapboxAccessToken: Config.MAPBOX_ACCESS_TOKEN || null,
  };
}
