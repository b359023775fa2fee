import type { Schemas } from '@/api/types';

import { type Database, getUserOrRefuse } from '../database';
import type { Router } from '../router';

const SEED: Schemas['RankLevel'] = { id: 'seed', number: 1, minPoints: 0 };
const SPROUT: Schemas['RankLevel'] = { id: 'sprout', number: 2, minPoints: 50 };

function buildProgress(fields: Partial<Schemas['Progress']> = {}): Schemas['Progress'] {
  return {
    rank: SEED,
    nextRank: SPROUT,
    ranks: [SEED, SPROUT],
    rankPoints: 0,
    eitBalance: 0,
    boostPct: 0,
    co2KgPerYear: 0,
    co2KgPerTree: 22,
    treeCount: 0,
    guardedTreeCount: 0,
    plantingCount: 0,
    speciesCount: 0,
    cardCount: 0,
    friendCount: 0,
    missions: {
      month: `${new Date().toISOString().slice(0, 7)}-01`,
      daysLeft: 10,
      items: [{ kind: 'scan', progress: 0, target: 10 }],
      badgeMonths: [],
    },
    oasis: { requiredPoints: 100, intervalWeeks: 12, membership: null },
    ...fields,
  };
}

/** The in-memory server keeps only the balance: it has no ledger, ranks or missions. */
export function addProgressRoutes(router: Router, database: Database): void {
  router.on('get', '/me/progress', ({ token }) =>
    buildProgress({ eitBalance: getUserOrRefuse(database, token).eitBalance }),
  );
  router.on('get', '/me/ledger', () => ({ items: [], nextCursor: null }));
}
