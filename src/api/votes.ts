import type { ApiClient } from './client';
import type { Schemas } from './types';

export type TreeOfTheDay = Schemas['TreeOfTheDay'];
export type Candidate = Schemas['Candidate'];
export type Vote = Schemas['VoteDetail'];

export async function fetchTreeOfTheDay(client: ApiClient): Promise<TreeOfTheDay> {
  return (await client.get<TreeOfTheDay>('/tree-of-the-day')).data;
}

export async function castVote(client: ApiClient, treeId: string): Promise<Vote> {
  return (await client.post<Vote>('/votes', { treeId })).data;
}
