/** Colours that belong with the games' drawings, and so are the same in both themes. */
export const gameColors = {
  flight: '#CDEBF6',
  waste: '#FFEFC2',
  leaf: '#E4F4CF',
  size: '#E9E2F7',
  stage: ['#124820', '#1A5726', '#2E7D32'],
  daySky: ['#7FC6E2', '#BDE3E8', '#EAECCF', '#FEE2AE', '#FFD9A0'],
  sunsetSky: ['#9AA8E0', '#E1BDD3', '#F9CEB0', '#FFBA87', '#FFAB76'],
  nightShade: 'rgba(6, 22, 62, 0.62)',
};
