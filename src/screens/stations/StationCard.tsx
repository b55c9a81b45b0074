import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StatusRow } from "@/components/alerts";
import { StationSummary } from "@/components/stations";
import { AppText, Button, Card, CreditLink, SkeletonCard } from "@/components/ui";
import { KEY_PROVIDERS } from "@/config/keyProviders";
import { useLocalization } from "@/contexts";
import { useRefreshTask } from "@/hooks";
import { useNearestObservation } from "@/hooks/stations";
import { describeError } from "@/services";
import type { Place } from "@/types";

const CARD_HEIGHT = 152;
const SOURCES = { ...KEY_PROVIDERS, airport: { name: "NOAA", homeUrl: "https://aviationweather.gov" } };

interface StationCardProps {
  place: Place;
}

export function StationCard({ place: { site } }: StationCardProps): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { observation, keyProblem } = useNearestObservation(site);
  const { error, retryTask } = useRefreshTask("station", site);

  if (observation === undefined && !error) return <SkeletonCard height={CARD_HEIGHT} />;
  if (!observation) {
    return (
      <Card title={t("stations.title")}>
        <AppText variant="secondary">{error ? describeError(error, t) : t("stations.empty")}</AppText>
        {error && <Button variant="secondary" label={t("common.retry")} onPress={retryTask} />}
      </Card>
    );
  }
  const source = SOURCES[observation.type];
  return (
    <Card title={t("stations.title")}>
      <View className="-mb-3 -mt-2">
        <StationSummary observation={observation} site={site} />
        <View className="-ml-2 flex-row">
          <CreditLink label={t("stations.credit", { source: source.name })} url={source.homeUrl} />
        </View>
      </View>
      {keyProblem === "unsubscribed" && (
        <StatusRow
          isNested
          icon="key-outline"
          title={t("stations.unsubscribed")}
          actionLabel={t("alerts.status.addKey")}
          onPress={() => navigation.navigate("ApiKeys")}
        />
      )}
    </Card>
  );
}
