import { useServices } from '@/services';

const LINK_PATH_PREFIXES = {
  tree: 't',
  report: 'r',
  planting: 'p',
  post: 'n',
  challenge: 'c',
  invite: 'i',
} as const;

export type LinkType = keyof typeof LINK_PATH_PREFIXES;

/** Returns a function that builds the public link of an item, a challenge or an invite code. */
export function useBuildLink(): (type: LinkType, id: string) => string {
  const { publicUrl } = useServices().config;
  return (type, id) => `${publicUrl}/${LINK_PATH_PREFIXES[type]}/${encodeURIComponent(id)}`;
}
