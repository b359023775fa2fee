/** The tile behind each bin. The Waste game is always in daylight. */
export const wasteBinColors = {
  paper: { tint: '#EAF2FB', edge: '#C9DCF1' },
  glass: { tint: '#ECF4ED', edge: '#CCE0CE' },
  plasticMetal: { tint: '#FFF4DF', edge: '#F8DFAE' },
  organic: { tint: '#F5F0EB', edge: '#E1D5C9' },
  hazardous: { tint: '#FAECEC', edge: '#EFCBCB' },
  residual: { tint: '#F1F2F1', edge: '#D7DAD8' },
} as const;

export const quizSceneColors = {
  wasteSky: ['#A9DCE8', '#F3F5D8'],
  meadowSky: ['#C9E8DE', '#F6F8DC'],
  /** The bottom edge of assets/games/quiz/horizon.png. */
  grass: '#86C36C',
} as const;
