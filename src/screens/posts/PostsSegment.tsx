import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedScope } from '@/api/posts';
import { EmptyState, PagedList, SkeletonList } from '@/components/base';
import { FeedHeader } from '@/components/posts/FeedHeader';
import { PostCard } from '@/components/posts/PostCard';
import { PostSheets } from '@/components/posts/PostSheets';
import { useRefetchOnFocus } from '@/hooks';
import { useFeedQuery } from '@/hooks/posts/postQueries';
import { usePostActions } from '@/hooks/posts/usePostActions';

export function PostsSegment() {
  const { t } = useTranslation('posts');
  const navigation = useNavigation();
  const [scope, setScope] = useState<FeedScope>('city');
  const feedQuery = useFeedQuery(scope);
  const actions = usePostActions();
  useRefetchOnFocus(feedQuery.refetch);

  return (
    <>
      <PagedList
        query={feedQuery}
        keyExtractor={(post) => post.id}
        renderItem={({ item: post }) => (
          <PostCard
            post={post}
            actions={actions}
            onOpen={() => navigation.navigate('PostDetail', { postId: post.id })}
          />
        )}
        header={<FeedHeader selectedScope={scope} onSelectScope={setScope} />}
        skeleton={<SkeletonList rowCount={3} rowHeight={148} />}
        empty={
          <EmptyState
            illustration={scope === 'city' ? 'posts' : 'friends'}
            title={t(`empty.${scope}.title`)}
            message={t(`empty.${scope}.message`)}
            action={{
              label: t(`empty.${scope}.action`),
              onPress: () => navigation.navigate(scope === 'city' ? 'PostComposer' : 'Friends'),
            }}
          />
        }
      />
      <PostSheets actions={actions} />
    </>
  );
}
