/** The tile behind each bin. The Waste game is always in daylight. */
export const wasteBinColors = {
  paper: { tint: '#EAF2FB', edge: '#C9DCF1' },
  glass: { tint: '#ECF4ED', edge: '#CCE0CE' },
  plasticMetal: { tint: '#FFF4DF', edge: '#F8DFAE' },
  organic: { tint: '#F5F0EB', edge: '#E1D5C9' },
  hazardous: { tint: '#FAECEC', edge: '#EFCBCB' },
  residual: { tint: '#F1F2F1', edge: '#D7DAD8' },
} as const;
