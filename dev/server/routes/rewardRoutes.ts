import type { Schemas } from '@/api/types';

import type { Router } from '../router';

const REWARD_RATES: Schemas['RewardRates'] = { scan: 5, report: 5, plant: 10 };

/** Credits the base rate. The in-memory server has no boost and no daily limit. */
export function awardEit(
  user: Schemas['Profile'],
  action: keyof Schemas['RewardRates'],
): Schemas['Award'] {
  const amount = REWARD_RATES[action];
  user.eitBalance += amount;
  user.rankPoints += amount;
  return { amount, baseAmount: amount, boostPct: 0, outcome: 'granted' };
}

export function addRewardRoutes(router: Router): void {
  router.on('get', '/rewards/rates', () => REWARD_RATES);
}
