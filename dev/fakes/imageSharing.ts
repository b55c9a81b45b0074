import type { View } from "react-native";
import type { ImageSharingAdapter } from "@/types/adapters/imageSharing";

export interface FakeImageSharing extends ImageSharingAdapter {
  sharedViews: View[];
}

export function createFakeImageSharing(): FakeImageSharing {
  const sharedViews: View[] = [];
  return { sharedViews, shareViewAsImage: async (view) => void sharedViews.push(view) };
}
