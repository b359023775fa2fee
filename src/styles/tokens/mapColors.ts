const lightMapColors = {
  ground: '#E8F0E2',
  land: '#E8F0E2',
  sea: '#BFDFEC',
  gridLine: '#D8E5D1',
  gridMark: '#B7CEAE',
  cluster: '#2E7D32',
  clusterHalo: 'rgba(46, 125, 50, 0.2)',
  onCluster: '#FFFFFF',
  userLocation: '#1976D2',
  userAccuracy: 'rgba(25, 118, 210, 0.14)',
  markerRim: '#FFFFFF',
};

export type MapColors = typeof lightMapColors;

const darkMapColors: MapColors = {
  ...lightMapColors,
  ground: '#131D16',
  land: '#1F3024',
  sea: '#0E1C24',
  gridLine: '#1B281F',
  gridMark: '#2F4535',
  clusterHalo: 'rgba(129, 199, 132, 0.22)',
  userLocation: '#42A5F5',
  userAccuracy: 'rgba(66, 165, 245, 0.18)',
};

export function getMapColors(isDark: boolean): MapColors {
  return isDark ? darkMapColors : lightMapColors;
}
