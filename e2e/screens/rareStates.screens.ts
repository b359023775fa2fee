import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

import { expect, MODERATOR_EMAIL, RANGER_EMAIL, signInAccount } from '../support';
import { defineScene } from '../support/scenes';

interface ResponseScene<Body> {
  path: string;
  email?: string;
  apiPath: string;
  /** Derives the scene's response body from the server's. */
  transformBody: (body: Body) => Body;
  /** Translation key of a text that the finished scene shows. */
  textKey: string;
}

/** Defines a scene whose state the shared database cannot provide, such as an empty queue. */
function defineResponseScene<Body>(name: string, scene: ResponseScene<Body>) {
  const { path, email = RANGER_EMAIL, apiPath, transformBody, textKey } = scene;
  defineScene(name, async ({ openPhone, t }) => {
    const account = await signInAccount(email);
    const json = transformBody((await account.api.get(apiPath)).data);
    const { page, setDeviceState } = await openPhone({
      account,
      path,
      device: { connectionType: 'offline' },
    });
    await page.route(
      (url) => url.pathname === apiPath.split('?')[0],
      (route) => route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
    await setDeviceState({ connectionType: 'wifi' });
    await expect(page.getByText(t(textKey)).first()).toBeAttached();
    return { page };
  });
}

defineResponseScene<Schemas['Progress']>('me/top-rank', {
  path: '/me',
  apiPath: '/me/progress',
  transformBody: (progress) => ({
    ...progress,
    rank: progress.ranks.at(-1)!,
    nextRank: null,
    rankPoints: 12_480,
    co2KgPerYear: 10_340,
    boostPct: 300,
  }),
  textKey: 'progress:topRank',
});

defineResponseScene<Schemas['Progress']>('me/missions-complete', {
  path: '/me/missions',
  apiPath: '/me/progress',
  transformBody: ({ missions, ...progress }) => ({
    ...progress,
    missions: {
      ...missions,
      items: missions.items.map((mission) => ({ ...mission, progress: mission.target })),
      badgeMonths: [missions.month, '2026-11-01', '2026-09-01', '2026-05-01'],
    },
  }),
  textKey: 'progress:missions.badgeEarned',
});

defineResponseScene<Schemas['Page_HistoryEntry_']>('me/daily-reward', {
  path: '/me',
  apiPath: '/me/ledger',
  transformBody: ({ items }) => ({
    items: [
      {
        ...items[0]!,
        id: randomUUID(),
        reason: 'dailyTop5',
        amount: 40,
        createdAt: new Date().toISOString(),
      },
    ],
    nextCursor: null,
  }),
  textKey: 'progress:notices.dailyReward',
});

defineResponseScene<Schemas['Leaderboard']>('community/leaderboard-far-down', {
  path: '/community?segment=leaderboards',
  apiPath: '/leaderboards/neighbourhood',
  transformBody: ({ topEntries, ownEntry }) => {
    const others = topEntries.filter(({ user }) => user.id !== ownEntry!.user.id);
    const loweredEntry = { ...ownEntry!, position: 12_345, score: 5 };
    return {
      topEntries: others.slice(0, 3),
      ownEntry: loweredEntry,
      neighbourEntries: [{ ...others[3]!, position: 12_344, score: 5 }, loweredEntry],
    };
  },
  textKey: 'community:leaderboards.scopes.neighbourhood',
});

defineResponseScene<Schemas['TreeOfTheDay']>('votes/empty', {
  path: '/community',
  apiPath: '/tree-of-the-day',
  transformBody: (vote) => ({ ...vote, winner: null, candidates: [], votedTreeId: null }),
  textKey: 'votes:empty.title',
});

defineResponseScene<Schemas['Page_QueueEntry_']>('moderation/queue-empty', {
  path: '/moderation',
  email: MODERATOR_EMAIL,
  apiPath: '/moderation/queue?section=flagged',
  transformBody: () => ({ items: [], nextCursor: null }),
  textKey: 'moderation:queue.empty.flagged.title',
});

defineResponseScene<Schemas['Page_DecisionDetail_']>('moderation/decisions-empty', {
  path: '/moderation/decisions',
  email: MODERATOR_EMAIL,
  apiPath: '/moderation/decisions',
  transformBody: () => ({ items: [], nextCursor: null }),
  textKey: 'moderation:decisions.emptyTitle',
});

defineResponseScene<Schemas['TreeOfTheDay']>('votes/no-winner', {
  path: '/community',
  apiPath: '/tree-of-the-day',
  transformBody: (vote) => ({ ...vote, winner: null }),
  textKey: 'votes:noWinner.title',
});
