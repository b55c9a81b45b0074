import { captureRef } from "react-native-view-shot";
import type { ImageSharingAdapter } from "@/types/adapters/imageSharing";

// The browser capture finds the text baseline with an inline image, which Tailwind's reset makes a block.
const INLINE_IMAGE_CSS = "img { display: inline }";

/** A download replaces the share sheet. */
export function createBrowserImageSharing(): ImageSharingAdapter {
  return {
    async shareViewAsImage(view) {
      const style = Object.assign(document.createElement("style"), { textContent: INLINE_IMAGE_CSS });
      document.head.append(style);
      const dataUri = await captureRef(view, { format: "png", result: "data-uri" }).finally(() =>
        style.remove(),
      );
      Object.assign(document.createElement("a"), { href: dataUri, download: "verimeteo.png" }).click();
    },
  };
}
