export type OrientationAdapter = object;
