import { useTranslation } from 'react-i18next';

import { isRefusal } from '@/api/errors';
import { Button, QueryState, Screen, SkeletonList } from '@/components/base';
import { PostCard } from '@/components/posts/PostCard';
import { PostSheets } from '@/components/posts/PostSheets';
import { usePostQuery } from '@/hooks/posts/postQueries';
import { usePostActions } from '@/hooks/posts/usePostActions';
import type { RootScreenProps } from '@/navigation/types';

export function PostDetailScreen({ navigation, route }: RootScreenProps<'PostDetail'>) {
  const { t } = useTranslation(['posts', 'common']);
  const postQuery = usePostQuery(route.params.postId);
  const actions = usePostActions(() => navigation.goBack());
  const availablePost = isRefusal(postQuery.error) ? undefined : postQuery.data;

  return (
    <Screen
      title={t('title')}
      footer={
        availablePost?.isHidden === false && (
          <Button
            label={t('common:share')}
            icon="share-variant"
            onPress={() => actions.sharePost(availablePost)}
          />
        )
      }
    >
      <QueryState query={postQuery} skeleton={<SkeletonList rowCount={1} rowHeight={360} />}>
        {(post) => <PostCard post={post} actions={actions} />}
      </QueryState>
      <PostSheets actions={actions} />
    </Screen>
  );
}
