import type { DecisionAction } from '@/api/moderation';
import type { IconName } from '@/components/base';

export const DECISION_ICONS: Record<DecisionAction, IconName> = {
  keep: 'check',
  remove: 'delete-outline',
  verify: 'check-decagram-outline',
  reject: 'close',
  resolve: 'check-all',
};

export function isDestructiveAction(action: DecisionAction): action is 'remove' | 'reject' {
  return action === 'remove' || action === 'reject';
}
