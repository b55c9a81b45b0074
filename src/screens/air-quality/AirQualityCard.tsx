import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { AirQualitySummary } from "@/components/air-quality";
import { AppText, Button, Card, SkeletonCard } from "@/components/ui";
import { useLocalization } from "@/contexts";
import { useAirQuality } from "@/hooks/air-quality";
import { describeError } from "@/services";
import type { Place } from "@/types";

const CARD_HEIGHT = 151;

interface AirQualityCardProps {
  place: Place;
}

export function AirQualityCard({ place }: AirQualityCardProps): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { airQuality, isLoading, error, retryTask } = useAirQuality(place.site);
  if (isLoading) return <SkeletonCard height={CARD_HEIGHT} />;

  if (!airQuality) {
    return (
      <Card isStretched title={t("airQuality.title")}>
        <AppText variant="secondary">{error ? describeError(error, t) : t("airQuality.empty")}</AppText>
        <Button variant="secondary" label={t("common.retry")} onPress={retryTask} />
      </Card>
    );
  }
  return (
    <Card isStretched title={t("airQuality.title")} onOpen={() => navigation.navigate("AirQuality")}>
      <AirQualitySummary conditions={airQuality.conditions} pollen={airQuality.pollen} />
    </Card>
  );
}
