import type { View } from "react-native";

export interface ImageSharingAdapter {
  /** Renders `view` to a PNG file and opens the share sheet for it. `view` must not be collapsable. */
  shareViewAsImage(view: View): Promise<void>;
}
