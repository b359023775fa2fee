import type { Schemas } from '@/api/types';

import { Refusal } from './replies';

/** The contents of the in-memory server. Tests read and write them directly. */
export interface Database {
  codeByEmail: Map<string, string>;
  userByEmail: Map<string, Schemas['Profile']>;
  emailByToken: Map<string, string>;
  /** The text content of each uploaded file, by media key. */
  media: Map<string, string>;
  trees: Map<string, Schemas['TreeDetail']>;
  reports: Map<string, Schemas['ReportDetail']>;
  plantings: Map<string, Schemas['PlantingDetail']>;
  stories: Map<string, Schemas['StoryDetail']>;
  votes: Schemas['VoteDetail'][];
}

export function createDatabase(): Database {
  return {
    codeByEmail: new Map(),
    userByEmail: new Map(),
    emailByToken: new Map(),
    media: new Map(),
    trees: new Map(),
    reports: new Map(),
    plantings: new Map(),
    stories: new Map(),
    votes: [],
  };
}

export function getUserOrRefuse(database: Database, token = ''): Schemas['Profile'] {
  const user = database.userByEmail.get(database.emailByToken.get(token) ?? '');
  if (!user) throw new Refusal(401, 'UNAUTHORISED');
  return user;
}

export function getItemOrRefuse<Item>(items: Map<string, Item>, id: string): Item {
  const item = items.get(id);
  if (!item) throw new Refusal(404, 'NOT_FOUND');
  return item;
}

export function toPublicUser({ id, displayName }: Schemas['Profile']): Schemas['PublicUser'] {
  return { id, displayName };
}

interface Upload<Item> {
  id: string;
  user: Schemas['Profile'];
  mediaKey: string;
  buildItem: () => Item;
}

/** The idempotent PUT: a repeat returns the stored item, and another user's ID is refused. */
export function putItem<Item extends { createdBy: string | null }>(
  database: Database,
  items: Map<string, Item>,
  { id, user, mediaKey, buildItem }: Upload<Item>,
): Item {
  const storedItem = items.get(id);
  if (storedItem && storedItem.createdBy !== user.id) throw new Refusal(409, 'ID_IN_USE');
  if (storedItem) return storedItem;
  if (!database.media.has(mediaKey)) throw new Refusal(409, 'MEDIA_KEY_UNAVAILABLE');
  const item = buildItem();
  items.set(id, item);
  return item;
}
