import type { Schemas } from '@/api/types';

import { getItemOrRefuse, getUserOrRefuse, putItem, toPublicUser, type Database } from '../database';
import { buildTree, SAMPLE_SPECIES } from '../factories';
import { Refusal } from '../replies';
import type { Router } from '../router';
import { awardEit } from './rewardRoutes';

function getSpeciesFields(speciesTaxonId: string | null) {
  const species = SAMPLE_SPECIES.find(({ taxonId }) => taxonId === speciesTaxonId);
  return {
    speciesTaxonId,
    speciesName: species?.names.en ?? null,
    speciesState: species ? 'confirmed' : 'unknown',
  } satisfies Partial<Schemas['TreeDetail']>;
}

export function addTreeRoutes(router: Router, database: Database): void {
  const { trees } = database;

  router.on('put', '/trees/{tree_id}', ({ token, params, body }) => {
    const user = getUserOrRefuse(database, token);
    if (body.existingTreeId) return getItemOrRefuse(trees, body.existingTreeId);
    const { lat, lng, photoKey, capturedAt, speciesTaxonId = null, isSpeciesUnknown } = body;
    const isPending = !speciesTaxonId && !isSpeciesUnknown;
    const id = params.tree_id;
    const buildItem = () =>
      buildTree({
        ...{ id, lat, lng, photoKey, capturedAt },
        ...getSpeciesFields(speciesTaxonId),
        ...(isPending && { status: 'pending', speciesState: 'pending' }),
        createdAt: new Date().toISOString(),
        createdBy: user.id,
        creator: toPublicUser(user),
        award: awardEit(user, 'scan'),
      });
    return putItem(database, trees, { id, user, mediaKey: photoKey, buildItem });
  });

  router.on('get', '/trees/{tree_id}', ({ params }) => getItemOrRefuse(trees, params.tree_id));

  router.on('delete', '/trees/{tree_id}', ({ params }) => void trees.delete(params.tree_id));

  router.on('put', '/trees/{tree_id}/species', ({ params, body }) =>
    Object.assign(getItemOrRefuse(trees, params.tree_id), getSpeciesFields(body.speciesTaxonId)),
  );

  router.on('put', '/trees/{tree_id}/guardian', ({ token, params }) => {
    const user = getUserOrRefuse(database, token);
    const tree = getItemOrRefuse(trees, params.tree_id);
    if (tree.guardianId && tree.guardianId !== user.id) throw new Refusal(409, 'ALREADY_GUARDED');
    const guardedSince = tree.guardedSince ?? new Date().toISOString();
    return Object.assign(tree, { guardianId: user.id, guardian: toPublicUser(user), guardedSince });
  });

  router.on('delete', '/trees/{tree_id}/guardian', ({ params }) => {
    const tree = getItemOrRefuse(trees, params.tree_id);
    return Object.assign(tree, { guardianId: null, guardian: null, guardedSince: null });
  });

  router.on('post', '/votes', ({ token, body: { treeId } }) => {
    const userId = getUserOrRefuse(database, token).id;
    const tree = getItemOrRefuse(trees, treeId);
    const day = new Date().toISOString().slice(0, 10);
    if (database.votes.some((vote) => vote.userId === userId && vote.day === day)) {
      throw new Refusal(409, 'ALREADY_VOTED');
    }
    Object.assign(tree, { voteCount: tree.voteCount + 1, hasVotedToday: true, isMyVote: true });
    const vote = { userId, treeId, day, voteCount: tree.voteCount };
    database.votes.push(vote);
    return vote;
  });

  router.on('get', '/me/trees', ({ token, query }) => {
    const { id } = getUserOrRefuse(database, token);
    const userField = query.relation === 'scanned' ? 'createdBy' : 'guardianId';
    return { items: [...trees.values()].filter((tree) => tree[userField] === id), nextCursor: null };
  });
}
