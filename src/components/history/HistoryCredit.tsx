import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { CreditLink } from "../ui";

/** Credits Open-Meteo and Copernicus, which produces the reanalysis. */
export function HistoryCredit(): ReactNode {
  return <CreditLink label={useLocalization().t("history.credit")} />;
}
