import type { ApiClient } from './client';
import type { Schemas } from './types';

export type RewardRates = Schemas['RewardRates'];

export async function fetchRewardRates(client: ApiClient): Promise<RewardRates> {
  return (await client.get<RewardRates>('/rewards/rates')).data;
}
