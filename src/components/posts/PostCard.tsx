import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Post } from '@/api/posts';
import { Avatar } from '@/components/art';
import { Card, IconButton, PressableScale, RemotePhoto, Tag, Text } from '@/components/base';
import { DetailPhoto } from '@/components/details/DetailPhoto';
import { useFormat, useUserName } from '@/hooks';
import type { PostActions } from '@/hooks/posts/usePostActions';
import { createStyles, MIN_TARGET_SIZE } from '@/styles';

/** The byline shares its row with the avatar and two buttons. */
const BYLINE_MAX_FONT_SCALE = 1.4;

interface PostCardProps {
  post: Post;
  actions: PostActions;
  /** Given in the feed. Without it, the card is the detail view. */
  onOpen?: () => void;
}

export function PostCard({ post, actions, onOpen }: PostCardProps) {
  const { t } = useTranslation('posts');
  const styles = useStyles();
  const { formatDate, formatRelativeTime, formatTime } = useFormat();
  const name = useUserName()(post.author);
  const content = (
    <>
      <Text selectable={!onOpen} style={styles.text}>
        {post.text}
      </Text>
      {post.photoKey && onOpen && (
        <RemotePhoto photoKey={post.photoKey} style={[styles.photo, styles.feedPhoto]} />
      )}
      {post.photoKey && !onOpen && (
        <DetailPhoto title={t('photo', { name })} photoKey={post.photoKey} style={styles.photo} />
      )}
    </>
  );

  return (
    <Card padding="sm" accessibilityLabel={t('byAuthor', { name })}>
      <View style={styles.header}>
        <Avatar userId={post.author.id} size={40} />
        <View style={styles.byline}>
          <Text variant="button" maxFontSizeMultiplier={BYLINE_MAX_FONT_SCALE}>
            {post.isOwn ? t('you', { name }) : name}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={BYLINE_MAX_FONT_SCALE}>
            {onOpen
              ? formatRelativeTime(post.createdAt)
              : `${formatDate(post.createdAt)} · ${formatTime(post.createdAt)}`}
          </Text>
        </View>
        {onOpen && !post.isHidden && (
          <IconButton
            icon="share-variant-outline"
            variant="plain"
            accessibilityLabel={t('share', { name })}
            onPress={() => actions.sharePost(post)}
          />
        )}
        <IconButton
          icon="dots-horizontal"
          variant="plain"
          accessibilityLabel={t('more', { name })}
          onPress={() => actions.openMenu(post)}
        />
      </View>
      {post.isHidden && (
        <Tag label={t('hidden')} icon="eye-off-outline" tone="report" style={styles.tag} />
      )}
      {onOpen ? (
        <PressableScale accessibilityLabel={post.text} onPress={onOpen} style={styles.content}>
          {content}
        </PressableScale>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingLeft: spacing.sm,
  },
  byline: { flex: 1, marginLeft: spacing.ms },
  tag: { marginTop: spacing.sm, marginHorizontal: spacing.sm, maxWidth: '95%' },
  content: { minHeight: MIN_TARGET_SIZE },
  text: { padding: spacing.sm },
  photo: { marginTop: spacing.xs, borderRadius: radii.control },
  feedPhoto: { aspectRatio: 16 / 10 },
}));
