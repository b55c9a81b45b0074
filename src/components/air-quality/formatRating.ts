import type { AqiRating } from "@/domain/air-quality";
import { capitalizeText, type Formatter, type Translate } from "@/i18n";

/** Returns the category as a label of its own: "Very poor". */
export function formatCategory({ category }: AqiRating, t: Translate): string {
  return capitalizeText(t(`airQuality.categories.${category}`));
}

/** Returns the value with its category, for the middle of a sentence: "31, fair". */
export function formatRating(rating: AqiRating | null, formatter: Formatter, t: Translate): string {
  if (!rating) return formatter.formatNumber(null);
  return `${formatter.formatNumber(rating.aqi)}, ${t(`airQuality.categories.${rating.category}`)}`;
}

/** Returns the category as a sentence: "Air quality is fair." */
export function describeOverallRating({ category }: AqiRating, t: Translate): string {
  return t("airQuality.overall", { category: t(`airQuality.categories.${category}`) });
}
