export const radii = { sm: 8, control: 12, row: 16, card: 20, hero: 24, round: 999 } as const;
