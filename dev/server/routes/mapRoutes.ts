import type { Schemas } from '@/api/types';
import { getDistanceMetres } from '@/geo/coordinate';
import { containsCoordinate } from '@/geo/viewport';

import type { Database } from '../database';
import type { Router } from '../router';

type Pin = Schemas['Pin'];

const NEARBY_RADIUS_METRES = 15;

function buildPin(
  { id, lat, lng }: Pick<Pin, 'id' | 'lat' | 'lng'>,
  fields: Pick<Pin, 'type' | 'mission'> & Partial<Pin>,
): Pin {
  return { id, lat, lng, speciesTaxonId: null, reportType: null, isGuarded: false, ...fields };
}

function listPins({ trees, reports, plantings }: Database): Pin[] {
  return [
    ...[...trees.values()].map((tree) =>
      buildPin(tree, {
        type: 'tree',
        mission: tree.guardianId ? 'guarded' : 'needsGuardian',
        speciesTaxonId: tree.speciesTaxonId,
        isGuarded: tree.guardianId !== null,
      }),
    ),
    ...[...reports.values()].map((report) =>
      buildPin(report, { type: 'report', mission: 'awaitingCheck', reportType: report.type }),
    ),
    ...[...plantings.values()].map(({ mission, speciesTaxonId, ...planting }) =>
      buildPin(planting, { type: 'planting', mission, speciesTaxonId }),
    ),
  ];
}

export function addMapRoutes(router: Router, database: Database): void {
  router.on('get', '/map', ({ query }) => {
    const [west = -180, south = -90, east = 180, north = 90] = query.bbox.split(',').map(Number);
    const pins = listPins(database)
      .filter((pin) => containsCoordinate([west, south, east, north], pin))
      .filter((pin) => !query.type?.length || query.type.includes(pin.type))
      .filter((pin) => !query.species || query.species === pin.speciesTaxonId);
    return { pins, clusters: [] };
  });

  router.on('get', '/map/missions', ({ query }) => ({
    items: listPins(database)
      .map((pin) => ({ ...pin, distanceMetres: getDistanceMetres(query, pin) }))
      .sort((first, second) => first.distanceMetres - second.distanceMetres),
  }));

  router.on('get', '/trees/nearby', ({ query }) => ({
    items: [...database.trees.values()]
      .map((tree) => ({ tree, distanceMetres: getDistanceMetres(query, tree) }))
      .filter(({ distanceMetres }) => distanceMetres <= NEARBY_RADIUS_METRES),
  }));
}
