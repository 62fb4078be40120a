/** Reads coordinates and elevations as people type and paste them. */
import type { Language } from '../Localization';
import type { Coordinates } from '../Services/MapService';

const COORDINATE_DECIMALS = 6;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
// 51,31 or 51° 18,6' or 51°18'36" or 51 18 36
const ANGLE = String.raw`-?(?:\d+ \d+ ${NUMBER}|${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?"?)?)?)?)`;
// "O" is the German letter for east.
const HEMISPHERE = '[NSEOW]';
const COMPONENT_FORMATS = [`${ANGLE}(?: ?${HEMISPHERE})?`, `${HEMISPHERE} ?${ANGLE}`];
const SINGLE_PATTERN = new RegExp(`^(?:${COMPONENT_FORMATS.join('|')})$`);
const PAIR_PATTERNS = COMPONENT_FORMATS.map(
  format => new RegExp(`^(${format})(?: ?[,;/] ?| )(${format})$`),
);

function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[º˚]/g, '°')
    .replace(/−/g, '-')
    .replace(/[\s()\u200e\u200f\u202a-\u202e]+/g, ' ')
    .trim();
}

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

function convertToDegrees(component: string): number | null {
  const [degrees, minutes = 0, seconds = 0] = (component.match(new RegExp(NUMBER, 'g')) ?? []).map(
    number => Number(number.replace(',', '.')),
  );
  if (minutes >= 60 || seconds >= 60) {
    return null;
  }
  const sign = /[-SW]/.test(component) ? -1 : 1;
  return roundCoordinate(sign * (degrees + minutes / 60 + seconds / 3600));
}

/** Returns decimal degrees, or null unless `text` is exactly one latitude or longitude. */
export function parseCoordinate(text: string): number | null {
  const normalized = normalizeText(text);
  return SINGLE_PATTERN.test(normalized) ? convertToDegrees(normalized) : null;
}

/** Returns null unless `text` is a latitude and a longitude. */
export function parseCoordinatePair(text: string): Coordinates | null {
  const normalized = normalizeText(text);
  const components = PAIR_PATTERNS.map(pattern => pattern.exec(normalized))
    .find(Boolean)
    ?.slice(1);
  // Two whole numbers are one value with a decimal comma, such as "51,31" or "51, 31".
  if (
    SINGLE_PATTERN.test(normalized) ||
    !components?.every(component => /\d\D+\d/.test(component))
  ) {
    return null;
  }
  const isLongitudeFirst = /[EOW]/.test(components[0]);
  const [lat, lon] = (isLongitudeFirst ? components.reverse() : components).map(convertToDegrees);
  return lat === null || lon === null ? null : { lat, lon };
}

/** Returns metres for input such as "167", "167,5 m" or "1.200", else null. */
export function parseElevation(text: string): number | null {
  const digits = normalizeText(text)
    .replace(/ ?M$/, '')
    .replace(/^(\d)[.,' ](\d{3})$/, '$1$2');
  return new RegExp(`^-?${NUMBER}$`).test(digits) ? Number(digits.replace(',', '.')) : null;
}

/** Formats a number for a text field, with the language's decimal separator. */
export function formatDecimalInput(value: number, language: Language): string {
  const text = String(roundCoordinate(value));
  return language === 'de' ? text.replace('.', ',') : text;
}
