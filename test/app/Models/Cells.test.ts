import { CELL_IDS, findCellIndex } from '../../../App/Models/Cells';

test('51.3, 9.5 lies in cell 112_087', () => {
  expect(CELL_IDS[findCellIndex({ lat: 51.3, lon: 9.5 })]).toBe('112_087');
});

test.each([
  ['Lindau', 47.546, 9.684],
  ['Basel', 47.56, 7.59],
  ['Görlitz', 51.15, 14.99],
  ['Chiasso', 45.835, 9.03],
  ['Helgoland', 54.18, 7.885],
])('%s is covered', (_, lat, lon) => {
  expect(findCellIndex({ lat, lon })).not.toBeNull();
});

test.each([
  ['Paris', 48.85, 2.35],
  ['Bolzano', 46.5, 11.35],
  ['the open sea', 54.5, 6.5],
])('%s is not covered', (_, lat, lon) => {
  expect(findCellIndex({ lat, lon })).toBeNull();
});
