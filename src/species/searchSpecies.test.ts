import type { Species } from '@/api/species';

import { searchSpecies } from './searchSpecies';

function buildSpecies(scientificName: string, en: string, de: string): Species {
  const hints = { en: '', de: '' };
  return {
    taxonId: scientificName,
    scientificName,
    genus: '',
    names: { en, de },
    hints,
    crownForm: 'oak',
    leafType: 'ash',
  };
}

const CATALOGUE = [
  buildSpecies('Sorbus aucuparia', 'Mountain ash', 'Eberesche'),
  buildSpecies('Fraxinus excelsior', 'Ash', 'Gewöhnliche Esche'),
  buildSpecies('Abies alba', 'Silver fir', 'Weiß-Tanne'),
  buildSpecies('Platanus × hispanica', 'London plane', 'Ahornblättrige Platane'),
  buildSpecies('Crataegus phaenopyrum', 'Washington hawthorn', 'Washington-Weißdorn'),
];

const searchNames = (query: string) =>
  searchSpecies(CATALOGUE, query, 'en').map(({ names }) => names.en);

it.each([
  ['GEWOHNLICHE', 'Ash'],
  ['gewo\u0308hnliche', 'Ash'],
  ['weisstanne', 'Silver fir'],
  ['Weiß Tanne', 'Silver fir'],
  ['fir silver ', 'Silver fir'],
  ['platanus hispanica', 'London plane'],
  ['platanus x hispanica', 'London plane'],
])('finds "%s"', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

it('ranks the start of a name before the start of a word and before any other match', () => {
  expect(searchNames('ash')).toEqual(['Ash', 'Mountain ash', 'Washington hawthorn']);
});

it('lists the whole catalogue alphabetically in the given language for an empty query', () => {
  expect(searchSpecies(CATALOGUE, '', 'de').map(({ names }) => names.de[0])).toEqual([...'AEGWW']);
});

it('treats pattern characters as text', () => {
  expect(searchNames('(*')).toEqual([]);
});

it('ranks a genus before a species whose epithet only contains it', () => {
  const catalogue = [
    buildSpecies('Brachychiton acerifolius', 'Flame tree', 'Flammenbaum'),
    buildSpecies('Acer rubrum', 'Red maple', 'Rot-Ahorn'),
  ];

  expect(searchSpecies(catalogue, 'acer', 'en')[0]?.scientificName).toBe('Acer rubrum');
});
