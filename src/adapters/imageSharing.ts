import type { ImageSharingAdapter } from "@/types/adapters/imageSharing";

export function createImageSharingAdapter(): ImageSharingAdapter {
  return {};
}
