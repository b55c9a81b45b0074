import { max } from "d3-array";
import type { ReactNode } from "react";
import { UsageRow } from "@/components/settings";
import { AppText, Card, IconButton, RowList } from "@/components/ui";
import { BRIEF_VISIT_RETENTION_DAYS, REGULAR_VISIT_DAY_COUNT } from "@/config";
import { useLocalization, useServices } from "@/contexts";
import type { SiteUsage } from "@/services/user-data";
import { colors } from "@/theme";
import { ClearDownloadsAction } from "./ClearDownloadsAction";
import { ConfirmedAction } from "./ConfirmedAction";

interface SiteUsageCardsProps {
  sites: SiteUsage[];
}

/** The size of each place, and of each site that no place refers to any more. */
export function SiteUsageCards({ sites }: SiteUsageCardsProps): ReactNode {
  const { t } = useLocalization();
  const maxByteCount = max(sites, (usage) => usage.totalByteCount) ?? 0;
  const placeSites = sites.filter((usage) => usage.places.length > 0);
  const earlierSites = sites.filter((usage) => usage.places.length === 0);
  return (
    <>
      <Card title={t("places.title")}>
        {placeSites.length === 0 ? (
          <AppText variant="secondary">{t("places.empty.title")}</AppText>
        ) : (
          <RowList>
            {placeSites.map((usage) => (
              <PlaceUsageRow key={usage.siteId} usage={usage} maxByteCount={maxByteCount} />
            ))}
          </RowList>
        )}
      </Card>
      {earlierSites.length > 0 && (
        <Card title={t("settings.storage.earlier.title")}>
          <AppText variant="secondary">
            {t("privacy.kept.locations.subtitle", {
              visitDays: REGULAR_VISIT_DAY_COUNT,
              retentionDays: BRIEF_VISIT_RETENTION_DAYS,
            })}
          </AppText>
          <RowList>
            {earlierSites.map((usage) => (
              <EarlierLocationRow key={usage.siteId} usage={usage} maxByteCount={maxByteCount} />
            ))}
          </RowList>
        </Card>
      )}
    </>
  );
}

interface SiteRowProps {
  usage: SiteUsage;
  maxByteCount: number;
}

function PlaceUsageRow({ usage, maxByteCount }: SiteRowProps): ReactNode {
  const { t, display } = useLocalization();
  const name = display.formatList([...new Set(usage.places.map((place) => place.name))]);
  const button = (
    <ClearDownloadsAction
      title={t("settings.storage.clear.placeQuestion", { name })}
      siteId={usage.siteId}
      renderButton={(onPress, isRunning) => (
        <IconButton
          icon="broom"
          color={colors.secondary}
          label={t("settings.storage.clear.place", { name })}
          isDisabled={isRunning || usage.downloadedByteCount === 0}
          onPress={onPress}
        />
      )}
    />
  );
  return <UsageRow name={name} usage={usage} maxByteCount={maxByteCount} button={button} />;
}

function EarlierLocationRow({ usage, maxByteCount }: SiteRowProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const { userData } = useServices();
  const name = usage.site?.name ?? t("settings.storage.earlier.unnamed");
  const lastVisitDate = usage.site?.lastVisitDate;
  const detail = lastVisitDate
    ? buildPhrase((formatter) =>
        t("settings.storage.earlier.lastVisit", { date: formatter.formatDate(lastVisitDate, "dateShort") }),
      )
    : null;
  const button = (
    <ConfirmedAction
      title={t("places.edit.deleteTitle", { name })}
      message={t("places.edit.deleteMessage")}
      confirmLabel={t("common.delete")}
      operation={() => userData.deleteEarlierLocation(usage.siteId)}
      renderButton={(onPress, isRunning) => (
        <IconButton
          icon="trash-can-outline"
          color={colors.red}
          label={t("settings.storage.earlier.delete", { name })}
          isDisabled={isRunning}
          onPress={onPress}
        />
      )}
    />
  );
  return <UsageRow name={name} detail={detail} usage={usage} maxByteCount={maxByteCount} button={button} />;
}
