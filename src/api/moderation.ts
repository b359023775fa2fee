import type { ApiClient } from './client';
import type { Schemas } from './types';

export type ItemType = Schemas['ItemType'];
export type FlagReason = Schemas['FlagReason'];
export type PublicUser = Schemas['PublicUser'];
export type QueueSection = Schemas['QueueSection'];
export type QueueEntry = Schemas['QueueEntry'];
export type QueueCounts = Schemas['QueueCounts'];
export type ModeratedItem = Schemas['ModeratedItem'];
export type DecisionAction = Schemas['DecisionAction'];
export type Decision = Schemas['DecisionDetail'];

export async function flagItem(client: ApiClient, flag: Schemas['FlagRequest']): Promise<void> {
  await client.post('/flags', flag);
}

export async function fetchBlockedUsers(client: ApiClient, cursor: string | undefined) {
  return (await client.get<Schemas['Page_PublicUser_']>('/blocks', { params: { cursor } })).data;
}

export async function blockUser(client: ApiClient, userId: string): Promise<void> {
  await client.put(`/blocks/${userId}`);
}

export async function unblockUser(client: ApiClient, userId: string): Promise<void> {
  await client.delete(`/blocks/${userId}`);
}

export async function fetchQueueEntries(
  client: ApiClient,
  section: QueueSection,
  cursor: string | undefined,
) {
  const params = { section, cursor };
  return (await client.get<Schemas['Page_QueueEntry_']>('/moderation/queue', { params })).data;
}

export async function fetchQueueCounts(client: ApiClient): Promise<QueueCounts> {
  return (await client.get<QueueCounts>('/moderation/counts')).data;
}

export async function createDecision(
  client: ApiClient,
  decision: Schemas['DecisionRequest'],
): Promise<Decision> {
  return (await client.post<Decision>('/moderation/decisions', decision)).data;
}

export async function fetchDecisions(client: ApiClient, cursor: string | undefined) {
  const params = { cursor };
  return (await client.get<Schemas['Page_DecisionDetail_']>('/moderation/decisions', { params }))
    .data;
}
