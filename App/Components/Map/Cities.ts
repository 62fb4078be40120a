/** Labels for orientation that need no tiles. */
export const CITIES = [
  { de: 'Hamburg', en: 'Hamburg', lat: 53.55, lon: 9.99 },
  { de: 'Berlin', en: 'Berlin', lat: 52.52, lon: 13.4 },
  { de: 'Köln', en: 'Cologne', lat: 50.94, lon: 6.96 },
  { de: 'Dresden', en: 'Dresden', lat: 51.05, lon: 13.74 },
  { de: 'München', en: 'Munich', lat: 48.14, lon: 11.58 },
  { de: 'Wien', en: 'Vienna', lat: 48.21, lon: 16.37 },
  { de: 'Bern', en: 'Bern', lat: 46.95, lon: 7.45 },
];
