import type { Species } from '@/api/species';

export type SpeciesLanguage = keyof Species['names'];

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[\s\-'’.×]+/g;
const TYPED_HYBRID_SIGN = / x /g;

function normaliseSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replace(SEPARATORS, ' ')
    .replace(TYPED_HYBRID_SIGN, ' ')
    .trim();
}

/** Lower is better. A whole word counts before a part of one, and `name` before `allNames`. */
function getMatchRank(name: string, allNames: string, query: string): number {
  const matches = [
    name.startsWith(query),
    name.includes(` ${query}`),
    ` ${allNames} `.includes(` ${query} `),
    name.includes(query),
  ];
  return matches.includes(true) ? matches.indexOf(true) : matches.length;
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
    .flatMap((species) => {
      const allNames = normaliseSearchText(
        [...Object.values(species.names), species.scientificName].join(' '),
      );
      // German writes "Spitz-Ahorn" and "Spitzahorn" alike.
      const joinedNames = allNames.replaceAll(' ', '');
      if (!words.every((word) => joinedNames.includes(word))) return [];
      const name = normaliseSearchText(species.names[language]);
      return { species, name, rank: getMatchRank(name, allNames, normalisedQuery) };
    })
    .sort((first, second) => first.rank - second.rank || (first.name < second.name ? -1 : 1))
    .map(({ species }) => species);
}
