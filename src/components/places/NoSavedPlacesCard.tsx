import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { StateCard } from "../ui";
import { WeatherIcon } from "../weather";

/** The empty state of a list of places below a search field. */
export function NoSavedPlacesCard(): ReactNode {
  const { t } = useLocalization();
  return (
    <StateCard
      illustration={<WeatherIcon skyState="partlyCloudy" size={72} />}
      title={t("places.empty.title")}
      message={t("places.empty.message")}
    />
  );
}
