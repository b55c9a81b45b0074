export const MIN_PROTECTION_UV_INDEX = 3;
