/** Sizes in dp that the plain map and the Mapbox layers share. */
export const CLUSTER_RADIUS = 19;
export const CLUSTER_HALO_RADIUS = 26;
export const USER_LOCATION_RADIUS = 8;
export const MARKER_RIM_WIDTH = 2.5;
