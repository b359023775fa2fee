import type { Schemas } from '@/api/types';

import {
  getItemOrRefuse,
  getUserOrRefuse,
  putItem,
  toPublicUser,
  type Database,
} from '../database';
import type { Router } from '../router';
import { awardEit } from './rewardRoutes';

function getAuthorFields(user: Schemas['Profile']) {
  const createdAt = new Date().toISOString();
  return { createdAt, createdBy: user.id, author: toPublicUser(user), isOwn: true, isHidden: false };
}

/** Adds the routes of reports, plantings and stories. */
export function addFieldRoutes(router: Router, database: Database): void {
  const { reports, plantings, stories } = database;

  router.on('put', '/reports/{report_id}', ({ token, params: { report_id: id }, body }) => {
    const user = getUserOrRefuse(database, token);
    const buildItem = (): Schemas['ReportDetail'] => ({
      id,
      note: '',
      ...body,
      ...getAuthorFields(user),
      status: 'open',
      mission: 'awaitingCheck',
      resolvedAt: null,
      award: awardEit(user, 'report'),
    });
    return putItem(database, reports, { id, user, mediaKey: body.photoKey, buildItem });
  });
  router.on('get', '/reports/{report_id}', ({ params }) =>
    getItemOrRefuse(reports, params.report_id),
  );
  router.on('delete', '/reports/{report_id}', ({ params }) => void reports.delete(params.report_id));
  router.on('get', '/reports/nearby', () => ({ items: [] }));

  router.on('put', '/plantings/{planting_id}', ({ token, params: { planting_id: id }, body }) => {
    const user = getUserOrRefuse(database, token);
    const buildItem = (): Schemas['PlantingDetail'] => ({
      id,
      speciesTaxonId: null,
      ...body,
      ...getAuthorFields(user),
      mission: 'newlyPlanted',
      co2KgPerYear: 22,
      award: awardEit(user, 'plant'),
    });
    return putItem(database, plantings, { id, user, mediaKey: body.photoKey, buildItem });
  });
  router.on('get', '/plantings/{planting_id}', ({ params }) =>
    getItemOrRefuse(plantings, params.planting_id),
  );
  router.on(
    'delete',
    '/plantings/{planting_id}',
    ({ params }) => void plantings.delete(params.planting_id),
  );

  router.on('put', '/stories/{story_id}', ({ token, params: { story_id: id }, body }) => {
    const user = getUserOrRefuse(database, token);
    const tree = getItemOrRefuse(database.trees, body.treeId);
    function buildItem(): Schemas['StoryDetail'] {
      tree.storyCount += 1;
      // This server does not decode audio.
      return { id, ...body, ...getAuthorFields(user), durationSec: 10 };
    }
    return putItem(database, stories, { id, user, mediaKey: body.audioKey, buildItem });
  });
  router.on('get', '/trees/{tree_id}/stories', ({ params }) => ({
    items: [...stories.values()].filter(({ treeId }) => treeId === params.tree_id),
    nextCursor: null,
  }));
  router.on('delete', '/stories/{story_id}', ({ params }) => void stories.delete(params.story_id));
}
