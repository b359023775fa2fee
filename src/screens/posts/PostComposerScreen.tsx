import { useTranslation } from 'react-i18next';

import { Screen, SkeletonList } from '@/components/base';
import { PostForm } from '@/components/posts/PostForm';
import { postDraftSchema } from '@/hooks/posts/postDraft';
import { useFormDraft } from '@/hooks/queue/useFormDraft';

export function PostComposerScreen() {
  const { t } = useTranslation('posts');
  const formDraft = useFormDraft('post', postDraftSchema);
  if (formDraft.isLoaded) return <PostForm formDraft={formDraft} />;
  return (
    <Screen title={t('compose')} leading="close">
      <SkeletonList rowCount={2} rowHeight={172} />
    </Screen>
  );
}
