/** The width and height of the world in EPSG:3857, whose origin is its centre. */
export const WORLD_SIZE_M = 40_075_016.686;
