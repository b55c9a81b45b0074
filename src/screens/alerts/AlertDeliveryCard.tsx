import type { ReactNode } from "react";
import { Card, ListRow, RowList } from "@/components/ui";
import { useLocalization, useNow } from "@/contexts";
import { useRecord } from "@/hooks";
import { lastRunTable } from "@/services/background";

/** Says when the phone last ran the background task, on which notifications depend. */
export function AlertDeliveryCard(): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const now = useNow();
  const lastRun = useRecord(lastRunTable.getRef({ id: "scheduler" }));
  if (lastRun === undefined) return null;
  const title = lastRun
    ? buildPhrase((formatter) =>
        t("alerts.delivery.lastRun", { age: formatter.formatAge(now - lastRun.refreshedAt) }),
      )
    : t("alerts.delivery.neverRun");
  return (
    <Card>
      <RowList>
        <ListRow icon="clock-outline" title={title} subtitle={t("alerts.delivery.delay")} />
      </RowList>
    </Card>
  );
}
