import type { LinkingOptions } from '@react-navigation/native';

import type { LinkSource } from '@/services';

import { stackRoutes } from './routes';
import type { RootParamList } from './types';

export function createLinking(links: LinkSource): LinkingOptions<RootParamList> {
  return {
    ...links,
    config: {
      // Puts the tabs under a linked screen, so that Back has somewhere to go.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Map: { path: '', parse: { lat: Number, lng: Number } },
            Games: 'games',
            Community: 'community',
            Me: 'me',
            Moderation: 'moderation',
          },
        },
        ...Object.fromEntries(
          stackRoutes.flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
        ),
      },
    },
  };
}
