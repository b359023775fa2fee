/** Where the world is drawn. The simulation depends on none of these values. */
export const WORLD_HEIGHT = 844;
/** The width of a scenery tile, and of the widest view of the world. */
export const MAX_VIEW_WIDTH = 780;
export const BIRD_VIEW_X = 104;

/** A browser otherwise rasterises a moving drawing again on every frame. Phones ignore it. */
export const MOVING_LAYER_STYLE = { position: 'absolute', willChange: 'transform' } as const;
