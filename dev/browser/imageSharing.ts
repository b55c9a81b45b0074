import type { ImageSharingAdapter } from "@/types/adapters/imageSharing";

export function createBrowserImageSharing(): ImageSharingAdapter {
  return {};
}
