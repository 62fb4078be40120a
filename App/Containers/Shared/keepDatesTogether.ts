const DAY_BEFORE_MONTH_PATTERN = /\b(\d{1,2}\.?) (?=[JFMASOND])/g;
const DAY_RANGE_DASH_PATTERN = /–(?=\d)/g;

/** Prevents a line break inside "17. April" or "12–28 April". */
export function keepDatesTogether(text: string): string {
  return text
    .replace(DAY_BEFORE_MONTH_PATTERN, '$1\u00A0')
    .replace(DAY_RANGE_DASH_PATTERN, '–\u2060');
}
