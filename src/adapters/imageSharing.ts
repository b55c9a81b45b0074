import { shareAsync } from "expo-sharing";
import { captureRef, releaseCapture } from "react-native-view-shot";
import type { ImageSharingAdapter } from "@/types/adapters/imageSharing";

export function createImageSharingAdapter(): ImageSharingAdapter {
  let imageUri: string | null = null;
  return {
    // A file stays until the next one is made, because on Android the receiving app can read it later.
    async shareViewAsImage(view) {
      if (imageUri) releaseCapture(imageUri);
      imageUri = await captureRef(view, { format: "png", result: "tmpfile" });
      await shareAsync(imageUri, { mimeType: "image/png", UTI: "public.png" });
    },
  };
}
