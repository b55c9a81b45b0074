import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { CreditLink } from "../ui";

/** Credits Open-Meteo and Copernicus, which produces the reanalysis and the dust model. */
export function HistoryCredit(): ReactNode {
  return <CreditLink label={useLocalization().t("history.credit")} />;
}
