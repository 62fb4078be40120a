import { startPhone } from '../Services/Native/fakePhone';

function readConfigurationFrom(config: Record<string, string>) {
  startPhone('android', { RNCConfigModule: { getConfig: () => ({ config }) } });
  return require('../../../App/Config/Configuration').readConfiguration();
}

test('reads the API address without its trailing slash, and the token', () => {
  const configuration = readConfigurationFrom({
    API_BASE_URL: 'https://api.example.org/',
    MAPBOX_ACCESS_TOKEN: 'pk.example',
  });

  expect(configuration).toEqual({
    apiBaseUrl: 'https://api.example.org',
    mapboxAccessToken: 'pk.example',
  });
});

test('treats an empty token as missing', () => {
  const configuration = readConfigurationFrom({
    API_BASE_URL: 'http://localhost:8000',
    MAPBOX_ACCESS_TOKEN: '',
  });

  expect(configuration.mapboxAccessToken).toBeNull();
});

test('names the missing API address', () => {
  expect(() => readConfigurationFrom({})).toThrow('API_BASE_URL is not set');
});
