import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";
import type { ImageSharingAdapter } from "@/types/adapters/imageSharing";
import { createSharedFile } from "./sharedFile";

export function createImageSharingAdapter(): ImageSharingAdapter {
  return {
    async shareViewAsImage(view) {
      // The library's own temporary file would be out of reach when the user deletes all data.
      const base64 = await captureRef(view, { format: "png", result: "base64" });
      const file = createSharedFile("verimeteo.png");
      file.write(base64, { encoding: "base64" });
      await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" });
    },
  };
}
