import type { Schemas } from '@/api/types';

import town from '../map/town.json';

const CREATED_AT = '2027-01-04T09:30:00Z';

export function buildProfile(fields: Partial<Schemas['Profile']> = {}): Schemas['Profile'] {
  return {
    id: 'user-robin',
    email: 'robin@example.org',
    displayName: 'Robin Ash',
    role: 'ranger',
    inviteCode: 'FERN2345',
    invitedBy: null,
    neighbourhoodId: null,
    cityId: null,
    countryCode: null,
    homeArea: null,
    eitBalance: 0,
    rankPoints: 0,
    oasisSince: null,
    nextTreeDate: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildTree(fields: Partial<Schemas['TreeDetail']> = {}): Schemas['TreeDetail'] {
  return {
    id: 'tree-oak',
    ...town.centre,
    status: 'active',
    speciesState: 'confirmed',
    speciesTaxonId: 'quercus-robur',
    speciesName: 'English oak',
    confidence: null,
    suggestions: null,
    photoKey: null,
    accuracyMetres: null,
    capturedAt: null,
    createdAt: CREATED_AT,
    createdBy: null,
    creator: null,
    guardianId: null,
    guardian: null,
    guardedSince: null,
    isPossibleDuplicate: false,
    isHidden: false,
    sourceName: null,
    plantingYear: null,
    circumferenceCm: null,
    co2KgPerYear: 22,
    award: null,
    voteCount: 0,
    hasVotedToday: false,
    isMyVote: false,
    storyCount: 0,
    rarity: 'common',
    myCardId: null,
    ...fields,
  };
}

export const SAMPLE_SPECIES: Schemas['CatalogueSpecies'][] = [
  {
    taxonId: 'quercus-robur',
    scientificName: 'Quercus robur',
    genus: 'Quercus',
    names: { en: 'English oak', de: 'Stiel-Eiche' },
    hints: { en: 'Rounded lobes.', de: 'Runde Lappen.' },
    crownForm: 'oak',
    leafType: 'english-oak',
  },
  {
    taxonId: 'acer-platanoides',
    scientificName: 'Acer platanoides',
    genus: 'Acer',
    names: { en: 'Norway maple', de: 'Spitz-Ahorn' },
    hints: { en: 'Five pointed lobes.', de: 'Fünf spitze Lappen.' },
    crownForm: 'maple',
    leafType: 'norway-maple',
  },
  {
    taxonId: 'tilia-cordata',
    scientificName: 'Tilia cordata',
    genus: 'Tilia',
    names: { en: 'Small-leaved lime', de: 'Winter-Linde' },
    hints: { en: 'Heart-shaped leaves.', de: 'Herzförmige Blätter.' },
    crownForm: 'linden',
    leafType: 'linden',
  },
];

export function buildReport(
  fields: Partial<Schemas['ReportDetail']> = {},
): Schemas['ReportDetail'] {
  return {
    id: 'report-1',
    ...town.centre,
    type: 'dumping',
    note: 'Two bags',
    photoKey: 'media-1',
    status: 'open',
    mission: 'awaitingCheck',
    capturedAt: '2027-01-04T09:30:00Z',
    createdAt: '2027-01-04T09:30:00Z',
    resolvedAt: null,
    isOwn: false,
    isHidden: false,
    createdBy: null,
    author: null,
    award: null,
    ...fields,
  };
}
