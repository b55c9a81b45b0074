import { groups } from "d3-array";
import { useState, type ReactElement, type ReactNode } from "react";
import { SectionList, View, type RefreshControlProps } from "react-native";
import { useLocalization } from "@/contexts";
import { colors } from "@/theme";
import type { IsoDate } from "@/types";
import { getLocalDate, HOUR_MS } from "@/utils";
import { AppText, CreditLink, Icon, Touchable, useBottomClearance } from "../ui";
import { DateHeading } from "./DateHeading";
import type { HourlySeries } from "./hourlyAxis";
import { HourRow } from "./HourRow";
import { createTemperatureScale } from "./temperatureScale";

const INITIAL_ROW_COUNT = 16;

interface HourListProps extends HourlySeries {
  /** See `HourRow`. */
  isWide: boolean;
  header: ReactNode;
  refreshControl: ReactElement<RefreshControlProps>;
}

/**
 * A virtualised list with one card per day. It opens at the current hour by folding the earlier ones
 * away, which keeps `header` in view, where scrolling past them would not.
 */
export function HourList({ hours, now, timezone, isWide, header, refreshControl }: HourListProps): ReactNode {
  const { t } = useLocalization();
  const paddingBottom = useBottomClearance(true);
  const [isPastShown, setIsPastShown] = useState(false);
  const scale = createTemperatureScale(hours.map((hour) => hour.tempC));
  const shownHours = hours.filter(({ time }) => isPastShown || now < time + HOUR_MS);
  const sections = groups(shownHours, ({ time }) => getLocalDate(time, timezone)).map(([key, data]) => ({
    key,
    data,
  }));
  return (
    <SectionList
      sections={sections}
      keyExtractor={({ time }) => String(time)}
      renderItem={({ item }) => (
        <HourRow hour={item} now={now} timezone={timezone} scale={scale} isWide={isWide} />
      )}
      renderSectionHeader={({ section }) => (
        <DayHeader date={section.key} today={getLocalDate(now, timezone)} />
      )}
      renderSectionFooter={DayFooter}
      initialNumToRender={INITIAL_ROW_COUNT}
      stickySectionHeadersEnabled
      showsVerticalScrollIndicator={false}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {header}
          <Touchable
            aria-expanded={isPastShown}
            onPress={() => setIsPastShown(!isPastShown)}
            className="flex-row items-center justify-center gap-1.5 rounded-control border border-line bg-card px-3 py-2"
          >
            <Icon name={isPastShown ? "chevron-up" : "history"} size={18} color={colors.secondary} />
            <AppText variant="secondary" className="shrink">
              {t(isPastShown ? "forecast.hourly.hidePast" : "forecast.hourly.showPast")}
            </AppText>
          </Touchable>
        </View>
      }
      ListFooterComponent={<CreditLink />}
    />
  );
}

interface DayHeaderProps {
  date: IsoDate;
  today: IsoDate;
}

/** The canvas behind its round corners hides the rows that scroll under it. */
function DayHeader({ date, today }: DayHeaderProps): ReactNode {
  return (
    <View className="bg-canvas">
      <DateHeading
        date={date}
        today={today}
        variant="cardTitle"
        className="justify-between rounded-t-card border border-b-0 border-line bg-card px-4 pb-2 pt-4"
      />
    </View>
  );
}

function DayFooter(): ReactElement {
  return <View className="mb-3 h-5 rounded-b-card border border-t-0 border-line bg-card" />;
}
