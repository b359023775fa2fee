import { memo, useRef } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { CameraValues } from '@/components/map/plain/useAnimatedCamera';
import type { ViewSize } from '@/geo/viewport';
import {
  getMetresPerDp,
  getWorldSize,
  getWrappedDeltaX,
  projectCoordinate,
} from '@/geo/webMercator';
import { fontFamilies, useTheme } from '@/styles';

import { parkLabels, streetLabels, TOWN_CENTRE, type TownLabel, townPaths } from './townPaths';

const LIGHT_COLORS = {
  ground: '#F1F0E8',
  house: '#E3E2D8',
  green: '#C9E6B8',
  footpath: '#EDF5E4',
  water: '#AED8EA',
  streetEdge: '#E2E0D4',
  street: '#FFFFFF',
  avenue: '#FFF4D4',
  streetLabel: '#56615A',
  parkLabel: '#25682A',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  ground: '#161D18',
  house: '#1F2821',
  green: '#1C3822',
  footpath: '#2C4A32',
  water: '#173747',
  streetEdge: '#111713',
  street: '#2D3830',
  avenue: '#433F2B',
  streetLabel: '#A3B1A7',
  parkLabel: '#81C784',
};

const GROUND_SIZE_METRES = 2400;
const LABEL_FONT_SIZE_DP = 11;
const MIN_LABEL_ZOOM = 15.4;
const CENTRE_POINT = projectCoordinate(TOWN_CENTRE);

function Labels({ labels, color }: { labels: TownLabel[]; color: string }) {
  return labels.map(({ text, x, y, angle }) => (
    <text key={`${x},${y}`} fill={color} transform={`translate(${x} ${y}) rotate(${angle})`}>
      {text}
    </text>
  ));
}

/** The seeded town's streets, in an SVG whose unit is the metre. */
export const TownLayer = memo(function TownLayer({
  values,
  size,
}: {
  values: CameraValues;
  size: ViewSize;
}) {
  const colors = useTheme().isDark ? DARK_COLORS : LIGHT_COLORS;
  const svgRef = useRef<SVGSVGElement>(null);

  const updateView = (x: number, y: number, zoom: number) => {
    const metresPerDp = getMetresPerDp(TOWN_CENTRE.lat, zoom);
    const metresPerWorld = metresPerDp * getWorldSize(zoom);
    const width = size.width * metresPerDp;
    const height = size.height * metresPerDp;
    const left = getWrappedDeltaX(CENTRE_POINT.x, x) * metresPerWorld - width / 2;
    const top = (y - CENTRE_POINT.y) * metresPerWorld - height / 2;
    const fontSize = zoom < MIN_LABEL_ZOOM ? 0 : LABEL_FONT_SIZE_DP * metresPerDp;
    svgRef.current?.setAttribute('viewBox', `${left} ${top} ${width} ${height}`);
    svgRef.current?.setAttribute('font-size', String(fontSize));
  };
  useAnimatedReaction(
    () => ({ x: values.x.get(), y: values.y.get(), zoom: values.zoom.get() }),
    ({ x, y, zoom }) => scheduleOnRN(updateView, x, y, zoom),
    [size],
  );

  return (
    <svg
      ref={svgRef}
      aria-hidden
      {...size}
      fontFamily={fontFamilies.regular}
      textAnchor="middle"
      dominantBaseline="central"
      style={{ position: 'absolute', pointerEvents: 'none' }}
    >
      <circle r={GROUND_SIZE_METRES / 2} fill={colors.ground} />
      <path d={townPaths.greens} fill={colors.green} />
      <path d={townPaths.footpaths} fill="none" stroke={colors.footpath} strokeWidth={3} />
      <path
        d={townPaths.water}
        fill={colors.water}
        stroke={colors.water}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <path
        d={townPaths.houses}
        fill={colors.house}
        stroke={colors.house}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {townPaths.streets.map(({ path, widthMetres }) => (
        <path key={path} d={path} stroke={colors.streetEdge} strokeWidth={widthMetres + 1.2} />
      ))}
      {townPaths.streets.map(({ path, widthMetres, isAvenue }) => (
        <path
          key={path}
          d={path}
          stroke={isAvenue ? colors.avenue : colors.street}
          strokeWidth={widthMetres}
        />
      ))}
      <Labels labels={streetLabels} color={colors.streetLabel} />
      <Labels labels={parkLabels} color={colors.parkLabel} />
    </svg>
  );
});
