import { de } from './locales/de';
import { en } from './locales/en';

function flattenTexts(node: unknown, path = ''): [string, string][] {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node as object).flatMap(([key, child]) =>
    flattenTexts(child, path ? `${path}.${key}` : key),
  );
}

const englishTexts = new Map(flattenTexts(en));
const germanTexts = new Map(flattenTexts(de));

it('has the same keys in English and German', () => {
  expect([...germanTexts.keys()].sort()).toEqual([...englishTexts.keys()].sort());
});

it('has no empty text', () => {
  expect([...englishTexts, ...germanTexts].filter(([, text]) => text.trim() === '')).toEqual([]);
});

it('has a singular form for each plural form', () => {
  const pluralKeys = [...englishTexts.keys()].filter((key) => key.endsWith('_other'));
  expect(pluralKeys.filter((key) => !englishTexts.has(key.replace(/_other$/, '_one')))).toEqual([]);
});

it('translates each error code in one namespace only', () => {
  const codes = [...englishTexts.keys()].flatMap(
    (key) => /^\w+\.errors\.([A-Z_]+)$/.exec(key)?.[1] ?? [],
  );
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
