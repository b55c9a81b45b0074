import type { ReactNode } from "react";
import { HistoryCredit, YearTable, type YearTableModel } from "@/components/history";
import { SkeletonCard } from "@/components/ui";
import { useLastHistoryDate } from "@/hooks/climate";
import type { Site } from "@/types";

export interface TableSegmentProps {
  site: Site;
  /** The chips above the table, which scroll with it. */
  chips: ReactNode;
  onSelectMonth(yearMonth: string): void;
}

interface TableContentProps extends TableSegmentProps {
  /** Null until the first years are stored. */
  model: YearTableModel | null;
  hasFailed: boolean;
  credit?: ReactNode;
  /** The state of the download, shown above the years that are already stored. */
  children: ReactNode;
}

export function TableSegment({
  site,
  chips,
  model,
  hasFailed,
  credit = <HistoryCredit />,
  onSelectMonth,
  children,
}: TableContentProps): ReactNode {
  const lastDate = useLastHistoryDate(site);
  const header = (
    <>
      {chips}
      {children}
      {!model && !hasFailed && <SkeletonCard height={360} />}
    </>
  );
  return (
    <YearTable
      model={model}
      header={header}
      footer={credit}
      lastDate={lastDate}
      onSelectMonth={onSelectMonth}
    />
  );
}
