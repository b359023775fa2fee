import { DecisionsScreen } from '@/screens/moderation/DecisionsScreen';
import { PostComposerScreen } from '@/screens/posts/PostComposerScreen';
import { PostDetailScreen } from '@/screens/posts/PostDetailScreen';

import { FORM_SCREEN_OPTIONS, type RouteDefinitions } from '../routeDefinitions';

export type CommunityParamList = {
  PostComposer: undefined;
  PostDetail: { postId: string };
  Decisions: undefined;
};

export const communityRoutes: RouteDefinitions<CommunityParamList> = {
  PostComposer: { component: PostComposerScreen, path: 'posts/new', options: FORM_SCREEN_OPTIONS },
  PostDetail: { component: PostDetailScreen, path: 'n/:postId' },
  Decisions: { component: DecisionsScreen, path: 'moderation/decisions' },
};
