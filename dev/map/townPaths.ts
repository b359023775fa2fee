import town from './town.json';

/** Metres east and north of the town's centre. */
type TownPoint = readonly number[];

export interface TownLabel {
  text: string;
  x: number;
  y: number;
  angle: number;
}

const LOTS_PER_SIDE = 4;
const STREET_LABEL_INTERVAL_METRES = 350;

/** SVG's y axis points south. */
function toSvgPoint([east = 0, north = 0]: TownPoint = []): { x: number; y: number } {
  return { x: east, y: -north };
}

function toLinePath(points: readonly TownPoint[]): string {
  const pairs = points.map(toSvgPoint).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${pairs.join('L')}`;
}

function toAreaPath(polygons: readonly (readonly TownPoint[])[]): string {
  return polygons.map((polygon) => `${toLinePath(polygon)}Z`).join('');
}

/** Returns the point at the fractions (`u`, `v`) of a rectangular block's sides. */
function getBlockPoint([origin, uCorner, , vCorner]: readonly TownPoint[], u: number, v: number) {
  return [0, 1].map((axis) => {
    const start = origin?.[axis] ?? 0;
    return start + u * ((uCorner?.[axis] ?? 0) - start) + v * ((vCorner?.[axis] ?? 0) - start);
  });
}

/** Returns one house for each outer lot of a block, in sizes that vary with the indices. */
function getHouses(block: readonly TownPoint[], blockIndex: number): TownPoint[][] {
  return Array.from({ length: LOTS_PER_SIDE ** 2 }).flatMap((_, lotIndex) => {
    const column = lotIndex % LOTS_PER_SIDE;
    const row = Math.floor(lotIndex / LOTS_PER_SIDE);
    const isCourtyard = [column, row].every((index) => index > 0 && index < LOTS_PER_SIDE - 1);
    if (isCourtyard) return [];
    const uMargin = 0.06 + ((blockIndex * 7 + lotIndex * 5) % 4) * 0.04;
    const vMargin = 0.06 + ((blockIndex * 3 + lotIndex * 11) % 5) * 0.03;
    const getCorner = (u: number, v: number) =>
      getBlockPoint(block, (column + u) / LOTS_PER_SIDE, (row + v) / LOTS_PER_SIDE);
    return [
      [
        getCorner(uMargin, vMargin),
        getCorner(1 - uMargin, vMargin),
        getCorner(1 - uMargin, 1 - vMargin),
        getCorner(uMargin, 1 - vMargin),
      ],
    ];
  });
}

function getStreetLabels({ name, points }: (typeof town.streets)[number]): TownLabel[] {
  const start = toSvgPoint(points[0]);
  const end = toSvgPoint(points.at(-1));
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const labelCount = Math.max(1, Math.round(length / STREET_LABEL_INTERVAL_METRES));
  const angle = (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
  return Array.from({ length: labelCount }, (_, index) => {
    const fraction = (index + 0.5) / labelCount;
    const x = start.x + (end.x - start.x) * fraction;
    return { text: name, x, y: start.y + (end.y - start.y) * fraction, angle };
  });
}

export const TOWN_CENTRE = town.centre;

export const townPaths = {
  greens: toAreaPath([...town.parks.map((park) => park.polygon), ...town.riverBanks]),
  footpaths: town.parks.flatMap((park) => park.paths.map(toLinePath)).join(''),
  water: toAreaPath(town.water.map((body) => body.polygon)),
  houses: toAreaPath(town.blocks.flatMap(getHouses)),
  streets: town.streets.map(({ kind, widthMetres, points }) => ({
    isAvenue: kind === 'avenue',
    widthMetres,
    path: toLinePath(points),
  })),
};

export const streetLabels = town.streets.flatMap(getStreetLabels);

export const parkLabels: TownLabel[] = town.parks.map(({ name, labelPoint }) => ({
  text: name,
  angle: 0,
  ...toSvgPoint(labelPoint),
}));
