import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { uploadMediaFile } from '@/api/media';
import { deletePost, type FeedScope, fetchPost, fetchPosts, putPost } from '@/api/posts';
import { useApiClient, useCursorListQuery, useFeedback } from '@/hooks';
import { useServices } from '@/services';

import type { PostDraft } from './postDraft';

const postKeys = {
  feeds: ['posts', 'feed'],
  getFeedKey: (scope: FeedScope) => ['posts', 'feed', scope],
  getDetailKey: (postId: string) => ['posts', 'detail', postId],
} as const;

export function useFeedQuery(scope: FeedScope) {
  const client = useApiClient();
  return useCursorListQuery({
    queryKey: postKeys.getFeedKey(scope),
    fetchPage: (cursor) => fetchPosts(client, scope, cursor),
  });
}

export function usePostQuery(postId: string) {
  const client = useApiClient();
  return useQuery({
    queryKey: postKeys.getDetailKey(postId),
    queryFn: () => fetchPost(client, postId),
  });
}

/** `onPublished` also runs when the form has unmounted in the meantime. */
export function usePublishPostMutation(onPublished: () => Promise<void>) {
  const { t } = useTranslation('posts');
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { mediaFiles } = useServices();
  const { showError, showSuccess } = useFeedback();
  return useMutation({
    mutationFn: async ({ id, text, photoPath }: PostDraft) => {
      const photoKey =
        photoPath &&
        (await uploadMediaFile(client, mediaFiles, mediaFiles.resolveUri(photoPath), 'image/jpeg'));
      return putPost(client, id, { text, photoKey });
    },
    onSuccess: () => {
      showSuccess(t('composer.published'));
      void queryClient.invalidateQueries({ queryKey: postKeys.feeds });
      return onPublished();
    },
    onError: showError,
  });
}

export function useDeletePostMutation() {
  const { t } = useTranslation('posts');
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { showError, showSuccess } = useFeedback();
  return useMutation({
    mutationFn: (postId: string) => deletePost(client, postId),
    onSuccess: () => {
      showSuccess(t('deleted'));
      void queryClient.invalidateQueries({ queryKey: postKeys.feeds });
    },
    onError: showError,
  });
}
