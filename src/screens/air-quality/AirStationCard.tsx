import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { AppText, Button, Card, CreditLink, ListRow, RowList, SpokenGroup } from "@/components/ui";
import { KEY_PROVIDERS } from "@/config/keyProviders";
import { useLocalization } from "@/contexts";
import { AIR_STATION_RADIUS_KM, type AnnualAirReport } from "@/domain/air-quality";
import type { AirStationState } from "@/hooks/air-quality";
import type { Phrase } from "@/i18n";
import { describeError } from "@/services";
import { colors } from "@/theme";
import type { AirStation, AnnualAirMetric } from "@/types/airQuality";

interface AirStationCardProps {
  state: AirStationState;
  report: AnnualAirReport;
  onSelectMetric(metric: AnnualAirMetric): void;
}

/** The station that the annual chart compares with the model, or the reason why there is none. */
export function AirStationCard(props: AirStationCardProps): ReactNode {
  const { t } = useLocalization();
  const { station } = props.state;
  return (
    <Card isStretched title={t("airQuality.station.title")}>
      {station && <StationRow station={station} />}
      <StationStatus {...props} />
    </Card>
  );
}

interface StationProps {
  station: AirStation;
}

export function AirStationCredit({ station }: StationProps): ReactNode {
  const { t } = useLocalization();
  return (
    <CreditLink
      label={t("airQuality.station.credit", { provider: station.providerName })}
      url={KEY_PROVIDERS.openaq.homeUrl}
    />
  );
}

function StationRow({ station }: StationProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  return (
    <RowList>
      <ListRow
        icon="access-point"
        iconColor={colors.amber}
        title={station.name ?? station.providerName}
        subtitle={buildPhrase((formatter) =>
          t("stations.distance", {
            distance: formatter.formatDistance(station.distanceKm, { decimalCount: 1 }),
          }),
        )}
      />
    </RowList>
  );
}

function StationStatus({ state, report, onSelectMetric }: AirStationCardProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const navigation = useNavigation();
  const { keyProblem, station, error, isDownloading, retryDownload } = state;

  if (keyProblem) {
    return (
      <StatusMessage
        message={t(
          keyProblem === "missing" ? "airQuality.station.needsKey" : "airQuality.station.keyRejected",
        )}
        action={{ label: t("alerts.status.addKey"), onPress: () => navigation.navigate("ApiKeys") }}
      />
    );
  }
  if (error) {
    return (
      <StatusMessage
        message={describeError(error, t)}
        action={{ label: t("common.retry"), onPress: retryDownload }}
      />
    );
  }
  if (station === undefined) return <BusyMessage message={t("airQuality.station.searching")} />;
  if (station === null) {
    const message = buildPhrase((formatter) =>
      t("airQuality.station.none", { distance: formatter.formatDistance(AIR_STATION_RADIUS_KM) }),
    );
    return <StatusMessage message={message} />;
  }

  const isDayCount = report.metric === "badAirDayCount";
  if (isDayCount && isDownloading) return <BusyMessage message={t("airQuality.station.counting")} />;
  if (report.rows.some(({ stationValue }) => stationValue !== null)) {
    return (
      <StatusMessage
        message={t(isDayCount ? "airQuality.station.dayCountNote" : "airQuality.station.meanNote")}
      />
    );
  }
  const [{ pollutant }] = station.years[station.years.length - 1].means;
  return (
    <StatusMessage
      message={t(
        report.metric === "europeanIndex" ? "airQuality.station.noIndex" : "airQuality.station.notMeasured",
      )}
      action={{ label: t("airQuality.station.showMeasurements"), onPress: () => onSelectMetric(pollutant) }}
    />
  );
}

interface StatusMessageProps {
  message: Phrase | string;
  action?: { label: string; onPress(): void };
}

function StatusMessage({ message, action }: StatusMessageProps): ReactNode {
  return (
    <>
      <AppText variant="secondary" phrase={message} />
      {action && <Button variant="secondary" {...action} />}
    </>
  );
}

interface BusyMessageProps {
  message: string;
}

function BusyMessage({ message }: BusyMessageProps): ReactNode {
  return (
    <SpokenGroup label={message} aria-busy className="flex-row items-center gap-3">
      <ActivityIndicator color={colors.amber} />
      <AppText variant="secondary" className="flex-1">
        {message}
      </AppText>
    </SpokenGroup>
  );
}
