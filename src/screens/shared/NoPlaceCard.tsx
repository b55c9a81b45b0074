import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StateCard } from "@/components/ui";
import { WeatherIcon } from "@/components/weather";
import { useLocalization } from "@/contexts";

export function NoPlaceCard(): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <StateCard
      illustration={<WeatherIcon skyState="partlyCloudy" size={72} />}
      title={t("common.noPlace.title")}
      message={t("common.noPlace.message")}
      action={{ label: t("common.noPlace.action"), onPress: () => navigation.navigate("Places") }}
    />
  );
}
