import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, QueryState, SkeletonList } from '@/components/base';
import { useQueueItem } from '@/hooks/queue';
import { pauseActivePlayback } from '@/hooks/stories/usePlayback';
import { useStoriesQuery, useUnsentStories } from '@/hooks/stories/useStories';
import { createStyles } from '@/styles';

import { StoryCard, UnsentStoryCard } from './StoryCard';

/** A tree's stories, the user's unsent ones first. It does not scroll by itself. */
export function StoryList({ treeId }: { treeId: string }) {
  const { t } = useTranslation('stories');
  const styles = useStyles();
  const navigation = useNavigation();
  const scanItem = useQueueItem(treeId);
  const isTreeSent = !scanItem || scanItem.state === 'sent';
  const storiesQuery = useStoriesQuery(treeId, isTreeSent);
  const unsentStories = useUnsentStories(treeId);

  useEffect(() => navigation.addListener('blur', pauseActivePlayback), [navigation]);

  const emptyState = unsentStories.length === 0 && (
    <EmptyState
      isCompact
      illustration="stories"
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );

  return (
    <View style={styles.list}>
      {unsentStories.map((item) => (
        <UnsentStoryCard key={item.id} item={item} />
      ))}
      {isTreeSent ? (
        <QueryState
          isCompact
          query={storiesQuery}
          skeleton={<SkeletonList rowCount={2} rowHeight={124} />}
          isEmpty={(stories) => stories.length === 0}
          empty={emptyState}
        >
          {(stories) =>
            stories
              // After a lost response, a story is on the server and still in the queue.
              .filter((story) => !unsentStories.some(({ id }) => id === story.id))
              .map((story) => <StoryCard key={story.id} story={story} />)
          }
        </QueryState>
      ) : (
        emptyState
      )}
      {storiesQuery.hasNextPage && (
        <Button
          variant="secondary"
          size="small"
          label={t('showMore')}
          isLoading={storiesQuery.isFetchingNextPage}
          onPress={storiesQuery.fetchNextPage}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ list: { gap: spacing.sm } }));
