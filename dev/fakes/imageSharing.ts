import type { ImageSharingAdapter } from "@/types/adapters/imageSharing";

export type FakeImageSharing = ImageSharingAdapter;

export function createFakeImageSharing(): FakeImageSharing {
  return {};
}
