export const spacing = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32 } as const;

export type SpacingName = keyof typeof spacing;

/** Smallest width and height of a touch target, in dp. */
export const MIN_TARGET_SIZE = 44;
