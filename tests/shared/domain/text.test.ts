import { sortBy } from '../../../src/shared/domain/collections';
import { parseServerAddress } from '../../../src/shared/domain/serverAddress';
import {
  filterBySearch,
  getInitials,
  getNaturalSortKey,
  normalizeSearchText,
} from '../../../src/shared/domain/text';

it('sorts numbers inside names by value', () => {
  expect(sortBy(['M10', 'm2', 'M1'], getNaturalSortKey)).toEqual(['M1', 'm2', 'M10']);
});

it('searches regardless of case, accents and word order', () => {
  expect(filterBySearch(['Kühler Süd', 'Kühler Nord'], 'SUD kuhler', normalizeSearchText)).toEqual([
    'Kühler Süd',
  ]);
});

it('takes initials from the first and last name', () => {
  expect(getInitials('Alex van Reed')).toBe('AR');
});

it.each([
  ['plant.example.com', 'https://plant.example.com'],
  [' HTTP://Localhost:8000/Api/ ', 'http://localhost:8000/Api'],
  ['alex@example.com', null],
  ['ftp://example.com', null],
])('reads the server address %p as %p', (text, expected) => {
  expect(parseServerAddress(text)).toBe(expected);
});
