import { de } from '../../App/Localization/de';
import { en } from '../../App/Localization/en';

/** Returns one entry per text: its key and the names of its placeholders. */
function listKeys(value, prefix = '') {
  if (typeof value === 'string') {
    const placeholders = [...new Set(value.match(/{{\w+/g))].sort();
    return [[prefix, ...placeholders].join(' ')];
  }
  return Object.entries(value).flatMap(([key, child]) => listKeys(child, `${prefix}.${key}`));
}

test('German and English have the same keys and placeholders', () => {
  expect(listKeys(en).sort()).toEqual(listKeys(de).sort());
});
