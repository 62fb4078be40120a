import type { ApiaryResponse } from '../../Models/Generated/api';

/** Returns the home apiary first and the others by name. */
export function sortApiaries(apiaries: ApiaryResponse[]): ApiaryResponse[] {
  return [...apiaries].sort(
    (a, b) => Number(b.isHome) - Number(a.isHome) || a.name.localeCompare(b.name, 'de'),
  );
}
