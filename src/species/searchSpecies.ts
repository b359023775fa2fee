import type { Species } from '@/api/species';

export type SpeciesLanguage = keyof Species['names'];

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[\s\-'’.×]+/g;
const TYPED_HYBRID_SIGN = / x /g;

export function normaliseSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replace(SEPARATORS, ' ')
    .replace(TYPED_HYBRID_SIGN, ' ')
    .trim();
}

/** Lower is better: the name starts with the query, a word does, or it matches anywhere. */
function getMatchRank(name: string, query: string): number {
  if (name.startsWith(query)) return 0;
  return name.includes(` ${query}`) ? 1 : 2;
}

/**
 * Returns the species whose names, in any language, contain every word of `query`.
 * The best matches in `language` come first, and equal ones in alphabetical order.
 */
export function searchSpecies(
  catalogue: readonly Species[],
  query: string,
  language: SpeciesLanguage,
): Species[] {
  const normalisedQuery = normaliseSearchText(query);
  const words = normalisedQuery.split(' ');
  return catalogue
    .filter(({ names, scientificName }) => {
      const text = normaliseSearchText([...Object.values(names), scientificName].join(' '));
      // German writes "Spitz-Ahorn" and "Spitzahorn" alike.
      const joinedText = text.replaceAll(' ', '');
      return words.every((word) => joinedText.includes(word));
    })
    .map((species) => {
      const name = normaliseSearchText(species.names[language]);
      return { species, name, rank: getMatchRank(name, normalisedQuery) };
    })
    .sort((first, second) => first.rank - second.rank || (first.name < second.name ? -1 : 1))
    .map(({ species }) => species);
}
