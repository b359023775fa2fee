import type { FlagReason, ItemType } from '@/api/moderation';
import type { IconName } from '@/components/base';

const GENERAL_REASONS: FlagReason[] = ['offensive', 'privacy', 'spam', 'other'];

export const FLAG_REASONS_BY_ITEM_TYPE: Record<ItemType, FlagReason[]> = {
  tree: ['wrongSpecies', 'notThere', ...GENERAL_REASONS],
  planting: ['wrongSpecies', 'notThere', ...GENERAL_REASONS],
  report: ['notThere', ...GENERAL_REASONS],
  post: GENERAL_REASONS,
  story: GENERAL_REASONS,
};

export const FLAG_REASON_ICONS: Record<FlagReason, IconName> = {
  wrongSpecies: 'leaf-off',
  notThere: 'map-marker-question-outline',
  offensive: 'emoticon-angry-outline',
  privacy: 'account-lock-outline',
  spam: 'bullhorn-outline',
  other: 'dots-horizontal',
};
