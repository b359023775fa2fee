/** The podium's rings, from first to third. The podium drawing is the same in both themes. */
export const medalColors = ['#FFD66B', '#C5D5E6', '#F0A878'] as const;
