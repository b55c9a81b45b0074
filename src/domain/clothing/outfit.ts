export type ClothingBand = "cold" | "cool" | "mild" | "warm" | "hot";

export type Garment =
  | "winterCoat"
  | "warmJacket"
  | "lightJacket"
  | "jumper"
  | "longSleeve"
  | "tShirt"
  | "trousers"
  | "shorts"
  | "lightShoes"
  | "scarf"
  | "beanie"
  | "sunglasses"
  | "umbrella"
  | "raincoat"
  | "boots";

export interface TemperatureRange {
  minC: number;
  maxC: number;
}

export interface Outfit {
  /** The band of the range's coldest temperature. */
  band: ClothingBand;
  /** The range spans more than one band. */
  needsLayers: boolean;
  garments: Garment[];
}

const GARMENTS_BY_BAND: Record<ClothingBand, Garment[]> = {
  cold: ["winterCoat", "jumper", "scarf", "beanie"],
  cool: ["warmJacket", "jumper", "trousers"],
  mild: ["lightJacket", "longSleeve", "trousers"],
  warm: ["tShirt", "trousers", "lightShoes"],
  hot: ["tShirt", "shorts", "lightShoes"],
};

/** A positive `comfortOffsetC` means that the user feels the cold, so it lowers the effective temperature. */
function getClothingBand(feelsLikeC: number, comfortOffsetC: number): ClothingBand {
  const effectiveC = feelsLikeC - comfortOffsetC;
  if (effectiveC < 5) return "cold";
  if (effectiveC < 12) return "cool";
  if (effectiveC < 18) return "mild";
  return effectiveC <= 24 ? "warm" : "hot";
}

/** Dresses for the coldest temperature of the range. */
export function selectOutfit({ minC, maxC }: TemperatureRange, comfortOffsetC: number): Outfit {
  const band = getClothingBand(minC, comfortOffsetC);
  return {
    band,
    needsLayers: band !== getClothingBand(maxC, comfortOffsetC),
    garments: GARMENTS_BY_BAND[band],
  };
}

/** Lists the garments for both ends of the range, as for a suitcase. */
export function listGarmentsForRange({ minC, maxC }: TemperatureRange, comfortOffsetC: number): Garment[] {
  return [
    ...new Set([minC, maxC].flatMap((valueC) => GARMENTS_BY_BAND[getClothingBand(valueC, comfortOffsetC)])),
  ];
}
