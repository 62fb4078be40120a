/** What each stored slice must look like for the app to start from it. */
import { z } from 'zod';

import { LANGUAGES } from '../Localization';

const anyObject = z.object({});

export const PERSISTED_SCHEMAS = {
  api: z.object({
    queries: z.record(z.string(), z.object({ endpointName: z.string() })),
    mutations: anyObject,
    provided: z.object({ tags: anyObject, keys: anyObject }),
  }),
  calendar: z.object({ offsetDays: z.int() }),
  grid: z.object({
    // Checking each of the 42,000 values would delay the start.
    outlook: z
      .object({ days: z.array(z.object({ date: z.iso.date(), gts: z.instanceof(Array) })).min(1) })
      .nullable(),
  }),
  seasons: z.object({ comparisonSeasons: z.array(z.int()).nullable() }),
  session: z.object({ user: z.object({ id: z.string() }).nullable() }),
  settings: z.object({
    language: z.enum(LANGUAGES),
    themePreference: z.enum(['system', 'light', 'dark']).optional(),
  }),
};
