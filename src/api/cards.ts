import type { ApiClient } from './client';
import type { Schemas } from './types';

export type CollectibleCard = Schemas['CardDetail'];
export type CollectionSummary = Schemas['CollectionSummary'];
export type Rarity = Schemas['Rarity'];
type CardPage = Schemas['Page_CardDetail_'];

export async function fetchCards(
  client: ApiClient,
  rarity: Rarity | undefined,
  cursor: string | undefined,
): Promise<CardPage> {
  return (await client.get<CardPage>('/cards', { params: { rarity, cursor } })).data;
}

export async function fetchCollectionSummary(client: ApiClient): Promise<CollectionSummary> {
  return (await client.get<CollectionSummary>('/cards/summary')).data;
}

export async function fetchCard(client: ApiClient, cardId: string): Promise<CollectibleCard> {
  return (await client.get<CollectibleCard>(`/cards/${encodeURIComponent(cardId)}`)).data;
}

export async function craftCard(client: ApiClient, treeId: string): Promise<CollectibleCard> {
  return (await client.put<CollectibleCard>(`/trees/${treeId}/card`)).data;
}

export async function deleteCard(client: ApiClient, cardId: string): Promise<void> {
  await client.delete(`/cards/${cardId}`);
}
