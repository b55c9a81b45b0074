import { useMemo, useRef, useState, type ReactNode } from "react";
import { FlatList, ScrollView, View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import type { MetricYear } from "@/domain/climate";
import { spacing } from "@/theme";
import type { IsoDate } from "@/types";
import { getYear, isPresent } from "@/utils";
import { AppText, Card, useBottomClearance, useMeasuredWidth } from "../../ui";
import { DatePickerSheet } from "../pickers/DatePickerSheet";
import { YearPicker } from "../pickers/YearPicker";
import { computeTableLayout } from "./computeTableLayout";
import { YearMonthsSheet } from "./YearMonthsSheet";
import { YearTableHeader } from "./YearTableHeader";
import { YearTableIntroCard } from "./YearTableIntroCard";
import type { YearTableModel } from "./yearTableModel";
import { YearTableRow } from "./YearTableRow";

const SIDE_PANE_FRACTION = 0.36;

/** The column header is the first item, and the list's own header takes index 0. */
const STICKY_INDEXES = [1];

type TableItem = MetricYear | "columnHeader";

interface YearTableProps {
  /** Null shows only `header`. */
  model: YearTableModel | null;
  /** Scrolls with the rows, or is in a pane of its own in a wide window. */
  header: ReactNode;
  footer: ReactNode;
  lastDate: IsoDate;
  onSelectMonth(yearMonth: string): void;
}

/** A virtualised table of years by months, from the newest. It fills its parent and scrolls by itself. */
export function YearTable({ model, header, footer, lastDate, onSelectMonth }: YearTableProps): ReactNode {
  const { windowWidth, textScale, isWide: hasSidePane } = useLayout();
  const { t } = useLocalization();
  const paddingBottom = useBottomClearance(true);
  const sidePaneWidth = hasSidePane ? windowWidth * SIDE_PANE_FRACTION : 0;
  const [listWidth, handleLayout] = useMeasuredWidth(windowWidth - sidePaneWidth);
  const [introHeight, setIntroHeight] = useState(0);
  const [openRow, setOpenRow] = useState<MetricYear | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [highlightedYear, setHighlightedYear] = useState<number>();
  const listRef = useRef<FlatList<TableItem>>(null);

  const table = useMemo(() => {
    if (!model) return null;
    const layout = computeTableLayout(model, listWidth - 2 * spacing.page, textScale);
    // The running year gets its row with its first complete month.
    const rows = [...model.years]
      .reverse()
      .filter(({ months }, index) => index > 0 || months.some(isPresent));
    const startYear = model.years[0].year;
    return { model, layout, rows, startYear, endYear: rows.at(0)?.year ?? startYear };
  }, [model, listWidth, textScale]);
  const { rowHeight = 0, headerHeight = 0 } = table?.layout ?? {};

  function scrollToYear(year: number): void {
    const rowIndex = table?.rows.findIndex((row) => row.year <= year) ?? 0;
    setHighlightedYear(year);
    listRef.current?.scrollToOffset({ offset: introHeight + rowIndex * rowHeight, animated: false });
  }

  function getItemLayout(_: unknown, index: number): { index: number; offset: number; length: number } {
    return index === 0
      ? { index, offset: introHeight, length: headerHeight }
      : { index, offset: introHeight + headerHeight + (index - 1) * rowHeight, length: rowHeight };
  }

  const intro = (
    <View className="gap-3 pb-3 pt-1">
      {header}
      {model && <YearTableIntroCard model={model} />}
    </View>
  );
  return (
    <View className="flex-1 flex-row">
      {hasSidePane && (
        <View style={{ width: sidePaneWidth }}>
          <ScrollView contentContainerStyle={{ paddingLeft: spacing.page, paddingBottom }}>
            {intro}
            {table && (
              <Card title={t("history.table.jump")}>
                <YearPicker
                  startYear={table.startYear}
                  endYear={table.endYear}
                  selectedYear={highlightedYear}
                  onSelect={scrollToYear}
                />
              </Card>
            )}
          </ScrollView>
        </View>
      )}
      <View className="flex-1" onLayout={handleLayout}>
        <FlatList<TableItem>
          ref={listRef}
          data={table ? ["columnHeader", ...table.rows] : []}
          keyExtractor={(item) => (item === "columnHeader" ? item : String(item.year))}
          getItemLayout={getItemLayout}
          stickyHeaderIndices={STICKY_INDEXES}
          // Android's default clipping can detach a sticky header.
          removeClippedSubviews={false}
          initialNumToRender={14}
          windowSize={5}
          contentContainerStyle={{ paddingHorizontal: spacing.page, paddingBottom }}
          ListHeaderComponent={
            <View onLayout={({ nativeEvent }) => setIntroHeight(nativeEvent.layout.height)}>
              {!hasSidePane && intro}
            </View>
          }
          ListFooterComponent={model && <TableFooter footnote={model.footnote}>{footer}</TableFooter>}
          renderItem={({ item }) =>
            table &&
            (item === "columnHeader" ? (
              <YearTableHeader layout={table.layout} onOpenYearPicker={() => setIsPickerOpen(true)} />
            ) : (
              <YearTableRow
                row={item}
                model={table.model}
                layout={table.layout}
                isHighlighted={item.year === highlightedYear}
                onPress={setOpenRow}
              />
            ))
          }
        />
      </View>
      {table && isPickerOpen && (
        <DatePickerSheet
          precision="year"
          startYear={table.startYear}
          lastDate={`${table.endYear}-12-31`}
          onSelect={(date) => scrollToYear(getYear(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {model && openRow && (
        <YearMonthsSheet
          row={openRow}
          model={model}
          lastDate={lastDate}
          onSelectMonth={onSelectMonth}
          onClose={() => setOpenRow(null)}
        />
      )}
    </View>
  );
}

interface TableFooterProps {
  footnote: string | undefined;
  children: ReactNode;
}

function TableFooter({ footnote, children }: TableFooterProps): ReactNode {
  return (
    <View className="gap-3">
      <View className="min-h-5 rounded-b-card border border-t-0 border-line bg-card">
        {footnote !== undefined && (
          <AppText variant="secondary" className="p-3 text-center">
            {footnote}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
