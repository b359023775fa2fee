import type { WasteBin } from './types';

export const WASTE_BIN_ROWS: readonly (readonly WasteBin[])[] = [
  ['paper', 'glass', 'plasticMetal'],
  ['organic', 'hazardous', 'residual'],
];

export const WASTE_BINS = WASTE_BIN_ROWS.flat();
