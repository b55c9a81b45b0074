import { captureRef } from "react-native-view-shot";
import type { ImageSharingAdapter } from "@/types/adapters/imageSharing";

/** A download replaces the share sheet. */
export function createBrowserImageSharing(): ImageSharingAdapter {
  return {
    async shareViewAsImage(view) {
      const dataUri = await captureRef(view, { format: "png", result: "data-uri" });
      Object.assign(document.createElement("a"), { href: dataUri, download: "verimeteo.png" }).click();
    },
  };
}
