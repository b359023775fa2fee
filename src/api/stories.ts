import type { ApiClient } from './client';
import type { Schemas } from './types';

export type Story = Schemas['StoryDetail'];
type StoryPage = Schemas['Page_StoryDetail_'];

export async function fetchStories(
  client: ApiClient,
  treeId: string,
  cursor: string | undefined,
): Promise<StoryPage> {
  const path = `/trees/${encodeURIComponent(treeId)}/stories`;
  return (await client.get<StoryPage>(path, { params: { cursor } })).data;
}

export async function deleteStory(client: ApiClient, storyId: string): Promise<void> {
  await client.delete(`/stories/${storyId}`);
}
