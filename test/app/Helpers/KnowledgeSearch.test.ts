import { createKnowledgeSearch } from '../../../App/Helpers/KnowledgeSearch';

const searchGerman = createKnowledgeSearch('de');

test.each([
  ['Löwenzahn', 'dandelion'],
  ['loewenzahn', 'dandelion'],
  [' LOWENZAHN ', 'dandelion'],
  ['Lo\u0308wenzahn', 'dandelion'],
  ['weissdorn', 'hawthorn'],
  ['Akazie', 'black_locust'],
  ['tilia', 'linden'],
])('"%s" finds %s first', (query, expectedPlantId) => {
  expect(searchGerman(query).plantIds[0]).toBe(expectedPlantId);
});

test('a match in the name comes before earlier plants that only mention it', () => {
  expect(searchGerman('raps').plantIds).toEqual(['rapeseed', 'dandelion']);
});

test('a result contains every word of the query', () => {
  const { faqEntries } = searchGerman('grau, Zellen?');

  expect(faqEntries.map(({ question }) => question)).toEqual(['Warum sind manche Zellen grau?']);
});

test('the search covers the text of articles', () => {
  expect(createKnowledgeSearch('en')('leap year').articleIds).toEqual(['formula']);
});

test('a query without letters or digits finds nothing', () => {
  expect(searchGerman('.*')).toEqual({ articleIds: [], plantIds: [], faqEntries: [] });
});
