import { createMemoryStorage } from '@test/memoryStandIns';

import type { LedgerEntry } from '@/api/progress';

import { takeUnseenAwards } from './unseenAwards';

const NOW = Date.parse('2027-05-12T12:00:00Z');

function buildEntry(id: string, fields: Partial<LedgerEntry> = {}): LedgerEntry {
  const award = { amount: 5, baseAmount: 5, boostPct: 0, outcome: 'granted' } as const;
  return {
    id,
    refId: id,
    reason: 'scan',
    activity: 'scan',
    createdAt: '2027-05-12T00:05:00Z',
    ...award,
    ...fields,
  };
}

function createDevice() {
  const storage = createMemoryStorage();
  return async (entries: LedgerEntry[], userId = 'maya') =>
    (await takeUnseenAwards(storage, userId, entries, NOW)).map((award) => award.id);
}

it("announces only a recent daily reward on an account's first launch", async () => {
  const entries = [
    buildEntry('scan'),
    buildEntry('recent', { reason: 'dailyTop5' }),
    buildEntry('old', { reason: 'dailyTop5', createdAt: '2027-04-01T00:05:00Z' }),
  ];
  expect(await createDevice()(entries)).toEqual(['recent']);
});

it('announces the first award of a new account', async () => {
  const takeIds = createDevice();
  await takeIds([]);
  expect(await takeIds([buildEntry('first')])).toEqual(['first']);
});

it('announces each award once', async () => {
  const takeIds = createDevice();
  const entries = [buildEntry('third'), buildEntry('second'), buildEntry('first')];
  await takeIds(entries.slice(2));
  expect([await takeIds(entries), await takeIds(entries)]).toEqual([['third', 'second'], []]);
});

it('does not announce game awards, reversals or refused awards', async () => {
  const takeIds = createDevice();
  await takeIds([]);
  const entries = [
    buildEntry('game', { reason: 'game' }),
    buildEntry('reversal', { reason: 'reversal', amount: -5 }),
    buildEntry('refused', { outcome: 'dailyLimit', amount: 0 }),
  ];
  expect(await takeIds(entries)).toEqual([]);
});

it("does not announce another account's history after an account switch", async () => {
  const takeIds = createDevice();
  await takeIds([], 'maya');
  expect(await takeIds([buildEntry('earlier')], 'jonas')).toEqual([]);
});
