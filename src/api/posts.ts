import type { ApiClient } from './client';
import type { Schemas } from './types';

export type Post = Schemas['PostDetail'];
export type FeedScope = Schemas['FeedScope'];

export const MAX_POST_LENGTH = 300;

export async function fetchPosts(client: ApiClient, scope: FeedScope, cursor: string | undefined) {
  const params = { scope, cursor };
  return (await client.get<Schemas['Page_PostDetail_']>('/posts', { params })).data;
}

export async function fetchPost(client: ApiClient, postId: string): Promise<Post> {
  return (await client.get<Post>(`/posts/${encodeURIComponent(postId)}`)).data;
}

export async function putPost(
  client: ApiClient,
  postId: string,
  upload: Schemas['PostUpload'],
): Promise<Post> {
  return (await client.put<Post>(`/posts/${postId}`, upload)).data;
}

export async function deletePost(client: ApiClient, postId: string): Promise<void> {
  await client.delete(`/posts/${postId}`);
}
