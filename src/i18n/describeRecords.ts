import type { RecordKind, RecordSet } from "@/domain/climate";
import { colors } from "@/theme";
import type { IsoDate } from "@/types";
import type { Localization } from "./createLocalization";

const RECORD_STYLES = [
  { kind: "hottest", quantity: "temperature", color: colors.coral, options: { decimalCount: 1 } },
  { kind: "coldest", quantity: "temperature", color: colors.blue, options: { decimalCount: 1 } },
  { kind: "wettest", quantity: "rain", color: colors.cyan, options: {} },
] as const;

interface RecordDescription {
  kind: RecordKind;
  date: IsoDate;
  label: string;
  value: string;
  color: (typeof RECORD_STYLES)[number]["color"];
  spokenLabel: string;
}

export function describeRecords(
  records: RecordSet,
  { t, display, spoken }: Localization,
): RecordDescription[] {
  return RECORD_STYLES.flatMap(({ kind, quantity, color, options }) => {
    const record = records[kind];
    // A date on which it has never rained has no wettest year.
    if (!record || (kind === "wettest" && record.value === 0)) return [];
    const label = t(`history.records.${kind}`);
    return {
      kind,
      date: record.date,
      label,
      value: display.formatQuantity(quantity, record.value, options),
      color,
      spokenLabel: `${label}: ${spoken.formatQuantity(quantity, record.value, options)}, ${spoken.formatDate(record.date, "date")}`,
    };
  });
}
