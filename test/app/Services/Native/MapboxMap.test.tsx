import '@rnmapbox/maps/setup-jest';

import { Camera, FillLayer, MapView, ShapeSource } from '@rnmapbox/maps';
import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { NativeModules } from 'react-native';

import { createGtsFill, STANDARD_GTS_RANGE } from '../../../../App/Components/Map/ColorScales';
import { COVERAGE_CAMERA, CoverageMap } from '../../../../App/Components/Map/CoverageMap';
import { i18n } from '../../../../App/Localization';
import { createMapboxMap } from '../../../../App/Services/Native/MapboxMap';
import { ServicesContext } from '../../../../App/Services/Services';
import { emitLayoutEvents } from '../../emitLayoutEvents';

const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule;
const frames = [[100], [120]];

function createMap(services, frameIndex, onPress = () => {}) {
  const heatmap = {
    frames,
    fillColor: createGtsFill(frameIndex, STANDARD_GTS_RANGE),
    isHatched: false,
  };
  return (
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={services}>
        <CoverageMap
          heatmap={heatmap}
          markers={[]}
          camera={COVERAGE_CAMERA}
          padding={{ top: 0, bottom: 0 }}
          onPress={onPress}
        />
      </ServicesContext>
    </I18nextProvider>
  );
}

async function renderMap(onPress?, services = { MapView: createMapboxMap('pk.test') }) {
  render(createMap(services, 0, onPress));
  await emitLayoutEvents();
  return { services, mapView: screen.UNSAFE_getByType(MapView) };
}

beforeEach(() => {
  jest.clearAllMocks();
  setAccessToken.mockResolvedValue('pk.test');
});

test('a build without a token explains that and never calls Mapbox', () => {
  render(createMap({ MapView: createMapboxMap('') }, 0));

  expect(screen.getByText(i18n.t('map:noToken.title'))).toBeOnTheScreen();
  expect(setAccessToken).not.toHaveBeenCalled();
});

test('the map is not mounted before the token is set', async () => {
  setAccessToken.mockReturnValue(new Promise(() => {}));

  render(createMap({ MapView: createMapboxMap('pk.test') }, 0));
  await emitLayoutEvents();

  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

test('telemetry is switched off', async () => {
  await renderMap();

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('a second map does not configure Mapbox again', async () => {
  const { services } = await renderMap();

  await renderMap(undefined, services);

  expect(setTelemetryEnabled).toHaveBeenCalledTimes(1);
});

test('the camera starts at the centre and zoom that fit the bounds into the view', async () => {
  await renderMap();

  expect(screen.UNSAFE_getByType(Camera).props.defaultSettings).toMatchObject({
    centerCoordinate: [expect.closeTo(11.55), expect.closeTo(50.68)],
    zoomLevel: expect.closeTo(4.54),
  });
});

test('the camera is applied again when the style has loaded', async () => {
  const { mapView } = await renderMap();

  await act(async () => mapView.props.onDidFinishLoadingStyle());

  expect(NativeModules.RNMBXCameraModule.updateCameraStop.mock.lastCall[1]).toMatchObject({
    zoom: expect.closeTo(4.54),
  });
});

test('a press reports its latitude and longitude', async () => {
  const onPress = jest.fn();
  const { mapView } = await renderMap(onPress);

  mapView.props.onPress({ type: 'Feature', geometry: { type: 'Point', coordinates: [9.5, 51.3] } });

  expect(onPress).toHaveBeenCalledWith({ lat: 51.3, lon: 9.5 });
});

test('another frame changes the fill without serializing a source again', async () => {
  const { services } = await renderMap();
  const renderSource = jest.spyOn(ShapeSource.prototype, 'render');

  screen.rerender(createMap(services, 1));

  const cellLayer = screen.UNSAFE_getAllByType(FillLayer).find(layer => layer.props.id === 'cells');
  expect(cellLayer.props.style.fillColor[1]).toEqual(['has', 'v1']);
  expect(renderSource).not.toHaveBeenCalled();
});
