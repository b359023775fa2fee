import type { Schemas } from '@/api/types';

export type WasteRound = Schemas['WasteRound'];
export type WasteKindSlug = WasteRound['slug'];
export type WasteBin = WasteRound['bin'];
