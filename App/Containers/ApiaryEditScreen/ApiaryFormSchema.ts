/** The rules of the apiary form. The server enforces the same limits. */
import { z } from 'zod';

import { parseCoordinate, parseCoordinatePair, parseElevation } from '../../Helpers/PositionInput';
import { i18n } from '../../Localization';
import { findCellIndex } from '../../Models/Cells';
import type { Coordinates } from '../../Services/MapService';

const NAME_LIMIT = 40;
const NOTE_LIMIT = 1000;
const MINIMUM_ELEVATION_M = -100;
const MAXIMUM_ELEVATION_M = 4700;

/** Returns the position in the two fields. A pair in either field takes precedence. */
export function readCoordinates(latText: string, lonText: string): Coordinates | null {
  const lat = parseCoordinate(latText);
  const lon = parseCoordinate(lonText);
  return lat !== null && lon !== null
    ? { lat, lon }
    : (parseCoordinatePair(latText) ?? parseCoordinatePair(lonText));
}

export function isElevationInRange(elevationM: number | null): elevationM is number {
  return (
    elevationM !== null && elevationM >= MINIMUM_ELEVATION_M && elevationM <= MAXIMUM_ELEVATION_M
  );
}

function createTextSchema(limit: number): z.ZodString {
  // The server counts code points, so an emoji is one character.
  return z
    .string()
    .trim()
    .refine(text => [...text].length <= limit, {
      error: () => i18n.t('apiaries:validation.tooLong', { limit }),
    });
}

export const apiaryFormSchema = z
  .object({
    name: createTextSchema(NAME_LIMIT).min(1, {
      error: () => i18n.t('apiaries:validation.nameRequired'),
    }),
    lat: z.string(),
    lon: z.string(),
    elevation: z
      .string()
      .trim()
      .refine(text => text === '' || isElevationInRange(parseElevation(text)), {
        error: () => i18n.t('apiaries:validation.elevation'),
      }),
    isHome: z.boolean(),
    note: createTextSchema(NOTE_LIMIT),
  })
  .superRefine((values, context) => {
    const coordinates = readCoordinates(values.lat, values.lon);
    if (coordinates === null) {
      for (const field of (['lat', 'lon'] as const).filter(
        name => parseCoordinate(values[name]) === null,
      )) {
        context.addIssue({
          code: 'custom',
          path: [field],
          message: i18n.t(`apiaries:validation.${field}`),
        });
      }
    } else if (findCellIndex(coordinates) === null) {
      context.addIssue({
        code: 'custom',
        path: ['lat'],
        message: i18n.t('errors.outside_coverage'),
      });
    }
  })
  .transform(({ name, lat, lon, elevation, isHome, note }) => ({
    name,
    ...(readCoordinates(lat, lon) as Coordinates),
    elevationM: parseElevation(elevation),
    isHome,
    note: note || null,
  }));

export type ApiaryFormValues = z.input<typeof apiaryFormSchema>;
export type ApiaryFormResult = z.output<typeof apiaryFormSchema>;
