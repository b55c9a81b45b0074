import glassesSun from "@lucide/lab/dist/esm/icons/glasses-sun";
import hatBeanie from "@lucide/lab/dist/esm/icons/hat-beanie";
import jacket from "@lucide/lab/dist/esm/icons/jacket";
import jacketSports from "@lucide/lab/dist/esm/icons/jacket-sports";
import scarf from "@lucide/lab/dist/esm/icons/scarf";
import shirtLongSleeve from "@lucide/lab/dist/esm/icons/shirt-long-sleeve";
import shirtVNeck from "@lucide/lab/dist/esm/icons/shirt-t-v-neck";
import shorts from "@lucide/lab/dist/esm/icons/shorts";
import sneaker from "@lucide/lab/dist/esm/icons/sneaker";
import sweater from "@lucide/lab/dist/esm/icons/sweater";
import trousers from "@lucide/lab/dist/esm/icons/trousers";
import type { Garment } from "@/domain/clothing";
import { colors } from "@/theme";

type IconNode = typeof jacket;

/** For the garments that Lucide Lab lacks, drawn on its 24-point grid. */
function buildIconNode(pathData: string): IconNode {
  return [["path", { d: pathData, key: "outline" }]];
}

const winterCoat = buildIconNode(
  "M9 2h6l1 3H8zM8 5L4 6.5Q2 7.5 2 9.5V17h4M16 5l4 1.5q2 1 2 3V17h-4M6 9v12q0 1 1 1h10q1 0 1-1V9M12 5v17M6 10.5h12M6 14.5h12M6 18.5h12",
);
const raincoat = buildIconNode(
  "M12 10L8 7.5V6a4 4 0 0 1 8 0v1.5zM8 7.5L5 9q-1.3.7-1.5 2L2 18l4.3.5M16 7.5L19 9q1.3.7 1.5 2l1.5 7-4.3.5M7 12L6 22h12l-1-10M12 10v12",
);
const umbrella = buildIconNode(
  "M2 13a10 10 0 0 1 20 0q-3.3-2.5-6.7 0-3.3-2.5-6.6 0Q5.3 10.5 2 13zM12 2v1M12 12v8a2 2 0 0 1-4 0",
);
const boots = buildIconNode(
  "M4 2h10v4H4zM5 6v7q-1 2-1 5v4h5v-1h3l1 1h8v-4q0-3-4-4l-4-2V6M4 18h17M13 9h-2M13 12l-1.5 1.5",
);

export const GARMENT_ICONS: Record<Garment, { node: IconNode; color: string }> = {
  winterCoat: { node: winterCoat, color: colors.amber },
  warmJacket: { node: jacketSports, color: colors.amber },
  lightJacket: { node: jacket, color: colors.amber },
  tShirt: { node: shirtVNeck, color: colors.amber },
  jumper: { node: sweater, color: colors.primary },
  longSleeve: { node: shirtLongSleeve, color: colors.primary },
  trousers: { node: trousers, color: colors.primary },
  shorts: { node: shorts, color: colors.primary },
  lightShoes: { node: sneaker, color: colors.primary },
  scarf: { node: scarf, color: colors.primary },
  beanie: { node: hatBeanie, color: colors.primary },
  sunglasses: { node: glassesSun, color: colors.yellow },
  umbrella: { node: umbrella, color: colors.cyan },
  raincoat: { node: raincoat, color: colors.cyan },
  boots: { node: boots, color: colors.cyan },
};
