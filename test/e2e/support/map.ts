import { expect, type Locator, type Page } from '@playwright/test';

import type { Coordinates } from '../../../App/Services/MapService';
import type { PreviewMapElement } from '../../../dev/map/PreviewMap';

function getMapElement(page: Page): Locator {
  return page.getByTestId('map').filter({ visible: true }).last();
}

/** Returns the position of `coordinates` on the page. */
async function getScreenPoint(
  page: Page,
  coordinates: Coordinates,
): Promise<{ x: number; y: number }> {
  await waitForMap(page);
  return getMapElement(page).evaluate((element: PreviewMapElement, { lat, lon }) => {
    const { x, y } = element.map!.project([lon, lat]);
    const { left, top } = element.getBoundingClientRect();
    return { x: left + x, y: top + y };
  }, coordinates);
}

async function waitForMap(page: Page): Promise<void> {
  const isDrawn = () =>
    getMapElement(page).evaluate(({ map }: PreviewMapElement) =>
      Boolean(map?.getLayer('cells') && map.loaded()),
    );
  await expect.poll(isDrawn).toBe(true);
}

export async function tapMap(page: Page, coordinates: Coordinates, durationMs = 0): Promise<void> {
  const { x, y } = await getScreenPoint(page, coordinates);
  await page.mouse.click(x, y, { delay: durationMs });
}

/** Returns the rendered colour of the cell at `coordinates` as `#rrggbb`, or null if none is drawn. */
export async function getCellColor(page: Page, coordinates: Coordinates): Promise<string | null> {
  await waitForMap(page);
  return getMapElement(page).evaluate(({ map }: PreviewMapElement, { lat, lon }) => {
    const [cell] = map!.queryRenderedFeatures(map!.project([lon, lat]), { layers: ['cells'] });
    const color = cell?.layer.paint['fill-color'];
    const formatChannel = (channel: number) =>
      Math.round(channel * 255)
        .toString(16)
        .padStart(2, '0');
    return color?.a ? `#${[color.r, color.g, color.b].map(formatChannel).join('')}` : null;
  }, coordinates);
}

export async function waitForHeatmap(page: Page): Promise<void> {
  await expect.poll(() => getCellColor(page, { lat: 51.3, lon: 9.5 })).not.toBeNull();
}

export async function getHatchOpacity(page: Page): Promise<unknown> {
  return getMapElement(page).evaluate(({ map }: PreviewMapElement) =>
    map!.getPaintProperty('forecast-hatch', 'fill-opacity'),
  );
}

/** Taps the forecast slider at today + `dayIndex`. */
export async function chooseForecastDay(page: Page, dayIndex: number): Promise<void> {
  const slider = page.getByRole('slider', { name: /Tag der Vorhersage|Forecast day/ });
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: 12 + ((width - 24) * dayIndex) / 7, y: height / 2 } });
}
