/** Colours that belong with the games' drawings, and so are the same in both themes. */
export const gameColors = {
  flight: '#CDEBF6',
  waste: '#FFEFC2',
  leaf: '#E4F4CF',
  size: '#E9E2F7',
  nightShade: 'rgba(6, 22, 62, 0.62)',
};
