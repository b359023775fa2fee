import type { ApiClient } from './client';
import type { Schemas } from './types';

export type Progress = Schemas['Progress'];
export type MonthlyMission = Schemas['MonthlyMission'];
export type FoundSpecies = Schemas['FoundSpecies'];
export type LedgerEntry = Schemas['HistoryEntry'];
export type RainforestMember = Schemas['RainforestMember'];

export async function fetchProgress(client: ApiClient): Promise<Progress> {
  return (await client.get<Progress>('/me/progress')).data;
}

export async function fetchFoundSpecies(client: ApiClient): Promise<FoundSpecies[]> {
  return (await client.get<Schemas['ItemList_FoundSpecies_']>('/me/species')).data.items;
}

/** Lists the newest entry first. */
export async function fetchLedger(
  client: ApiClient,
  cursor?: string,
): Promise<Schemas['Page_HistoryEntry_']> {
  return (await client.get<Schemas['Page_HistoryEntry_']>('/me/ledger', { params: { cursor } }))
    .data;
}

export async function fetchRainforest(
  client: ApiClient,
  cursor?: string,
): Promise<Schemas['Page_RainforestMember_']> {
  return (
    await client.get<Schemas['Page_RainforestMember_']>('/rainforest', { params: { cursor } })
  ).data;
}
