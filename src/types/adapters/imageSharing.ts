export type ImageSharingAdapter = object;
